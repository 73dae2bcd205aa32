import type { Vector3 } from '../../src/domain/color/matrix';
import type { FilmProcess } from './film/filmProcess';

/** OKLCh hues in degrees. Skin is near orange, foliage near green and sky near blue. */
export const BAND_HUES = { red: 22, orange: 58, yellow: 100, green: 135, aqua: 200, blue: 252, magenta: 330 };

export type Band = keyof typeof BAND_HUES;

/** An OKLCh color cast. */
export type Cast = [hue: number, chroma: number];

type BandChange = [rotationDegrees: number, chromaGain: number, lightnessChange?: number];

/** The steps of a look, in the order in which they apply. An omitted one changes nothing. */
export interface LookDefinition {
  name: string;
  /** The contribution of each primary to a black-and-white image, as through a colored filter. */
  monochromeMix?: Vector3;
  film?: FilmProcess;
  /** Above 1 darkens the midtones. */
  gamma?: number;
  /** From -1 to 1. */
  contrast?: number;
  /** The signal levels, from 0 to 1, that black and white map to. */
  levels?: [black: number, white: number];
  saturation?: number;
  bands?: Partial<Record<Band, BandChange>>;
  shadows?: Cast;
  highlights?: Cast;
  /** How far, from 0 to 1, skin is kept from turning gray, green or purple. Unlike the other steps, it is on by default. */
  skinProtection?: number;
}

export interface LookCollection {
  id: string;
  /** Whether its looks may give skin an unnatural color. */
  isStylized?: boolean;
  /** The first is free and ships in the app. The others are premium and are downloaded. */
  looks: LookDefinition[];
}
