import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../context/routes';
import { useAccountEmail } from '../../context/useAccountEmail';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { AccountDetails } from './AccountDetails';
import { SignInForm } from './SignInForm';

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { t } = useTranslation();
  const email = useAccountEmail();
  return (
    <Screen>
      <ScreenHeader title={t('account.title')} onBack={() => navigation.goBack()} />
      <ScrollContent>{email === null ? <SignInForm /> : <AccountDetails email={email} />}</ScrollContent>
    </Screen>
  );
}
