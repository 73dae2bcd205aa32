import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDuration } from '../../domain/video/frameRate';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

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
  return (
    <Text variant="readout" color="danger" style={styles.clock}>
      {t('camera.recording', { duration: formatDuration(elapsedMs) })}
    </Text>
  );
}

const styles = StyleSheet.create({ clock: { paddingHorizontal: spacing.md } });
