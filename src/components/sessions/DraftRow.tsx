import type { ReactElement } from 'react';

import { Badge } from '@/src/components/ui/Badge';
import { ListRow } from '@/src/components/ui/ListRow';
import { MethodTile } from '@/src/components/ui/MethodTile';
import { METHOD_LABELS } from '@/src/constants/labels';
import { getConditionName } from '@/src/lib/content/contentLabels';
import { formatStartTime } from '@/src/lib/sessions/sessionTime';
import { joinDetails } from '@/src/lib/text/joinDetails';
import { useToday } from '@/src/stores/clockStore';
import { useProduct } from '@/src/stores/productStore';
import type { SessionForm } from '@/src/types/sessionDraft';

export function DraftRow({
  form,
  onPress,
}: {
  form: SessionForm;
  onPress?: () => void;
}): ReactElement {
  const today = useToday();
  const product = useProduct(form.productId);
  const title = (form.productForm ?? product)?.strain.trim() || 'Unfinished session';
  const details = joinDetails([formatStartTime(form.startedAt, today), METHOD_LABELS[form.method]]);
  const conditionNames = form.conditionIds.map(getConditionName).join(', ');

  return (
    <ListRow
      aria-label={`Draft, ${title}, ${details}`}
      title={title}
      subtitle={`${details}\n${conditionNames}`.trim()}
      leading={<MethodTile method={form.method} />}
      accessory={<Badge label="Draft" tone="neutral" />}
      trailing={null}
      onPress={onPress}
    />
  );
}
