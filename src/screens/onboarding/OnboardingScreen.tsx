import type { ReactElement } from 'react';

import { StackScreen } from '@/src/components/ui/StackScreen';

export function OnboardingScreen(): ReactElement {
  return <StackScreen title="Onboarding" />;
}
