import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ContentColumn } from '@/src/components/ui/ContentColumn';
import { DoubleTapGuard } from '@/src/components/ui/DoubleTapGuard';
import { IconButton } from '@/src/components/ui/IconButton';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { ScreenLayout } from '@/src/components/ui/ScreenLayout';
import { StepProgress } from '@/src/components/ui/StepProgress';
import { Text } from '@/src/components/ui/Text';
import type { CheckInSteps } from '@/src/hooks/useCheckInSteps';
import { useStorageStatusStore } from '@/src/stores/storageStatusStore';
import { CHECK_IN_STEP_IDS } from '@/src/types/checkIn';

type Props = {
  title: string;
  steps: CheckInSteps;
  onClose: () => void;
  footer: ReactNode;
  /** If false, `footer` scrolls with the content, below the last answer. */
  isFooterFixed: boolean;
  children: ReactNode;
};

/** Key it by step: each mount starts scrolled to the top and ignores a double tap's second tap. */
export function StepLayout({
  title,
  steps,
  onClose,
  footer,
  isFooterFixed,
  children,
}: Props): ReactElement {
  const hasWriteFailure = useStorageStatusStore((state) => state.hasWriteFailure);

  const backButton = steps.hasPreviousStep && (
    <IconButton icon="chevron-back" label="Back" onPress={steps.showPreviousStep} />
  );

  return (
    <>
      <ScreenLayout
        header={
          <>
            <ScreenHeader
              title={title}
              leading={backButton}
              trailing={<IconButton icon="close" label="Close" onPress={onClose} />}
            />
            <ContentColumn className="pb-1.5">
              <StepProgress stepIndex={steps.stepIndex} stepCount={CHECK_IN_STEP_IDS.length} />
            </ContentColumn>
          </>
        }
        footer={isFooterFixed ? footer : undefined}
      >
        <View>{children}</View>
        {!isFooterFixed && footer}
        <Text variant="caption" color="foregroundMuted" className="mt-auto text-center">
          {hasWriteFailure ? 'Not saved yet' : 'Saved as you go'}
        </Text>
      </ScreenLayout>
      {/* The selection stays on screen until the next step replaces it. */}
      {steps.isAdvancing && <DoubleTapGuard />}
    </>
  );
}
