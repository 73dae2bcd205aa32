import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import type { Action } from '../../context/useAction';
import { useAsync } from '../../context/useAsync';
import type { Offering } from '../../services/Billing';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { PendingState } from '../../ui/PendingState';
import { PlanPicker } from './PlanPicker';

/** The store's plans and the Subscribe button. */
export function PurchaseForm({ action }: { action: Action }) {
  const { t } = useTranslation();
  const { subscription } = useServices();
  const offerings = useAsync(useCallback(() => subscription.getOfferings(), [subscription]));
  const [chosenOffering, setChosenOffering] = useState<Offering>();

  if (offerings.error) {
    return (
      <>
        <ErrorText error={offerings.error} />
        <Button label={t('common.retry')} onPress={offerings.retry} />
      </>
    );
  }
  if (!offerings.value) return <PendingState result={offerings} />;

  const offering = chosenOffering ?? offerings.value[0];
  return (
    <>
      <PlanPicker offerings={offerings.value} selectedOffering={offering} onSelect={setChosenOffering} />
      <Button
        variant="primary"
        label={t(action.isPending ? 'paywall.waiting' : 'paywall.subscribe')}
        disabled={action.isPending}
        onPress={() => action.runTask(() => subscription.purchasePackage(offering))}
      />
    </>
  );
}
