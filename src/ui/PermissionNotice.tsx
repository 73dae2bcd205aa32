import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from './Button';
import { Text } from './Text';

/** Explains a denied permission, and links to the system's settings for the app. */
export function PermissionNotice({ message }: { message: string }) {
  const { t } = useTranslation();
  return (
    <>
      <Text role="alert">{message}</Text>
      <Button label={t('common.openSettings')} onPress={() => void Linking.openSettings()} />
    </>
  );
}
