import type { ReactElement, ReactNode } from 'react';

import { Chip } from '@/src/components/ui/Chip';
import { ChipGroup } from '@/src/components/ui/ChipGroup';
import { toggleItem } from '@/src/lib/collections/toggleItem';

type Props = {
  label: string;
  optionIds: string[];
  getOptionLabel: (id: string) => string;
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  /** Shown after the options. */
  children?: ReactNode;
};

export function CheckboxChips({
  label,
  optionIds,
  getOptionLabel,
  selectedIds,
  onChange,
  children,
}: Props): ReactElement {
  return (
    <ChipGroup label={label}>
      {optionIds.map((id) => (
        <Chip
          key={id}
          role="checkbox"
          label={getOptionLabel(id)}
          isSelected={selectedIds.includes(id)}
          onPress={() => onChange(toggleItem(selectedIds, id))}
        />
      ))}
      {children}
    </ChipGroup>
  );
}
