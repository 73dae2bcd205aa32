import { StyleSheet } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { formatTimecode } from '../../domain/video/frameRate';
import { LiveText } from '../../ui/LiveText';

interface TimecodeProps {
  timeMs: DerivedValue<number>;
  durationMs: number;
  frameRate: number;
}

export function Timecode({ timeMs, durationMs, frameRate }: TimecodeProps) {
  const suffix = ` / ${formatTimecode(durationMs, frameRate)}`;
  const text = useDerivedValue(() => formatTimecode(timeMs.get(), frameRate) + suffix);
  return <LiveText text={text} renderedText={formatTimecode(0, frameRate) + suffix} style={styles.timecode} />;
}

const styles = StyleSheet.create({ timecode: { flex: 1, minWidth: 0 } });
