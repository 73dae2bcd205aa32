import { CODE_LENGTH, CODE_LIFETIME_MINUTES, codeSchema } from '@color-grading/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { useServices } from '../../context/services';
import { useAction } from '../../context/useAction';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { typography } from '../../ui/theme';
import { signInWithCode } from './signIn';
import { SignInError } from './SignInError';

interface CodeFormProps {
  email: string;
  challengeId: string;
  onResend: () => Promise<void>;
  onChangeEmail: () => void;
}

export function CodeForm({ email, challengeId, onResend, onChangeEmail }: CodeFormProps) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { isPending, error, runTask } = useAction();
  const [code, setCode] = useState('');
  const [hasResent, setHasResent] = useState(false);

  async function resendCode() {
    await onResend();
    setCode('');
    setHasResent(true);
  }

  return (
    <>
      <Text role="status">
        {t(hasResent ? 'account.codeResent' : 'account.codeSent', { email, minutes: CODE_LIFETIME_MINUTES })}
      </Text>
      <TextField
        autoFocus
        label={t('account.code')}
        value={code}
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.code}
        onChangeText={(text) => setCode(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
      />
      <SignInError error={error} />
      <Button
        variant="primary"
        label={t('account.submit.signIn')}
        disabled={isPending || !v.safeParse(codeSchema, code).success}
        onPress={() => runTask(() => signInWithCode(api, challengeId, code))}
      />
      <View>
        <Button isCompact variant="plain" label={t('account.resend')} onPress={() => runTask(resendCode)} />
        <Button isCompact variant="plain" label={t('account.changeEmail')} onPress={onChangeEmail} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ code: { ...typography.readout, fontSize: 22, letterSpacing: 8 } });
