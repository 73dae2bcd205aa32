import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { importFiles } from '../../jobs/importFiles';
import type { PickedFile } from '../../services/PickedFile';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { Progress } from '../../ui/Progress';
import { layout, spacing } from '../../ui/theme';
import { ImportReportSheet } from './ImportReportSheet';

interface RunningImport {
  fileCount: number;
  progress: number;
  controller: AbortController;
}

interface FileImport<Item> {
  /** Imports `files`, lists the ones that failed in a dialog, and resolves with the others. */
  runImport: (files: PickedFile[]) => Promise<Item[]>;
  /** The progress bar with its Cancel button, or null while nothing is importing. */
  progressBar: ReactNode;
}

export function useFileImport<Item>(importFile: (file: PickedFile) => Promise<Item>): FileImport<Item> {
  const { t } = useTranslation();
  const { showDialog } = useDialogs();
  const [running, setRunning] = useState<RunningImport | null>(null);

  async function runImport(files: PickedFile[]): Promise<Item[]> {
    const controller = new AbortController();
    const onProgress = (progress: number) => setRunning({ fileCount: files.length, progress, controller });
    onProgress(0);
    const result = await importFiles(files, importFile, { signal: controller.signal, onProgress });
    setRunning(null);
    if (result.failures.length > 0 || result.duplicateCount > 0) {
      void showDialog<PickedFile[]>((close) => <ImportReportSheet result={result} onClose={close} />).then(
        async (fallbackFiles) => {
          if (fallbackFiles?.length) await runImport(fallbackFiles);
        },
      );
    }
    return result.items;
  }

  const progressBar = running && (
    <View style={[layout.topRule, styles.progress]}>
      <Progress
        label={t('importing.progress', { count: running.fileCount })}
        progress={running.progress}
        onCancel={() => running.controller.abort()}
      />
    </View>
  );
  return { runImport, progressBar };
}

const styles = StyleSheet.create({ progress: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm } });
