import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/services';
import { useAsync } from '../../context/useAsync';
import type { MediaSource } from '../../domain/project';
import { FILMSTRIP_FRAME_EDGE, loadFilmstrip } from '../../jobs/video/loadFilmstrip';
import { colors } from '../../ui/theme';
import { GradedImage } from '../looks/GradedImage';
import { useEditSession } from '../session/EditSession';

const FRAME_COUNT = 7;

/** Evenly spaced frames of a clip, with the session's grade. */
export function Filmstrip({ source, durationMs }: { source: MediaSource; durationMs: number }) {
  const services = useServices();
  const { editStack } = useEditSession();
  const loadFrames = useCallback(
    (signal: AbortSignal) => {
      const timesMs = Array.from(
        { length: FRAME_COUNT },
        (_value, index) => ((index + 0.5) * durationMs) / FRAME_COUNT,
      );
      return loadFilmstrip(services, source, timesMs, signal);
    },
    [services, source, durationMs],
  );
  const frames = useAsync(loadFrames).value;
  return (
    <View style={styles.strip}>
      {frames?.map((frame, index) => (
        <GradedImage
          key={index}
          source={frame}
          editStack={editStack}
          maxEdge={FILMSTRIP_FRAME_EDGE}
          style={styles.frame}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, flexDirection: 'row', backgroundColor: colors.surface },
  frame: { flex: 1, borderRadius: 0 },
});
