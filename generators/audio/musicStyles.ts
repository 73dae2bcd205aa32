import type { INSTRUMENTS } from './instruments';

export interface Part {
  instrument: keyof typeof INSTRUMENTS;
  /** What a note plays. A drum has no pitch, and stays out of the reverb as the bass does. */
  role: 'chord' | 'bass' | 'arpeggio' | 'melody' | 'drum';
  /** One character per sixteenth note: `x` starts a note, `o` a soft one, `-` holds it and `.` rests. */
  pattern: string;
  gain: number;
  /** The lowest section energy, from 1 to 3, at which the part plays. */
  energy: number;
}

export interface MusicStyle {
  parts: Part[];
  /** The delay of every second sixteenth note, as a fraction of its length. */
  swing: number;
  reverbSeconds: number;
}

function definePart(
  instrument: Part['instrument'],
  role: Part['role'],
  pattern: string,
  gain: number,
  energy: number,
): Part {
  return { instrument, role, pattern, gain, energy };
}

export const MUSIC_STYLES = {
  Ambient: {
    swing: 0,
    reverbSeconds: 5,
    parts: [
      definePart('pad', 'chord', 'x---------------', 0.2, 1),
      definePart('bass', 'bass', 'x---------------', 0.35, 2),
      definePart('electricPiano', 'arpeggio', 'x-o-o-x-o-o-x-o-', 0.16, 2),
      definePart('bell', 'melody', 'x-----x---x-----x---------------', 0.22, 3),
    ],
  },
  'Lo-fi': {
    swing: 0.28,
    reverbSeconds: 1.4,
    parts: [
      definePart('electricPiano', 'chord', 'x------o--x-----', 0.2, 1),
      definePart('bass', 'bass', 'x-----.o..x---o.', 0.5, 2),
      definePart('kick', 'drum', 'x......o..x.....', 0.8, 2),
      definePart('snare', 'drum', '....x.......x..o', 0.5, 2),
      definePart('hat', 'drum', 'x.o.x.oox.o.x.o.', 0.22, 2),
      definePart('bell', 'melody', '..x-x--x--x-----..x-o-x---------', 0.2, 3),
    ],
  },
  House: {
    swing: 0.08,
    reverbSeconds: 1.8,
    parts: [
      definePart('pad', 'chord', 'x---------------', 0.1, 1),
      definePart('electricPiano', 'chord', 'x..x..x...x..x..', 0.17, 1),
      definePart('kick', 'drum', 'x...x...x...x...', 0.9, 2),
      definePart('bass', 'bass', '..x-..x-..x-.ox-', 0.5, 2),
      definePart('hat', 'drum', '..x...x...x..ox.', 0.35, 2),
      definePart('snare', 'drum', '....x.......x...', 0.45, 3),
      definePart('pluck', 'melody', 'x-.x-.x-..x-x-..x-.x-.x-----....', 0.3, 3),
    ],
  },
  Cinematic: {
    swing: 0,
    reverbSeconds: 3.2,
    parts: [
      definePart('strings', 'chord', 'x---------------', 0.15, 1),
      definePart('pluck', 'arpeggio', 'xooxooxoxooxooxo', 0.2, 1),
      definePart('bass', 'bass', 'x-------x-------', 0.45, 2),
      definePart('tom', 'drum', 'x.....o.x.......x.....o.x...o.oo', 0.7, 2),
      definePart('snare', 'drum', '........x.......', 0.45, 3),
      definePart('strings', 'melody', 'x-------x---x---x---------------', 0.26, 3),
    ],
  },
} satisfies Record<string, MusicStyle>;
