import type { ReactElement, ReactNode } from 'react';

import { toggleItem } from '@/src/lib/collections/toggleItem';

import { Chip } from './Chip';
import { ChipGroup } from './ChipGroup';

type Props = {
  label: string;
  options: { id: string; label: string }[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  /** Shown after the options. */
  children?: ReactNode;
};

export function CheckboxChips({
  label,
  options,
  selectedIds,
  onChange,
  children,
}: Props): ReactElement {
  return (
    <ChipGroup label={label}>
      {options.map((option) => (
        <Chip
          key={option.id}
          role="checkbox"
          label={option.label}
          isSelected={selectedIds.includes(option.id)}
          onPress={() => onChange(toggleItem(selectedIds, option.id))}
        />
      ))}
      {children}
    </ChipGroup>
  );
}
