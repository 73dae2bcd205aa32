import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { omitPremiumItems, type PaywallReason, type ScreenProps } from '../../context/routes';
import { useServices } from '../../context/services';
import { useTier } from '../../context/tier';
import { useAction } from '../../context/useAction';
import { canOmitItems } from '../../domain/tier';
import { describePremiumItems } from '../../i18n/describePremiumItems';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { ErrorText } from '../../ui/ErrorText';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { LegalLinks } from './LegalLinks';
import { LookSamples } from './LookSamples';
import { ProBenefits } from './ProBenefits';
import { PurchaseForm } from './PurchaseForm';

function ReasonText({ reason }: { reason: PaywallReason }) {
  const { t } = useTranslation();
  return (
    <Text variant="title">
      {reason.kind === 'premiumItems'
        ? describePremiumItems(t, reason.items)
        : t(`paywall.limits.${reason.kind}`, { limit: reason.limit })}
    </Text>
  );
}

export function PaywallScreen({ route, navigation }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const { subscription } = useServices();
  const { showMessage } = useDialogs();
  const tier = useTier();
  const action = useAction();
  const reason = route.params?.reason;

  useEffect(() => {
    if (tier === 'pro') navigation.goBack();
  }, [tier, navigation]);

  async function restorePurchases() {
    const isActive = await subscription.restorePurchases();
    if (!isActive) void showMessage(t('paywall.restore'), t('paywall.nothingToRestore'));
  }

  function exportWithoutItems(routeKey: string) {
    navigation.dispatch(omitPremiumItems(routeKey));
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader title={t('paywall.title')}>
        <IconButton label={t('common.close')} icon={X} color="textMuted" onPress={() => navigation.goBack()} />
      </ScreenHeader>
      <ScrollContent>
        <LookSamples />
        {reason && <ReasonText reason={reason} />}
        <ProBenefits />
        <View style={styles.actions}>
          <PurchaseForm action={action} />
          <ErrorText error={action.error} />
          {reason?.kind === 'premiumItems' && canOmitItems(reason.items) && (
            <Button label={t('paywall.exportWithout')} onPress={() => exportWithoutItems(reason.routeKey)} />
          )}
          <Button
            isCompact
            variant="plain"
            label={t('paywall.restore')}
            disabled={action.isPending}
            onPress={() => action.runTask(restorePurchases)}
          />
          <Text variant="caption" color="textMuted" style={styles.notice}>
            {t('paywall.renewalNotice')}
          </Text>
          <LegalLinks />
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm }, notice: { textAlign: 'center' } });
