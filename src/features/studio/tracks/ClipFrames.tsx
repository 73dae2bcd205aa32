import { StyleSheet } from 'react-native';
import type { Timing } from '../../../domain/composition';
import type { Clip } from '../../../domain/editStack/editStack';
import { FilmstripFrame } from '../../../editing/video/FilmstripFrame';
import type { TimelineWindow } from './trackStyles';

const MIN_FRAME_WIDTH = 44;

/** The frames of a clip that fall inside the window. They sit on a grid of source time, so a trim reloads none. */
export function ClipFrames({
  clip,
  timing,
  timelineWindow,
}: {
  clip: Clip;
  timing: Timing;
  timelineWindow: TimelineWindow;
}) {
  const { pointsPerMs } = timelineWindow;
  const intervalMs = 2 ** Math.ceil(Math.log2(MIN_FRAME_WIDTH / pointsPerMs));
  const firstMs = timing.inMs + Math.max(0, timelineWindow.startMs - timing.startMs);
  const lastMs = Math.min(timing.outMs, timing.inMs + timelineWindow.endMs - timing.startMs);
  const timesMs = [];
  for (let timeMs = Math.floor(firstMs / intervalMs) * intervalMs; timeMs < lastMs; timeMs += intervalMs)
    timesMs.push(timeMs);
  return timesMs.map((timeMs) => (
    <FilmstripFrame
      key={timeMs}
      source={clip.source}
      editStack={clip.editStack}
      timeMs={timeMs}
      style={[styles.frame, { left: (timeMs - timing.inMs) * pointsPerMs, width: intervalMs * pointsPerMs }]}
    />
  ));
}

const styles = StyleSheet.create({ frame: { position: 'absolute', top: 0, bottom: 0, borderRadius: 0 } });
