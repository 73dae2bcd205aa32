import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ErrorState } from './ErrorState';
import { colors, layout } from './theme';

interface PendingStateProps {
  /** The result of `useAsync` or `useLiveQuery` that has no value yet. */
  result: { error: unknown; retry: () => void };
}

/** Fills the space of content that is loading or has failed to load. */
export function PendingState({ result }: PendingStateProps) {
  const { t } = useTranslation();
  if (result.error) return <ErrorState error={result.error} onRetry={result.retry} />;
  return <ActivityIndicator aria-label={t('common.loading')} color={colors.textMuted} style={layout.fill} />;
}
