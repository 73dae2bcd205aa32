import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import { useAsync } from '../../context/useAsync';
import { formatByteCount } from '../../i18n/formatByteCount';
import { clearCache, getCacheByteCount } from '../../jobs/cache';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { SettingRow } from './SettingRow';

export function CacheRow() {
  const { t, i18n } = useTranslation();
  const services = useServices();
  const { requestConfirmation, showError } = useDialogs();
  const byteCount = useAsync(useCallback(() => getCacheByteCount(services), [services]));

  async function confirmAndClear() {
    const isConfirmed = await requestConfirmation({
      title: t('settings.cache'),
      message: t('settings.clearCacheMessage'),
      confirmLabel: t('settings.clearCache'),
    });
    if (!isConfirmed) return;
    await clearCache(services);
    byteCount.retry();
  }

  return (
    <SettingRow
      icon={HardDrive}
      label={t('settings.cache')}
      value={byteCount.value === undefined ? undefined : formatByteCount(byteCount.value, i18n.language)}
      onPress={() => void confirmAndClear().catch(showError)}
    />
  );
}
