import { useState, type ReactElement } from 'react';

import { CheckboxChips } from '@/src/components/ui/CheckboxChips';
import { Chip } from '@/src/components/ui/Chip';
import { DoubleTapGuard } from '@/src/components/ui/DoubleTapGuard';
import { FieldError } from '@/src/components/ui/FieldError';
import { Section } from '@/src/components/ui/Section';
import { CONDITIONS } from '@/src/constants/content';
import { getConditionName } from '@/src/lib/content/contentLabels';
import { listRecentConditionIds } from '@/src/lib/sessions/listRecentConditionIds';
import { useSessions } from '@/src/stores/sessionStore';

const TITLE = 'What was it for?';
const ALL_IDS = CONDITIONS.map(({ id }) => id);
const COMMON_IDS = ALL_IDS.slice(0, 6);

type Props = { conditionIds: string[]; error?: string; onChange: (conditionIds: string[]) => void };

/** Starts with the common conditions and the user's own. The rest are one tap away. */
export function ConditionsField({ conditionIds, error, onChange }: Props): ReactElement {
  const sessions = useSessions();
  const [initialIds] = useState(() => [
    ...new Set([...COMMON_IDS, ...listRecentConditionIds(sessions), ...conditionIds]),
  ]);
  const [isExpanded, setIsExpanded] = useState(false);
  const remainingIds = ALL_IDS.filter((id) => !initialIds.includes(id));
  const listedIds = isExpanded ? [...initialIds, ...remainingIds] : initialIds;

  return (
    <Section title={TITLE}>
      <FieldError message={error} />
      <CheckboxChips
        label={TITLE}
        options={listedIds.map((id) => ({ id, label: getConditionName(id) }))}
        selectedIds={conditionIds}
        onChange={onChange}
      >
        {!isExpanded && remainingIds.length > 0 && (
          <Chip
            role="button"
            label={`${remainingIds.length} more`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </CheckboxChips>
      {/* A condition appears at the position of the chip that was pressed. */}
      {isExpanded && <DoubleTapGuard />}
    </Section>
  );
}
