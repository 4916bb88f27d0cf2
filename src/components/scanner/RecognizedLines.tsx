import type { ReactElement } from 'react';

import { Chip } from '@/src/components/ui/Chip';
import { ChipGroup } from '@/src/components/ui/ChipGroup';
import { Section } from '@/src/components/ui/Section';

type Props = { texts: string[]; selectedText: string; onSelect: (text: string) => void };

export function RecognizedLines({ texts, selectedText, onSelect }: Props): ReactElement {
  return (
    <Section title="Text on the label" description="Tap a line to use it as the name.">
      <ChipGroup role="radiogroup" label="Text on the label">
        {texts.map((text) => (
          <Chip
            key={text}
            role="radio"
            label={text}
            accessibilityLabel={`Use ${text} as the name`}
            isSelected={text === selectedText}
            onPress={() => onSelect(text)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
