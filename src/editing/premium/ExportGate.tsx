import { useRoute, type RouteProp } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { omitPremiumItems, useRootNavigation, type ExportGateParams } from '../../context/routes';
import { useTier } from '../../context/tier';
import type { EditStack } from '../../domain/editStack/editStack';
import { canOmitItems, isExportAllowed, removePremiumItems, type PremiumItem } from '../../domain/tier';
import { describePremiumItems, formatPremiumNames } from '../../i18n/describePremiumItems';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';

interface ExportGateProps {
  items: PremiumItem[];
  /** Renders the export form, which passes each of its edit stacks through `getExportedStack`. */
  children: (getExportedStack: (editStack: EditStack) => EditStack) => ReactNode;
}

/** Opens the Paywall on mount, and offers its two choices again after the user closes it. */
function LockedExport({ items, routeKey }: { items: PremiumItem[]; routeKey: string }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const openPaywall = () => navigation.navigate('Paywall', { reason: { kind: 'premiumItems', items, routeKey } });
  const handleMount = useEffectEvent(openPaywall);
  useEffect(() => handleMount(), []);
  return (
    <>
      <Text>{describePremiumItems(t, items)}</Text>
      <Button variant="primary" icon={Lock} label={t('paywall.unlock')} onPress={openPaywall} />
      {canOmitItems(items) && (
        <Button label={t('paywall.exportWithout')} onPress={() => navigation.dispatch(omitPremiumItems(routeKey))} />
      )}
    </>
  );
}

/** Withholds an export form from a free user until they subscribe or omit `items`. Use it on a route of the root stack. */
export function ExportGate({ items, children }: ExportGateProps) {
  const { t } = useTranslation();
  const route = useRoute<RouteProp<Record<string, ExportGateParams | undefined>>>();
  if (isExportAllowed(useTier(), items)) return children((editStack) => editStack);
  if (!route.params?.omitsPremiumItems) return <LockedExport items={items} routeKey={route.key} />;
  return (
    <>
      <Text role="status">{t('paywall.omitted', { names: formatPremiumNames(t, items) })}</Text>
      {children(removePremiumItems)}
    </>
  );
}
