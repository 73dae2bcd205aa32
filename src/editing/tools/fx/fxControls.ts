import { MAX_ZOOM_PERCENT, type FxParams, type FxType } from '../../../domain/editStack/fx';
import { HUE_RANGE, type SliderRange } from '../../../ui/slider/sliderRange';

/** The sliders of each effect below its amount. */
export const FX_SLIDERS = {
  grain: ['roughness', 'chroma'],
  halation: ['radius', 'threshold', 'warmth'],
  bloom: ['radius', 'threshold'],
  gate: ['softness', 'dust', 'scratches', 'weave', 'flicker'],
  leak: ['size', 'hue', 'x', 'y', 'speed'],
  fisheye: ['vignette'],
  prism: ['angle', 'distance', 'dispersion'],
  vhs: ['bleed', 'tracking', 'scanLines'],
  zoom: ['startScale', 'endScale', 'startX', 'startY', 'endX', 'endY'],
} as const satisfies { [Type in FxType]: readonly (keyof FxParams[Type])[] };

export type FxSliderName = 'amount' | (typeof FX_SLIDERS)[FxType][number];

const ZOOM_RANGE: SliderRange = { min: 100, max: MAX_ZOOM_PERCENT, step: 1, neutral: 100 };

/** Every other slider is a percentage. */
export const FX_RANGES: Partial<Record<FxSliderName, SliderRange>> = {
  hue: HUE_RANGE,
  angle: { min: 0, max: 180, step: 1, neutral: 0 },
  startScale: ZOOM_RANGE,
  endScale: ZOOM_RANGE,
};

export function getSliderValue(params: Partial<Record<FxSliderName, number>>, name: FxSliderName): number {
  'worklet';
  const value = params[name];
  if (value === undefined) throw new Error(`The effect has no parameter "${name}"`);
  return value;
}
