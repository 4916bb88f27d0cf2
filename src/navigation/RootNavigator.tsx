import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useReminderTap } from '@/src/hooks/useReminderTap';
import { useTheme } from '@/src/hooks/useTheme';
import { CheckInScreen } from '@/src/screens/modals/CheckInScreen';
import { CrisisHelpScreen } from '@/src/screens/modals/CrisisHelpScreen';
import { EmergencyCardScreen } from '@/src/screens/modals/EmergencyCardScreen';
import { HistoryScreen } from '@/src/screens/modals/HistoryScreen';
import { ReportScreen } from '@/src/screens/modals/ReportScreen';
import { ScannerScreen } from '@/src/screens/modals/ScannerScreen';
import { SessionEditorScreen } from '@/src/screens/modals/SessionEditorScreen';
import { ToleranceBreakScreen } from '@/src/screens/modals/ToleranceBreakScreen';
import { WhatHelpsScreen } from '@/src/screens/modals/WhatHelpsScreen';
import { WhatHelpsSessionsScreen } from '@/src/screens/modals/WhatHelpsSessionsScreen';
import { OnboardingScreen } from '@/src/screens/onboarding/OnboardingScreen';
import { AboutScreen } from '@/src/screens/settings/AboutScreen';
import { BackupScreen } from '@/src/screens/settings/BackupScreen';
import { DeleteAllScreen } from '@/src/screens/settings/DeleteAllScreen';
import { ProductEditorScreen } from '@/src/screens/settings/ProductEditorScreen';
import { ProductsScreen } from '@/src/screens/settings/ProductsScreen';
import { RestoreScreen } from '@/src/screens/settings/RestoreScreen';
import { TipScreen } from '@/src/screens/settings/TipScreen';
import { TriggersScreen } from '@/src/screens/settings/TriggersScreen';
import { useSetting } from '@/src/stores/settingsStore';

import { createNavigationTheme } from './createNavigationTheme';
import { linking } from './linking';
import { RouteLayout } from './RouteLayout';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

// Types every `useNavigation()` call with this navigator's routes.
type StackNavigator = typeof Stack;
declare module '@react-navigation/core' {
  interface RootNavigator extends StackNavigator {}
}

type Props = {
  /** True after a render error. The launch link is then ignored, since its screen may throw again. */
  isRetry: boolean;
};

/** Every screen is a card, never a native modal, which would cover the crisis bar and the lock. */
export function RootNavigator({ isRetry }: Props): ReactElement {
  const { scheme } = useTheme();
  const isOnboarded = useSetting('onboarded');
  const isMotionReduced = useReducedMotion();
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const [isReady, setIsReady] = useState(false);

  useReminderTap(() => {
    if (isOnboarded) navigationRef.navigate('CheckIn');
  }, isReady);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      initialState={
        isRetry ? { routes: [{ name: isOnboarded ? 'Tabs' : 'Onboarding' }] } : undefined
      }
      theme={createNavigationTheme(scheme)}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenLayout={({ children }) => <RouteLayout>{children}</RouteLayout>}
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
          // From iOS 26 a sideways drag anywhere would go back, as an unsteady tap can be.
          fullScreenGestureEnabled: false,
        }}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Group
              screenOptions={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
            >
              <Stack.Screen name="CheckIn" component={CheckInScreen} />
              <Stack.Screen name="SessionEditor" component={SessionEditorScreen} />
              <Stack.Screen name="Scanner" component={ScannerScreen} />
            </Stack.Group>
            <Stack.Screen name="WhatHelps" component={WhatHelpsScreen} />
            <Stack.Screen name="WhatHelpsSessions" component={WhatHelpsSessionsScreen} />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen name="Report" component={ReportScreen} />
            <Stack.Screen name="CrisisHelp" component={CrisisHelpScreen} />
            <Stack.Screen name="ToleranceBreak" component={ToleranceBreakScreen} />
            <Stack.Screen name="EmergencyCard" component={EmergencyCardScreen} />
            <Stack.Screen name="Triggers" component={TriggersScreen} />
            <Stack.Screen name="Products" component={ProductsScreen} />
            <Stack.Screen name="ProductEditor" component={ProductEditorScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="Restore" component={RestoreScreen} />
            <Stack.Screen name="DeleteAll" component={DeleteAllScreen} />
            <Stack.Screen name="Tip" component={TipScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
            <Stack.Screen name="OnboardingRestore" component={RestoreScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
