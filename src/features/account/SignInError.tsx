import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasErrorCode } from '../../domain/userError';
import { ErrorText } from '../../ui/ErrorText';
import { Text } from '../../ui/Text';

export function SignInError({ error }: { error: unknown }) {
  const { t } = useTranslation();
  if (!hasErrorCode(error, 'serverUnavailable', 'serverTimeout')) return <ErrorText error={error} />;
  return (
    <View role="alert">
      <Text variant="button" color="danger">
        {t('account.unavailable')}
      </Text>
      <Text color="textMuted">{t('account.unavailableMessage')}</Text>
    </View>
  );
}
