import X from 'lucide-react-native/icons/x';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/services';
import { useTier } from '../../context/tier';
import { useAsync } from '../../context/useAsync';
import { useLiveQuery } from '../../context/useLiveQuery';
import { isJobPending, type ExportJob } from '../../domain/batchExport';
import { describeError } from '../../i18n/describeError';
import { runExportQueue } from '../../jobs/runExportQueue';
import { deleteExportJobs, observeExportJobs, updatePendingJobs } from '../../storage/exportJobRepository';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { IconButton } from '../../ui/IconButton';
import { Progress } from '../../ui/Progress';
import { Text } from '../../ui/Text';
import { colors, layout, spacing } from '../../ui/theme';

/** Runs the queue for as long as it is mounted. */
function RunningQueue({ jobs }: { jobs: ExportJob[] }) {
  const { t } = useTranslation();
  const services = useServices();
  const tier = useTier();
  const { showError } = useDialogs();
  const [jobProgress, setJobProgress] = useState(0);
  const runQueue = useCallback(
    (signal: AbortSignal) =>
      runExportQueue(services, {
        tier,
        signal,
        onProgress: setJobProgress,
        describeError: (error) => describeError(t, error),
      }),
    [services, tier, t],
  );
  const { error, retry } = useAsync(runQueue);
  const endedCount = jobs.filter((job) => !isJobPending(job)).length;
  return (
    <>
      <Progress
        label={
          error ? describeError(t, error) : t('shoot.batch.progress', { number: endedCount + 1, total: jobs.length })
        }
        progress={(endedCount + jobProgress) / jobs.length}
        onCancel={() => void updatePendingJobs(services, null, { state: 'cancelled' }).catch(showError)}
      />
      {error !== undefined && <Button isCompact label={t('common.retry')} onPress={retry} />}
    </>
  );
}

function QueueSummary({ jobs }: { jobs: ExportJob[] }) {
  const { t } = useTranslation();
  const services = useServices();
  const { showError, showMessage } = useDialogs();
  const failures = jobs.flatMap(({ projectName, error }) => (error === null ? [] : `${projectName}: ${error}`));
  const failureLabel = t('shoot.batch.failed', { total: failures.length });
  return (
    <View style={[layout.row, styles.summary]}>
      <Text role="status" variant="label" style={layout.fill}>
        {t('shoot.batch.saved', { number: jobs.filter(({ state }) => state === 'done').length, total: jobs.length })}
      </Text>
      {failures.length > 0 && (
        <Button
          isCompact
          variant="destructive"
          label={failureLabel}
          onPress={() => void showMessage(failureLabel, failures.join('\n\n'))}
        />
      )}
      <IconButton
        label={t('common.close')}
        icon={X}
        color="textMuted"
        onPress={() => void deleteExportJobs(services).catch(showError)}
      />
    </View>
  );
}

/** Shows the stored export queue, and resumes it whenever it has pending jobs. The Library is always mounted. */
export function ExportQueueBar() {
  const services = useServices();
  const { value: jobs = [] } = useLiveQuery(useMemo(() => observeExportJobs(services), [services]));
  if (jobs.length === 0) return null;
  return (
    <View style={styles.bar}>
      {jobs.some(isJobPending) ? <RunningQueue jobs={jobs} /> : <QueueSummary jobs={jobs} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs, backgroundColor: colors.surface },
  summary: { marginRight: -spacing.md },
});
