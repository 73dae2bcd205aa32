import { DEFAULT_FX_PARAMS, type FxParams, type FxType } from './fx';

/** Each preset lists only its differences from the defaults. */
const FX_PRESETS = {
  grain: {
    fine: { amount: 30, filmSize: 65, roughness: 25 },
    classic: {},
    pushed: { amount: 50, filmSize: 16, roughness: 60, chroma: 0 },
    homeMovie: { amount: 45, filmSize: 8, chroma: 45 },
  },
  halation: {
    subtle: { amount: 30, radius: 25, threshold: 50 },
    classic: {},
    night: { amount: 90, radius: 75, threshold: 0, warmth: 20 },
  },
  bloom: { subtle: { amount: 30, radius: 20 }, classic: {}, dream: { amount: 85, radius: 75, threshold: 0 } },
  gate: {
    scan: { amount: 35, format: '35mm', softness: 8, dust: 15, scratches: 0, weave: 0, flicker: 0 },
    classic: {},
    homeMovie: { format: '8mm', softness: 55, dust: 60, scratches: 50, weave: 70, flicker: 60 },
    cinema: { amount: 25, format: 'wide', softness: 15, dust: 10, scratches: 0, weave: 15, flicker: 10 },
  },
  leak: {
    classic: {},
    burn: { amount: 100, x: 100, y: 55, size: 40, hue: 24 },
    rose: { amount: 45, x: 92, y: 5, size: 65, hue: 345 },
    cool: { amount: 40, x: 5, y: 95, size: 55, hue: 205 },
  },
  fisheye: {
    subtle: { amount: 30, vignette: 0 },
    classic: { amount: 75, vignette: 55 },
    peephole: { amount: 100, vignette: 100 },
  },
  prism: {
    classic: {},
    echo: { amount: 75, angle: 0, distance: 95, dispersion: 10 },
    spectrum: { amount: 85, angle: 135, distance: 20, dispersion: 100 },
  },
  vhs: {
    subtle: { amount: 50, tracking: 0, scanLines: 30 },
    classic: {},
    worn: { amount: 100, bleed: 90, tracking: 85, scanLines: 60 },
  },
  zoom: {
    pushIn: {},
    pullOut: { startScale: 130, endScale: 100 },
    pan: { startScale: 125, startX: 10, endScale: 125, endX: 90 },
  },
} satisfies { [Type in FxType]: Record<string, Partial<FxParams[Type]>> };

type FxPresetName = { [Type in FxType]: keyof (typeof FX_PRESETS)[Type] }[FxType];

interface FxPreset {
  name: FxPresetName;
  params: Partial<FxParams[FxType]>;
}

/** The user's choices that a preset keeps. */
const PRESERVED_PARAMS = ['seed', 'date'];

export function getFxPresets(type: FxType): FxPreset[] {
  const defaults = Object.entries(DEFAULT_FX_PARAMS[type]).filter(([name]) => !PRESERVED_PARAMS.includes(name));
  return Object.entries<FxPreset['params']>(FX_PRESETS[type]).map(([name, params]) => ({
    name: name as FxPresetName,
    params: { ...Object.fromEntries(defaults), ...params },
  }));
}

/** Returns the preset that `params` equal, if any. */
export function findFxPreset(type: FxType, params: Record<string, unknown>): FxPreset | undefined {
  return getFxPresets(type).find((preset) =>
    Object.entries(preset.params).every(([name, value]) => params[name] === value),
  );
}
