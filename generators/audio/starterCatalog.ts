import { composeTrack, getTrackSeconds, type TrackDefinition } from './composeTrack';
import { normalizeLoudness } from './loudness';
import { SOUND_EFFECTS } from './soundEffects';
import { addReverb, addSound, createStereoBuffer, sampleSignal, type Signal } from './synthesis';

export const TARGET_LUFS = -18;

const CREDIT = { artist: 'Color Grading', license: 'CC0 1.0' };

const TRACKS: TrackDefinition[] = [
  { title: 'Low Sun', genre: 'Ambient', beatsPerMinute: 76, tonicNote: 57, scale: 'major', progression: [0, 3, 5, 3] },
  { title: 'Tide', genre: 'Ambient', beatsPerMinute: 72, tonicNote: 60, scale: 'minor', progression: [0, 5, 2, 6] },
  { title: 'Thaw', genre: 'Ambient', beatsPerMinute: 84, tonicNote: 55, scale: 'major', progression: [3, 0, 1, 5] },
  { title: 'Darkroom', genre: 'Lo-fi', beatsPerMinute: 80, tonicNote: 58, scale: 'major', progression: [1, 4, 0, 5] },
  { title: 'Night Bus', genre: 'Lo-fi', beatsPerMinute: 74, tonicNote: 57, scale: 'minor', progression: [0, 3, 5, 4] },
  { title: 'Postcard', genre: 'Lo-fi', beatsPerMinute: 88, tonicNote: 55, scale: 'major', progression: [3, 2, 1, 0] },
  { title: 'Rooftop', genre: 'House', beatsPerMinute: 120, tonicNote: 57, scale: 'minor', progression: [0, 5, 2, 6] },
  { title: 'Neon', genre: 'House', beatsPerMinute: 126, tonicNote: 54, scale: 'minor', progression: [0, 0, 3, 4] },
  { title: 'Coast', genre: 'House', beatsPerMinute: 116, tonicNote: 56, scale: 'major', progression: [3, 4, 5, 0] },
  { title: 'Ridge', genre: 'Cinematic', beatsPerMinute: 96, tonicNote: 55, scale: 'minor', progression: [0, 5, 3, 6] },
  { title: 'Dawn', genre: 'Cinematic', beatsPerMinute: 90, tonicNote: 58, scale: 'major', progression: [5, 3, 0, 4] },
  { title: 'Ember', genre: 'Cinematic', beatsPerMinute: 108, tonicNote: 53, scale: 'minor', progression: [0, 2, 5, 4] },
];

export interface CatalogEntry {
  kind: 'music' | 'sfx';
  title: string;
  genre: string;
  artist: string;
  license: string;
  durationMs: number;
  /** Returns stereo samples in the mix format. */
  synthesize: () => Float32Array;
}

function renderSoundEffect(signal: Signal, durationSeconds: number): Float32Array {
  const output = createStereoBuffer(durationSeconds);
  addSound(output, sampleSignal(signal, durationSeconds), 0, 1);
  addReverb(output, 0.2, Math.min(1, durationSeconds / 3));
  return normalizeLoudness(output, TARGET_LUFS);
}

export const STARTER_CATALOG: CatalogEntry[] = [
  ...TRACKS.map((track): CatalogEntry => ({
    ...CREDIT,
    kind: 'music',
    title: track.title,
    genre: track.genre,
    durationMs: getTrackSeconds(track) * 1000,
    synthesize: () => normalizeLoudness(composeTrack(track), TARGET_LUFS),
  })),
  ...Object.entries(SOUND_EFFECTS).flatMap(([genre, effects]) =>
    Object.entries(effects).map(([title, [durationSeconds, createSignal]]): CatalogEntry => ({
      ...CREDIT,
      kind: 'sfx',
      title,
      genre,
      durationMs: durationSeconds * 1000,
      synthesize: () => renderSoundEffect(createSignal(), durationSeconds),
    })),
  ),
];
