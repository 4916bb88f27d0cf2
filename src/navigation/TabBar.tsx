import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { Icon, type IconName } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Touchable } from '@/src/components/ui/Touchable';

import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, { selected: IconName; unselected: IconName }> = {
  Home: { selected: 'home', unselected: 'home-outline' },
  Sessions: { selected: 'reader', unselected: 'reader-outline' },
  Insights: { selected: 'stats-chart', unselected: 'stats-chart-outline' },
  Coping: { selected: 'heart', unselected: 'heart-outline' },
  Settings: { selected: 'settings', unselected: 'settings-outline' },
};

/** iOS has no trait for a tab. VoiceOver reads the children of a `tabbar` as tabs. */
const TAB_LIST_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View accessibilityRole={TAB_LIST_ROLE} className="w-full max-w-content flex-row self-center">
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const icons = TAB_ICONS[name as keyof TabParamList];
          const color = isSelected ? 'primary' : 'foregroundMuted';
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              className="min-h-14 flex-1 items-center justify-center gap-0.5 py-1.5"
            >
              <Icon name={isSelected ? icons.selected : icons.unselected} size={24} color={color} />
              <Text variant="bar" color={color}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
