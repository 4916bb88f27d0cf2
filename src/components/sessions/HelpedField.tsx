import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/src/components/ui/Chip';
import { FieldError } from '@/src/components/ui/FieldError';
import { Section } from '@/src/components/ui/Section';
import { SegmentedControl } from '@/src/components/ui/SegmentedControl';
import { HELPED_OPTIONS } from '@/src/constants/labels';
import type { SessionForm } from '@/src/types/sessionDraft';

const TITLE = 'Did it help?';

type Props = {
  helped: SessionForm['helped'];
  error?: string;
  onChange: (helped: SessionForm['helped']) => void;
};

export function HelpedField({ helped, error, onChange }: Props): ReactElement {
  return (
    <Section title={TITLE}>
      <FieldError message={error} />
      <View className="gap-2">
        <SegmentedControl
          label={TITLE}
          options={HELPED_OPTIONS}
          value={helped}
          onChange={onChange}
        />
        <View className="flex-row">
          <Chip
            role="radio"
            label="Too soon to tell"
            isSelected={helped === null}
            onPress={() => onChange(null)}
          />
        </View>
      </View>
    </Section>
  );
}
