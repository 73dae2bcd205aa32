import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeError } from '../../i18n/describeError';
import type { ImportResult } from '../../jobs/importFiles';
import { UnsupportedRawError } from '../../jobs/raw/UnsupportedRawError';
import type { PickedFile } from '../../services/PickedFile';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

interface ImportReportSheetProps {
  result: ImportResult<unknown>;
  /** Receives the embedded JPEGs that the user accepted in place of unreadable RAW files. */
  onClose: (fallbackFiles: PickedFile[]) => void;
}

/** An unplugged camera fails every remaining file for the same reason, which is then shown once. */
function groupFileNamesByReason(t: TFunction, failures: ImportResult<unknown>['failures']): [string, string[]][] {
  const groups = new Map<string, string[]>();
  for (const { fileName, error } of failures) {
    const reason = describeError(t, error);
    groups.set(reason, [...(groups.get(reason) ?? []), fileName]);
  }
  return [...groups];
}

/** Lists what an import left out, and why. */
export function ImportReportSheet({ result: { items, failures, duplicateCount }, onClose }: ImportReportSheetProps) {
  const { t } = useTranslation();
  const embeddedJpegs = failures.flatMap(({ error }) =>
    error instanceof UnsupportedRawError && error.embeddedJpeg ? [error.embeddedJpeg] : [],
  );
  const hasFallback = embeddedJpegs.length > 0;
  const title = failures.length > 0 ? t('importing.failed', { count: failures.length }) : t('usbCamera.finished');
  return (
    <Sheet title={title} onClose={() => onClose([])}>
      {groupFileNamesByReason(t, failures).map(([reason, fileNames]) => (
        <View key={reason} role="alert">
          <Text variant="button">{fileNames.join(', ')}</Text>
          <Text color="textMuted">{reason}</Text>
        </View>
      ))}
      {duplicateCount > 0 && <Text role="alert">{t('usbCamera.skipped', { count: duplicateCount })}</Text>}
      {items.length > 0 && <Text>{t('importing.succeeded', { count: items.length })}</Text>}
      {hasFallback && (
        <>
          <Text>{t('raw.embeddedOffer')}</Text>
          <Button variant="primary" label={t('raw.useEmbedded')} onPress={() => onClose(embeddedJpegs)} />
        </>
      )}
      <Button label={t(hasFallback ? 'common.cancel' : 'common.ok')} onPress={() => onClose([])} />
    </Sheet>
  );
}
