import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeError } from '../../i18n/describeError';
import type { ImportResult } from '../../jobs/importFiles';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

interface ImportFailuresSheetProps {
  failures: ImportResult<unknown>['failures'];
  onClose: () => void;
}

export function ImportFailuresSheet({ failures, onClose }: ImportFailuresSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('importing.failed', { count: failures.length })} onClose={onClose}>
      {failures.map(({ fileName, error }, index) => (
        <View key={index} role="alert">
          <Text variant="button">{fileName}</Text>
          <Text color="textMuted">{describeError(t, error)}</Text>
        </View>
      ))}
      <Button label={t('common.ok')} onPress={onClose} />
    </Sheet>
  );
}
