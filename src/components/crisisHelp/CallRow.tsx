import type { ReactElement, ReactNode } from 'react';

import { Icon } from '@/src/components/ui/Icon';
import { ListRow } from '@/src/components/ui/ListRow';
import { useCrisisAction } from '@/src/hooks/useCrisisAction';
import { spellOutDigits } from '@/src/lib/crisisHelp/spellOutDigits';
import { toDialableNumber } from '@/src/lib/emergencyCard/toDialableNumber';

type Props = {
  title: string;
  subtitle: string;
  /** Unless it is one dialable number, the row is text only. */
  phoneText: string;
  leading?: ReactNode;
};

export function CallRow({ title, subtitle, phoneText, leading }: Props): ReactElement {
  const runCrisisAction = useCrisisAction();
  const phoneNumber = toDialableNumber(phoneText);
  if (phoneNumber === null) return <ListRow title={title} subtitle={subtitle} leading={leading} />;

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      aria-label={spellOutDigits(`${title}, ${subtitle}`)}
      accessibilityHint="Opens your phone app"
      leading={leading}
      trailing={leading ? undefined : <Icon name="call" color="danger" />}
      onPress={() => runCrisisAction({ channel: 'call', phoneNumber })}
    />
  );
}
