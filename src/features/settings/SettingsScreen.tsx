import ScrollText from 'lucide-react-native/icons/scroll-text';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '../../context/routes';
import { useAccountEmail } from '../../context/useAccountEmail';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { CacheRow } from './CacheRow';
import { LanguageRow } from './LanguageRow';
import { SettingRow } from './SettingRow';
import { SubscriptionRow } from './SubscriptionRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const email = useAccountEmail();
  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} onBack={() => navigation.goBack()} />
      <ScrollContent>
        <View>
          <SettingRow
            icon={User}
            label={t('account.title')}
            value={email ?? t('account.submit.signIn')}
            onPress={() => navigation.navigate('Account')}
          />
          <SubscriptionRow />
          <LanguageRow />
          <CacheRow />
          <SettingRow
            icon={ScrollText}
            label={t('settings.licenses')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </View>
      </ScrollContent>
    </Screen>
  );
}
