import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../context/services';
import { useAction } from '../../context/useAction';
import { signOut } from '../../jobs/account';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { ErrorText } from '../../ui/ErrorText';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { DeleteAccountSheet } from './DeleteAccountSheet';

export function AccountDetails({ email }: { email: string }) {
  const { t } = useTranslation();
  const services = useServices();
  const { showDialog } = useDialogs();
  const { error, runTask } = useAction();
  const openDeleteSheet = () => void showDialog<null>((close) => <DeleteAccountSheet onClose={() => close(null)} />);
  return (
    <>
      <View>
        <Text color="textMuted">{t('account.signedInAs')}</Text>
        <Text variant="title">{email}</Text>
      </View>
      <View>
        <ListRow icon={LogOut} label={t('account.signOut')} onPress={() => runTask(() => signOut(services))} />
        <ListRow isDestructive icon={UserX} label={t('account.delete')} onPress={openDeleteSheet} />
      </View>
      <ErrorText error={error} />
    </>
  );
}
