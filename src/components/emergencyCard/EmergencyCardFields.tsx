import { useState, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';

import { TextField } from '@/src/components/ui/TextField';
import { toDialableNumber } from '@/src/lib/emergencyCard/toDialableNumber';
import { updateEmergencyCard, useEmergencyCardField } from '@/src/stores/emergencyCardStore';
import { EMERGENCY_CARD_MAX_LENGTHS, type EmergencyCardFieldName } from '@/src/types/emergencyCard';

type FieldConfig = Omit<ComponentProps<typeof TextField>, 'value'>;

const FIELD_CONFIGS: Record<EmergencyCardFieldName, FieldConfig> = {
  name: { label: 'Your name', hint: 'A first name is enough.', autoCapitalize: 'words' },
  calmingMethods: {
    label: 'What calms me',
    hint: 'For example: a quiet room, cold water, my dog.',
    multiline: true,
  },
  safePlace: {
    label: 'My safe place',
    hint: 'Somewhere a person could help you get to.',
    multiline: true,
  },
  doNotDo: {
    label: 'What not to do or say',
    hint: 'The card shows this after “Please don’t”.',
    multiline: true,
  },
  contactName: { label: 'Contact name', hint: 'Someone you trust.', autoCapitalize: 'words' },
  contactPhone: {
    label: 'Contact phone',
    hint: 'You can call this number from Crisis help.',
    inputMode: 'tel',
  },
  conditions: { label: 'Conditions', hint: 'Only what you want others to know.', multiline: true },
  meds: {
    label: 'Medications',
    hint: 'Names, doses and any allergies.',
    multiline: true,
    // Autocorrect can replace a drug name with a similar word.
    autoCorrect: false,
  },
};

const ALL_FIELD_NAMES = Object.keys(FIELD_CONFIGS) as EmergencyCardFieldName[];

const PHONE_ERROR =
  'Saved, but Evenkeel can’t dial it. Enter one number with its area code, like (202) 555-0142.';

function EmergencyCardField({ fieldName }: { fieldName: EmergencyCardFieldName }): ReactElement {
  const value = useEmergencyCardField(fieldName);
  const [isFocused, setIsFocused] = useState(false);
  const isUndialable =
    fieldName === 'contactPhone' && value.trim() !== '' && toDialableNumber(value) === null;

  return (
    <TextField
      {...FIELD_CONFIGS[fieldName]}
      value={value}
      maxLength={EMERGENCY_CARD_MAX_LENGTHS[fieldName]}
      error={isUndialable && !isFocused ? PHONE_ERROR : null}
      onChangeText={(text) => updateEmergencyCard({ [fieldName]: text })}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    />
  );
}

type Props = {
  /** The fields to show, in this order. Defaults to all. */
  fieldNames?: readonly EmergencyCardFieldName[];
};

/** Every keystroke is stored as typed, so there is nothing to save or discard. */
export function EmergencyCardFields({ fieldNames = ALL_FIELD_NAMES }: Props): ReactElement {
  return (
    <View className="gap-4">
      {fieldNames.map((fieldName) => (
        <EmergencyCardField key={fieldName} fieldName={fieldName} />
      ))}
    </View>
  );
}
