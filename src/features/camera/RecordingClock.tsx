import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../domain/video/frameRate';
import { CanvasLabel } from '../../editing/canvas/CanvasLabel';

const TICK_INTERVAL_MS = 1000;

/** Shows the time since it mounted. */
export function RecordingClock() {
  const { t } = useTranslation();
  const [elapsedMs, setElapsedMs] = useState(0);
  useEffect(() => {
    const startMs = Date.now();
    const interval = setInterval(() => setElapsedMs(Date.now() - startMs), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return <CanvasLabel text={t('camera.recording', { duration: formatDuration(elapsedMs) })} />;
}
