import '@/global.css';

import { NavigationBar } from 'expo-navigation-bar';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ThemeScope } from '@/src/components/ui/ThemeScope';
import { useAppColorScheme } from '@/src/hooks/useAppColorScheme';
import { useAppFonts } from '@/src/hooks/useAppFonts';
import { ServicesContext } from '@/src/hooks/useServices';
import { AppLayers } from '@/src/navigation/AppLayers';
import type { Services } from '@/src/services/services';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement | null {
  const scheme = useAppColorScheme();
  const systemBarStyle = scheme === 'dark' ? 'light' : 'dark';
  const areFontsSettled = useAppFonts();

  // The splash screen does not wait for the journal: the crisis bar is usable while it loads.
  useEffect(() => {
    if (areFontsSettled) SplashScreen.hide();
  }, [areFontsSettled]);

  if (!areFontsSettled) return null;

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeScope scheme={scheme} className="flex-1 bg-background">
              <StatusBar style={systemBarStyle} />
              <NavigationBar style={systemBarStyle} />
              <AppLayers />
            </ThemeScope>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
