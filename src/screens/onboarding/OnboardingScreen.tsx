import type { ReactElement } from 'react';

import { CrisisLineStep } from '@/src/components/onboarding/CrisisLineStep';
import { EmergencyCardStep } from '@/src/components/onboarding/EmergencyCardStep';
import { OnboardingHeader } from '@/src/components/onboarding/OnboardingHeader';
import { ReminderStep } from '@/src/components/onboarding/ReminderStep';
import { WelcomeStep } from '@/src/components/onboarding/WelcomeStep';
import { Button } from '@/src/components/ui/Button';
import { ScreenLayout } from '@/src/components/ui/ScreenLayout';
import { useAndroidBack } from '@/src/hooks/useAndroidBack';
import { useIsShortWindow } from '@/src/hooks/useIsShortWindow';
import type { ScreenProps } from '@/src/navigation/routes';
import { updateSettings } from '@/src/stores/settingsStore';

const STEPS = [WelcomeStep, CrisisLineStep, ReminderStep, EmergencyCardStep];

/** Each step stores its answers as they are given, so an interrupted setup loses none. */
export function OnboardingScreen({ navigation, route }: ScreenProps<'Onboarding'>): ReactElement {
  const stepIndex = route.params?.stepIndex ?? 0;
  const Step = STEPS[stepIndex] ?? WelcomeStep;
  const isFirstStep = stepIndex === 0;
  const isLastStep = stepIndex === STEPS.length - 1;

  function goBack(): void {
    navigation.setParams({ stepIndex: stepIndex - 1 });
  }

  function goForward(): void {
    if (isLastStep) updateSettings({ onboarded: true });
    else navigation.setParams({ stepIndex: stepIndex + 1 });
  }

  useAndroidBack(goBack, !isFirstStep);

  // In a short window a second footer button would cover the disclaimer.
  const isShortWindow = useIsShortWindow();
  const restoreButton = isFirstStep && (
    <Button
      label="Restore from a backup"
      variant="plain"
      size="compact"
      onPress={() => navigation.navigate('OnboardingRestore')}
    />
  );

  return (
    <ScreenLayout
      key={stepIndex}
      header={<OnboardingHeader stepIndex={stepIndex} stepCount={STEPS.length} onBack={goBack} />}
      footer={
        <>
          <Button label={isLastStep ? 'Finish' : 'Continue'} onPress={goForward} />
          {!isShortWindow && restoreButton}
        </>
      }
    >
      <Step />
      {isShortWindow && restoreButton}
    </ScreenLayout>
  );
}
