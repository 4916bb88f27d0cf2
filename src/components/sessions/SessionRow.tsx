import type { ReactElement } from 'react';
import type { AccessibilityProps } from 'react-native';

import { Badge } from '@/src/components/ui/Badge';
import { ListRow } from '@/src/components/ui/ListRow';
import { MethodTile } from '@/src/components/ui/MethodTile';
import type { Tone } from '@/src/components/ui/tones';
import { METHOD_LABELS } from '@/src/constants/labels';
import { getConditionName } from '@/src/lib/content/contentLabels';
import { formatTime } from '@/src/lib/dates/formatDates';
import { getTimestampTime } from '@/src/lib/dates/localDate';
import { getProductName } from '@/src/lib/products/formatProduct';
import { formatHelped } from '@/src/lib/sessions/formatHelped';
import { joinDetails } from '@/src/lib/text/joinDetails';
import { useProduct } from '@/src/stores/productStore';
import type { Session } from '@/src/types/session';

const HELPED_TONES: Tone[] = ['neutral', 'info', 'primary', 'primary'];

type Props = AccessibilityProps & { session: Session; onPress: () => void };

export function SessionRow({ session, ...rowProps }: Props): ReactElement {
  const productName = getProductName(useProduct(session.productId));
  const details = joinDetails([
    formatTime(getTimestampTime(session.startedAt)),
    METHOD_LABELS[session.method],
    session.amount,
  ]);
  const conditionNames = session.conditionIds.map(getConditionName).join(', ');
  const helpedSummary = formatHelped(session.helped);
  const helpedTone = session.helped === null ? 'caution' : HELPED_TONES[session.helped];

  return (
    <ListRow
      {...rowProps}
      aria-label={[productName, details, conditionNames, helpedSummary].join(', ')}
      title={productName}
      subtitle={`${details}\n${conditionNames}`}
      leading={<MethodTile method={session.method} />}
      accessory={<Badge label={helpedSummary} tone={helpedTone} />}
      trailing={null}
    />
  );
}
