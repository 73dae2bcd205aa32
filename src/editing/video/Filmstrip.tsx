import { StyleSheet, View } from 'react-native';
import type { MediaSource } from '../../domain/project';
import { colors } from '../../ui/theme';
import { useEditSession } from '../session/EditSession';
import { FilmstripFrame } from './FilmstripFrame';

const FRAME_COUNT = 7;

/** Evenly spaced frames of a clip, with the session's grade. */
export function Filmstrip({ source, durationMs }: { source: MediaSource; durationMs: number }) {
  const { editStack } = useEditSession();
  const timesMs = Array.from({ length: FRAME_COUNT }, (_value, index) => (index * durationMs) / FRAME_COUNT);
  return (
    <View style={styles.strip}>
      {timesMs.map((timeMs) => (
        <FilmstripFrame key={timeMs} source={source} editStack={editStack} timeMs={timeMs} style={styles.frame} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, flexDirection: 'row', backgroundColor: colors.surface },
  frame: { flex: 1, borderRadius: 0 },
});
