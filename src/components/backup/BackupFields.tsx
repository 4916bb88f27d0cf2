import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { ChoiceCard } from '@/src/components/ui/ChoiceCard';
import { FieldError } from '@/src/components/ui/FieldError';
import { Notice } from '@/src/components/ui/Notice';
import { Section } from '@/src/components/ui/Section';
import { SwitchRow } from '@/src/components/ui/SwitchRow';
import type { BackupForm } from '@/src/hooks/useBackupForm';
import { MIN_PASSWORD_LENGTH } from '@/src/lib/backup/password';
import type { BackupFormValues } from '@/src/lib/backup/validateBackupForm';

import { PasswordField } from './PasswordField';

type Props = {
  form: BackupForm;
  /** Shown above the fields. Field offsets include it, so nothing else may precede this component. */
  children: ReactNode;
};

export function BackupFields({ form, children }: Props): ReactElement {
  const { values, error, isBusy, updateValues, submitForm } = form;
  const { contentRef, registerField } = form.scroller;
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  function getError(fieldName: keyof BackupFormValues): string | null {
    return error?.fieldName === fieldName ? error.message : null;
  }

  return (
    <View ref={contentRef} className="gap-3">
      {children}
      <View ref={registerField('protection')}>
        <Section
          title="New backup"
          description="Your journal in one file. Keep it somewhere other than this phone."
        >
          <FieldError message={getError('protection')} />
          <View role="radiogroup" aria-label="Backup protection" className="gap-2">
            <ChoiceCard
              title="With a password"
              description="A forgotten password can’t be recovered."
              isSelected={values.protection === 'password'}
              onPress={() => updateValues({ protection: 'password' })}
            />
            <ChoiceCard
              title="Without a password"
              description="Anyone with the file can read it."
              isSelected={values.protection === 'none'}
              onPress={() => updateValues({ protection: 'none' })}
            />
          </View>
        </Section>
      </View>
      {values.protection === 'password' && (
        <>
          <View ref={registerField('password')}>
            <PasswordField
              label="Password"
              hint={`At least ${MIN_PASSWORD_LENGTH} characters. A few words work well.`}
              value={values.password}
              error={getError('password')}
              isVisible={isPasswordVisible}
              readOnly={isBusy}
              onChangeText={(password) => updateValues({ password })}
            />
          </View>
          <View ref={registerField('confirmation')}>
            <PasswordField
              label="Repeat password"
              value={values.confirmation}
              error={getError('confirmation')}
              isVisible={isPasswordVisible}
              readOnly={isBusy}
              returnKeyType="done"
              onChangeText={(confirmation) => updateValues({ confirmation })}
              onSubmitEditing={submitForm}
            />
            <SwitchRow
              title="Show password"
              isOn={isPasswordVisible}
              onChange={setIsPasswordVisible}
            />
          </View>
          <Notice
            tone="caution"
            icon="key"
            message="Write it down and keep it somewhere private. Nobody can open this backup without it."
          />
        </>
      )}
    </View>
  );
}
