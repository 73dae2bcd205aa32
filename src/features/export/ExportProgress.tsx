import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../domain/video/frameRate';
import { Progress } from '../../ui/Progress';

const UPDATE_INTERVAL_MS = 1000;
/** Start-up dominates before this, so an estimate would be far off. */
const MIN_ELAPSED_MS = 2000;

/** The progress of an export that began when this component mounted, with its remaining time. */
export function ExportProgress({ progress, onCancel }: { progress: number; onCancel: () => void }) {
  const { t } = useTranslation();
  const [elapsedMs, setElapsedMs] = useState(0);

  useEffect(() => {
    const startMs = Date.now();
    const interval = setInterval(() => setElapsedMs(Date.now() - startMs), UPDATE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  const hasEstimate = elapsedMs >= MIN_ELAPSED_MS && progress > 0;
  const label = hasEstimate
    ? t('video.timeRemaining', { time: formatDuration((elapsedMs * (1 - progress)) / progress) })
    : t('exporting.rendering');
  return <Progress label={label} progress={progress} onCancel={onCancel} />;
}
