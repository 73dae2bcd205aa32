import Gem from 'lucide-react-native/icons/gem';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { useRootNavigation } from '../../context/routes';
import { useServices } from '../../context/services';
import { useObservableValue } from '../../context/useObservableValue';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { SettingRow } from './SettingRow';

const STORE_SUBSCRIPTIONS_URL = Platform.select({
  android: 'https://play.google.com/store/account/subscriptions',
  default: 'https://apps.apple.com/account/subscriptions',
});

export function SubscriptionRow() {
  const { t, i18n } = useTranslation();
  const navigation = useRootNavigation();
  const { requestConfirmation, showError } = useDialogs();
  const proExpiresAt = useObservableValue(useServices().subscription.proExpiresAt);

  async function showDetails(expiresAt: string) {
    const date = new Date(expiresAt).toLocaleDateString(i18n.language, {
      day: 'numeric',
      month: 'long',
      year: 'numeric',
    });
    const opensStore = await requestConfirmation({
      title: t('paywall.title'),
      message: t('settings.activeUntil', { date }),
      confirmLabel: t('settings.manageSubscription'),
    });
    if (opensStore) await Linking.openURL(STORE_SUBSCRIPTIONS_URL);
  }

  function handlePress() {
    if (proExpiresAt === null) navigation.navigate('Paywall');
    else showDetails(proExpiresAt).catch(showError);
  }

  const value = t(proExpiresAt === null ? 'settings.free' : 'settings.pro');
  return <SettingRow icon={Gem} label={t('settings.subscription')} value={value} onPress={handlePress} />;
}
