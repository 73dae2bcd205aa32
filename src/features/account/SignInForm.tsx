import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../context/services';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { CodeForm } from './CodeForm';
import { CredentialFields } from './CredentialFields';
import { requestCode, signInWithPassword, type SignInMode } from './signIn';

/** The modes that each mode links to. */
const OTHER_MODES: Record<SignInMode, SignInMode[]> = {
  requestCode: ['signIn'],
  signIn: ['resetPassword', 'signUp', 'requestCode'],
  signUp: ['signIn'],
  resetPassword: ['signIn'],
};

export function SignInForm() {
  const { t, i18n } = useTranslation();
  const { api } = useServices();
  const [mode, setMode] = useState<SignInMode>('requestCode');
  const [credentials, setCredentials] = useState({ email: '', password: '', language: i18n.language });
  const [challengeId, setChallengeId] = useState<string | null>(null);

  async function submitCredentials() {
    if (mode === 'signIn') await signInWithPassword(api, credentials);
    else setChallengeId(await requestCode(api, mode, credentials));
  }

  if (challengeId !== null) {
    return (
      <CodeForm
        email={credentials.email.trim()}
        challengeId={challengeId}
        onResend={submitCredentials}
        onChangeEmail={() => setChallengeId(null)}
      />
    );
  }

  return (
    <>
      <Text color="textMuted">{t('account.purpose')}</Text>
      <CredentialFields
        key={mode}
        mode={mode}
        credentials={credentials}
        onChange={setCredentials}
        onSubmit={submitCredentials}
      />
      <View>
        {OTHER_MODES[mode].map((otherMode) => (
          <Button
            key={otherMode}
            isCompact
            variant="plain"
            label={t(`account.switchTo.${otherMode}`)}
            onPress={() => setMode(otherMode)}
          />
        ))}
      </View>
    </>
  );
}
