import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import { CheckboxChips } from '@/src/components/ui/CheckboxChips';
import { FieldRow } from '@/src/components/ui/FieldRow';
import { Section } from '@/src/components/ui/Section';
import { TextField } from '@/src/components/ui/TextField';
import { CONDITIONS, SIDE_EFFECTS } from '@/src/constants/content';
import { getEffectLabel } from '@/src/lib/content/contentLabels';
import type { SessionFormErrors, ValidatedField } from '@/src/lib/sessions/validateSessionForm';
import { MAX_AMOUNT_LENGTH, MAX_SESSION_NOTES_LENGTH, type Method } from '@/src/types/session';
import type { SessionForm } from '@/src/types/sessionDraft';

import { ConditionsField } from './ConditionsField';
import { HelpedField } from './HelpedField';
import { StartTimeField } from './StartTimeField';

const AMOUNT_EXAMPLES: Record<Method, string> = {
  'flower-smoke': 'e.g. 0.3 g',
  vape: 'e.g. 3 puffs',
  concentrate: 'e.g. 1 dab',
  edible: 'e.g. 1 gummy',
  tincture: 'e.g. 1 mL',
  topical: 'e.g. 1 patch',
  other: 'Optional',
};

type Props = {
  form: SessionForm;
  errors: SessionFormErrors;
  /** Moves "Did it help?" up, since it is the only answer that a repeated session lacks. */
  isRepeat: boolean;
  registerField: (field: ValidatedField) => Ref<View>;
  onChange: (changes: Partial<SessionForm>) => void;
};

/** Every field of a session below its product. */
export function SessionFields({
  form,
  errors,
  isRepeat,
  registerField,
  onChange,
}: Props): ReactElement {
  const selectedConditions = CONDITIONS.filter(({ id }) => form.conditionIds.includes(id));
  const helpedField = (
    <View ref={registerField('helped')}>
      <HelpedField
        helped={form.helped}
        error={errors.helped}
        onChange={(helped) => onChange({ helped })}
      />
    </View>
  );

  return (
    <>
      <FieldRow>
        <View ref={registerField('amount')}>
          <TextField
            label="Amount"
            placeholder={AMOUNT_EXAMPLES[form.method]}
            autoCapitalize="none"
            maxLength={MAX_AMOUNT_LENGTH}
            value={form.amount}
            error={errors.amount}
            onChangeText={(amount) => onChange({ amount })}
          />
        </View>
        <View ref={registerField('startedAt')}>
          <StartTimeField
            startedAt={form.startedAt}
            error={errors.startedAt}
            onChange={(startedAt) => onChange({ startedAt })}
          />
        </View>
      </FieldRow>
      {isRepeat && helpedField}
      <View ref={registerField('conditionIds')}>
        <ConditionsField
          conditionIds={form.conditionIds}
          error={errors.conditionIds}
          onChange={(conditionIds) => onChange({ conditionIds })}
        />
      </View>
      {selectedConditions.map(({ id, name, effectIds }) => (
        <Section key={id} title={`${name}: what changed?`}>
          <CheckboxChips
            label={`${name} effects`}
            options={effectIds.map((effectId) => ({
              id: effectId,
              label: getEffectLabel(effectId),
            }))}
            selectedIds={form.effectIds}
            onChange={(selectedIds) => onChange({ effectIds: selectedIds })}
          />
        </Section>
      ))}
      {!isRepeat && helpedField}
      <Section title="Any side effects?">
        <CheckboxChips
          label="Side effects"
          options={SIDE_EFFECTS}
          selectedIds={form.sideEffectIds}
          onChange={(sideEffectIds) => onChange({ sideEffectIds })}
        />
      </Section>
      <View ref={registerField('notes')} className="pt-2">
        <TextField
          label="Notes"
          placeholder="Anything to remember"
          multiline
          maxLength={MAX_SESSION_NOTES_LENGTH}
          value={form.notes}
          error={errors.notes}
          onChangeText={(notes) => onChange({ notes })}
        />
      </View>
    </>
  );
}
