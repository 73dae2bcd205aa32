import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { describeError } from '../i18n/describeError';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState icon={TriangleAlert} title={t('common.errorTitle')} message={describeError(t, error)}>
      <Button variant="primary" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
