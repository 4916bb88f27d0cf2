import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { EmptyState } from '@/src/components/ui/EmptyState';
import { StackScreen } from '@/src/components/ui/StackScreen';
import { useAnnouncement } from '@/src/hooks/useScreenReader';
import { useTheme } from '@/src/hooks/useTheme';

import { LabelIllustration } from './LabelIllustration';

const TITLE = 'Reading the label';

export function ScanProgress(): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(TITLE);
  return (
    <StackScreen title="Scan label" exitButton="close">
      <EmptyState
        illustration={<LabelIllustration />}
        title={TITLE}
        message="The photo stays on your phone."
      />
      {/* On a phone, ActivityIndicator ignores `aria-label`. */}
      <View accessible role="progressbar" aria-label={TITLE}>
        <View aria-hidden>
          <ActivityIndicator size="large" color={colors.primary} />
        </View>
      </View>
    </StackScreen>
  );
}
