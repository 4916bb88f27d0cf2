import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { StackScreen } from '@/src/components/ui/StackScreen';
import { useAnnouncement } from '@/src/hooks/useScreenReader';
import { useSetting } from '@/src/stores/settingsStore';

const CONTENT_BY_OUTCOME = {
  restored: {
    title: 'Your journal is restored',
    message: 'What this phone was missing has been added.',
  },
  unchanged: {
    title: 'Nothing was missing',
    message: 'This phone already had everything in that backup.',
  },
};

export type RestoreOutcome = keyof typeof CONTENT_BY_OUTCOME;

export function RestoreResultStep({ outcome }: { outcome: RestoreOutcome }): ReactElement {
  const navigation = useNavigation();
  const isOnboarded = useSetting('onboarded');
  const { title, message } = CONTENT_BY_OUTCOME[outcome];
  useAnnouncement(`${title}. ${message}`);

  function continueSetup(): void {
    // Step 0 is the one that offered the restore.
    navigation.dispatch(StackActions.popTo('Onboarding', { stepIndex: 1 }));
  }

  return (
    <StackScreen
      title="Restore"
      footer={
        isOnboarded ? (
          <Button label="Done" onPress={() => navigation.goBack()} />
        ) : (
          <Button label="Continue setup" onPress={continueSetup} />
        )
      }
    >
      <EmptyState icon="checkmark-circle" title={title} message={message} />
    </StackScreen>
  );
}
