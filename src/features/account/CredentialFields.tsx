import { emailSchema, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, passwordSchema } from '@color-grading/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useAction } from '../../context/useAction';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/TextField';
import type { Credentials, SignInMode } from './signIn';
import { SignInError } from './SignInError';

interface CredentialFieldsProps {
  mode: SignInMode;
  credentials: Credentials;
  onChange: (credentials: Credentials) => void;
  /** Runs only with valid fields. */
  onSubmit: () => Promise<void>;
}

export function CredentialFields({ mode, credentials, onChange, onSubmit }: CredentialFieldsProps) {
  const { t } = useTranslation();
  const { isPending, error, runTask } = useAction();
  const [showsErrors, setShowsErrors] = useState(false);
  const hasPassword = mode !== 'requestCode';
  const isEmailValid = v.safeParse(emailSchema, credentials.email).success;
  const isPasswordValid = !hasPassword || v.safeParse(passwordSchema, credentials.password).success;
  const passwordRule = t('account.passwordInvalid', { min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH });

  function submitForm() {
    setShowsErrors(true);
    if (isEmailValid && isPasswordValid) runTask(onSubmit);
  }

  return (
    <>
      <TextField
        label={t('account.email')}
        value={credentials.email}
        errorMessage={showsErrors && !isEmailValid ? t('account.emailInvalid') : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={(email) => onChange({ ...credentials, email })}
        onSubmitEditing={hasPassword ? undefined : submitForm}
      />
      {hasPassword && (
        <TextField
          secureTextEntry
          label={t(mode === 'signIn' ? 'account.password' : 'account.newPassword')}
          value={credentials.password}
          errorMessage={showsErrors && !isPasswordValid ? passwordRule : undefined}
          autoComplete={mode === 'signIn' ? 'current-password' : 'new-password'}
          autoCapitalize="none"
          onChangeText={(password) => onChange({ ...credentials, password })}
          onSubmitEditing={submitForm}
        />
      )}
      <SignInError error={error} />
      <Button variant="primary" label={t(`account.submit.${mode}`)} disabled={isPending} onPress={submitForm} />
    </>
  );
}
