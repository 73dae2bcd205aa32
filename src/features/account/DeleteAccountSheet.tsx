import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../context/services';
import { useTier } from '../../context/tier';
import { useAction } from '../../context/useAction';
import { deleteAccount } from '../../jobs/account';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { Sheet } from '../../ui/Sheet';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/theme';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const services = useServices();
  const tier = useTier();
  const { isPending, error, runTask } = useAction();
  const [deletesProjects, setDeletesProjects] = useState(false);
  return (
    <Sheet title={t('account.delete')} onClose={onClose}>
      <Text color="textMuted">{t('account.deleteWarning')}</Text>
      {tier === 'pro' && <Text>{t('account.deleteSubscriptionWarning')}</Text>}
      <SwitchRow label={t('account.deleteProjects')} value={deletesProjects} onChange={setDeletesProjects} />
      <ErrorText error={error} />
      <View style={layout.row}>
        <Button label={t('common.cancel')} disabled={isPending} style={layout.fill} onPress={onClose} />
        <Button
          variant="destructive"
          label={t('common.delete')}
          disabled={isPending}
          style={layout.fill}
          onPress={() => runTask(() => deleteAccount(services, { deletesProjects }).then(onClose))}
        />
      </View>
    </Sheet>
  );
}
