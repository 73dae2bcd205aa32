import { useTranslation } from 'react-i18next';
import { describeError } from '../i18n/describeError';
import { Text } from './Text';

/** Explains `error` beside the control that caused it. Renders nothing while it is undefined. */
export function ErrorText({ error }: { error: unknown }) {
  const { t } = useTranslation();
  if (error === undefined) return null;
  return (
    <Text role="alert" color="danger">
      {describeError(t, error)}
    </Text>
  );
}
