import AudioLines from 'lucide-react-native/icons/audio-lines';
import Film from 'lucide-react-native/icons/film';
import Mic from 'lucide-react-native/icons/mic';
import Music from 'lucide-react-native/icons/music';
import Type from 'lucide-react-native/icons/type';
import type { Track } from '../../../domain/timeline/timelineItems';
import type { IconGlyph } from '../../../ui/Icon';
import { colors, MIN_TOUCH_SIZE } from '../../../ui/theme';

export const RULER_HEIGHT = 18;
export const TRACK_HEIGHT = MIN_TOUCH_SIZE;

/** The tints are dark and muted, so that they do not change how the picture above them reads. */
export const TRACK_STYLES: Record<Track, { icon: IconGlyph; backgroundColor: string }> = {
  video: { icon: Film, backgroundColor: colors.control },
  text: { icon: Type, backgroundColor: '#443c2c' },
  music: { icon: Music, backgroundColor: '#2b3a4a' },
  sfx: { icon: AudioLines, backgroundColor: '#3c3248' },
  voice: { icon: Mic, backgroundColor: '#483030' },
};

/** The zoom of the tracks, and the time range around the playhead for which views exist. */
export interface TimelineWindow {
  pointsPerMs: number;
  startMs: number;
  endMs: number;
}
