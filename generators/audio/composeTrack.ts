import { INSTRUMENTS, NOTE_TAIL_SECONDS } from './instruments';
import { MUSIC_STYLES, type Part } from './musicStyles';
import { addReverb, addSound, createRandom, createStereoBuffer, sampleSignal } from './synthesis';

const SCALES = { major: [0, 2, 4, 5, 7, 9, 11], minor: [0, 2, 3, 5, 7, 8, 10] };
const SCALE_LENGTH = 7;
const STEPS_PER_BAR = 16;
/** The energy of each bar: intro, verse, chorus, break, chorus, and a closing bar on the tonic. */
const BAR_ENERGIES = Array.from('1122' + '2222' + '33333333' + '1122' + '33333333' + '1', Number);
const ENDING_SECONDS = 3;
const MOTIF_STEP_COUNT = 64;

export interface TrackDefinition {
  title: string;
  genre: keyof typeof MUSIC_STYLES;
  beatsPerMinute: number;
  /** A MIDI note number near middle C. It also seeds the melody. */
  tonicNote: number;
  scale: keyof typeof SCALES;
  /** One chord per bar, as scale degrees from 0. */
  progression: number[];
}

function getStepSeconds({ beatsPerMinute }: TrackDefinition): number {
  return 15 / beatsPerMinute;
}

export function getTrackSeconds(track: TrackDefinition): number {
  return BAR_ENERGIES.length * STEPS_PER_BAR * getStepSeconds(track) + ENDING_SECONDS;
}

function getDegreeHertz({ tonicNote, scale }: TrackDefinition, degree: number): number {
  const octave = Math.floor(degree / SCALE_LENGTH);
  const note = tonicNote + 12 * octave + SCALES[scale][degree - octave * SCALE_LENGTH];
  return 440 * 2 ** ((note - 69) / 12);
}

/** Returns the scale degrees of one note. Chords fold into one octave, which leads their voices smoothly. */
function getNoteDegrees(role: Part['role'], root: number, noteIndex: number, contourDegree: number): number[] {
  const chord = [0, 2, 4, 6].map((interval) => (root + interval) % SCALE_LENGTH);
  const triad = chord.slice(0, 3).sort();
  const melodyDegrees = [...triad, ...triad.map((degree) => degree + SCALE_LENGTH)];
  melodyDegrees.sort((first, second) => Math.abs(first - contourDegree) - Math.abs(second - contourDegree));
  return {
    chord,
    bass: [root - 2 * SCALE_LENGTH],
    arpeggio: [[...triad, triad[0] + SCALE_LENGTH][noteIndex % 4]],
    melody: [melodyDegrees[0] + SCALE_LENGTH],
    drum: [0],
  }[role];
}

function addPart(output: Float32Array, track: TrackDefinition, part: Part): void {
  const stepSeconds = getStepSeconds(track);
  const getRandom = createRandom(track.tonicNote + track.beatsPerMinute);
  // The melody repeats one rising and falling contour, and takes the chord tone nearest to it.
  const contour = Array.from(
    { length: MOTIF_STEP_COUNT },
    (_value, step) => 4 * Math.sin((Math.PI * step) / MOTIF_STEP_COUNT) + 4 * getRandom(),
  );
  const noteSamples = new Map<string, Float32Array>();
  const steps = ''.padEnd(BAR_ENERGIES.length * STEPS_PER_BAR, part.pattern);

  for (const [noteIndex, { 0: note, index: step }] of [...steps.matchAll(/[xo]-*/g)].entries()) {
    const bar = Math.floor(step / STEPS_PER_BAR);
    if (BAR_ENERGIES[bar] < part.energy) continue;
    const root = bar === BAR_ENERGIES.length - 1 ? 0 : track.progression[bar % track.progression.length];
    const startSeconds = (step + (step % 2) * MUSIC_STYLES[track.genre].swing) * stepSeconds;
    const heldSeconds = note.length * stepSeconds;
    for (const degree of getNoteDegrees(part.role, root, noteIndex, contour[step % MOTIF_STEP_COUNT])) {
      const key = `${degree} ${note.length}`;
      const samples =
        noteSamples.get(key) ??
        sampleSignal(
          INSTRUMENTS[part.instrument](getDegreeHertz(track, degree), heldSeconds),
          heldSeconds + NOTE_TAIL_SECONDS,
        );
      noteSamples.set(key, samples);
      const velocity = (note.startsWith('x') ? 0.9 : 0.5) + 0.15 * getRandom();
      addSound(output, samples, startSeconds, part.gain * velocity, degree > 0 ? 0.4 * Math.sin(degree * 2) : 0);
    }
  }
}

/** Returns a track as stereo samples. */
export function composeTrack(track: TrackDefinition): Float32Array {
  const { parts, reverbSeconds } = MUSIC_STYLES[track.genre];
  const isDry = ({ role }: Part) => role === 'drum' || role === 'bass';
  const output = createStereoBuffer(getTrackSeconds(track));
  for (const part of parts.filter((candidate) => !isDry(candidate))) addPart(output, track, part);
  addReverb(output, 0.6, reverbSeconds);
  for (const part of parts.filter(isDry)) addPart(output, track, part);
  return output;
}
