/** A change to the colors near one OKLCh hue. Hues are in degrees: skin is near 55, foliage 135 and sky 250. */
export interface HueChange {
  hue: number;
  rotation?: number;
  chromaGain?: number;
}

/** An OKLCh color cast. */
export interface Cast {
  hue: number;
  chroma: number;
}

export interface LookDefinition {
  collection: string;
  name: string;
  /** A premium look is downloaded on first use. The others ship in the app. */
  premium?: boolean;
  /** From -1 to 1. */
  contrast: number;
  /** The signal levels, from 0 to 1, that black and white map to. */
  levels: [black: number, white: number];
  /** Above 1 darkens the midtones. */
  gamma?: number;
  saturation: number;
  shadowCast?: Cast;
  highlightCast?: Cast;
  hueChanges?: HueChange[];
}

export const LOOK_DEFINITIONS: LookDefinition[] = [
  {
    collection: 'film',
    name: 'Meadow',
    contrast: 0.3,
    levels: [0.06, 0.97],
    gamma: 0.9,
    saturation: 0.92,
    shadowCast: { hue: 175, chroma: 0.022 },
    highlightCast: { hue: 95, chroma: 0.012 },
    hueChanges: [
      { hue: 130, rotation: 20 },
      { hue: 255, rotation: -16 },
    ],
  },
  {
    collection: 'film',
    name: 'Amber',
    contrast: 0.4,
    levels: [0.05, 0.97],
    gamma: 0.95,
    saturation: 1.05,
    shadowCast: { hue: 50, chroma: 0.014 },
    highlightCast: { hue: 82, chroma: 0.04 },
    hueChanges: [{ hue: 140, rotation: -14, chromaGain: 0.8 }],
  },
  {
    collection: 'cinematic',
    name: 'Harbor',
    contrast: 0.5,
    levels: [0.02, 0.96],
    saturation: 1,
    shadowCast: { hue: 215, chroma: 0.036 },
    highlightCast: { hue: 70, chroma: 0.018 },
    hueChanges: [
      { hue: 260, rotation: -38 },
      { hue: 135, chromaGain: 0.5 },
      { hue: 50, chromaGain: 1.15 },
    ],
  },
  {
    collection: 'cinematic',
    name: 'Steel',
    contrast: 0.75,
    levels: [0.02, 0.98],
    saturation: 0.55,
    shadowCast: { hue: 245, chroma: 0.018 },
    highlightCast: { hue: 210, chroma: 0.01 },
  },
  {
    collection: 'moody',
    name: 'Pine',
    contrast: 0.3,
    levels: [0.06, 0.9],
    gamma: 1.22,
    saturation: 0.82,
    shadowCast: { hue: 190, chroma: 0.016 },
    hueChanges: [
      { hue: 130, rotation: 22, chromaGain: 0.55 },
      { hue: 255, chromaGain: 0.5 },
    ],
  },
  {
    collection: 'travel',
    name: 'Lagoon',
    contrast: 0.35,
    levels: [0.01, 1],
    gamma: 0.88,
    saturation: 1.18,
    highlightCast: { hue: 80, chroma: 0.012 },
    hueChanges: [{ hue: 250, rotation: -24, chromaGain: 1.1 }],
  },
  {
    collection: 'portrait',
    name: 'Linen',
    contrast: 0.05,
    levels: [0.06, 0.98],
    gamma: 0.84,
    saturation: 0.94,
    highlightCast: { hue: 55, chroma: 0.016 },
    hueChanges: [
      { hue: 135, rotation: 8, chromaGain: 0.62 },
      { hue: 255, chromaGain: 0.8 },
    ],
  },
  { collection: 'monochrome', name: 'Silver', contrast: 0.7, levels: [0.03, 0.98], gamma: 0.96, saturation: 0 },
  {
    collection: 'film',
    name: 'Tungsten',
    premium: true,
    contrast: 0.45,
    levels: [0.04, 0.97],
    saturation: 0.95,
    shadowCast: { hue: 225, chroma: 0.04 },
    highlightCast: { hue: 215, chroma: 0.025 },
    hueChanges: [{ hue: 30, chromaGain: 1.25 }],
  },
  {
    collection: 'cinematic',
    name: 'Ember',
    premium: true,
    contrast: 0.55,
    levels: [0.03, 0.94],
    gamma: 1.08,
    saturation: 0.8,
    shadowCast: { hue: 35, chroma: 0.03 },
    highlightCast: { hue: 65, chroma: 0.06 },
    hueChanges: [{ hue: 250, chromaGain: 0.4 }],
  },
  { collection: 'monochrome', name: 'Carbon', premium: true, contrast: 1, levels: [0, 1], gamma: 1.15, saturation: 0 },
];
