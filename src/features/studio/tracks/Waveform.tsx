import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useServices } from '../../../context/services';
import { useAsync } from '../../../context/useAsync';
import { getEndMs, getFadeLevel } from '../../../domain/composition';
import type { AudioItem } from '../../../domain/editStack/timeline';
import { loadWaveform, WAVEFORM_INTERVAL_MS } from '../../../jobs/audio/loadWaveform';
import { colors } from '../../../ui/theme';
import type { TimelineWindow } from './trackStyles';

const HEIGHT = 24;
const BAR_DISTANCE = 3;

/** The part of a sound's waveform that falls inside the window, scaled by its volume and fades. */
export function Waveform({ item, timelineWindow }: { item: AudioItem; timelineWindow: TimelineWindow }) {
  const services = useServices();
  const { sourceUri, sourceDurationMs } = item;
  const peaks = useAsync(
    useCallback(() => loadWaveform(services, sourceUri, sourceDurationMs), [services, sourceUri, sourceDurationMs]),
  ).value;
  if (!peaks) return null;

  const { pointsPerMs } = timelineWindow;
  const startMs = Math.max(item.startMs, timelineWindow.startMs);
  const width = (Math.min(getEndMs(item), timelineWindow.endMs) - startMs) * pointsPerMs;
  const peaksPerBar = Math.ceil(BAR_DISTANCE / pointsPerMs / WAVEFORM_INTERVAL_MS);
  let path = '';
  for (let x = 0; x < width; x += BAR_DISTANCE) {
    const timeMs = startMs + x / pointsPerMs;
    const peakIndex = Math.floor((item.inMs + timeMs - item.startMs) / WAVEFORM_INTERVAL_MS);
    const level =
      Math.max(0, ...peaks.subarray(peakIndex, peakIndex + peaksPerBar)) * item.volume * getFadeLevel(item, timeMs);
    path += `M${x + 1} ${HEIGHT}v${-Math.max(1, Math.round(Math.sqrt(level) * HEIGHT))}`;
  }
  return (
    <Svg width={width} height={HEIGHT} style={[styles.waveform, { left: (startMs - item.startMs) * pointsPerMs }]}>
      <Path d={path} stroke={colors.textMuted} strokeWidth={2} />
    </Svg>
  );
}

const styles = StyleSheet.create({ waveform: { position: 'absolute', bottom: 0 } });
