import * as v from 'valibot';
import { createRangeField } from './fields';

export const FX_TYPES = ['grain', 'halation', 'bloom', 'gate', 'leak', 'fisheye', 'prism', 'vhs', 'zoom'] as const;
/** Film gauges in millimeters. */
export const FILM_SIZES = [8, 16, 35, 65] as const;
export const GATE_FORMATS = ['8mm', '16mm', '35mm', 'square', 'wide'] as const;
export const ZOOM_EASINGS = ['linear', 'easeIn', 'easeOut', 'easeInOut'] as const;
export const MAX_ZOOM_PERCENT = 300;

const seedField = v.optional(v.pipe(v.number(), v.integer()), 1);

function createPercentField(defaultValue: number) {
  return createRangeField(0, 100, defaultValue);
}

const grainSchema = v.strictObject({
  amount: createPercentField(40),
  filmSize: v.optional(v.picklist(FILM_SIZES), 35),
  roughness: createPercentField(40),
  chroma: createPercentField(20),
  seed: seedField,
});

const glowSchema = v.strictObject({
  amount: createPercentField(50),
  radius: createPercentField(50),
  threshold: createPercentField(25),
});

/** `warmth` runs from red to orange. */
const halationSchema = v.strictObject({ ...glowSchema.entries, warmth: createPercentField(40) });

const gateSchema = v.strictObject({
  amount: createPercentField(50),
  format: v.optional(v.picklist(GATE_FORMATS), '16mm'),
  softness: createPercentField(35),
  dust: createPercentField(30),
  scratches: createPercentField(20),
  weave: createPercentField(30),
  flicker: createPercentField(25),
  seed: seedField,
});

/** `x` and `y` are percentages of the cropped frame, and `hue` is in degrees. */
const leakSchema = v.strictObject({
  amount: createPercentField(60),
  x: createPercentField(4),
  y: createPercentField(40),
  size: createPercentField(50),
  hue: createRangeField(0, 360, 18),
  speed: createPercentField(40),
  seed: seedField,
});

const fisheyeSchema = v.strictObject({ amount: createPercentField(60), vignette: createPercentField(30) });

const prismSchema = v.strictObject({
  amount: createPercentField(60),
  angle: createRangeField(0, 180, 20),
  distance: createPercentField(50),
  dispersion: createPercentField(50),
});

/** `date` is the ISO date of the stamp, or null for none. */
const vhsSchema = v.strictObject({
  amount: createPercentField(70),
  bleed: createPercentField(60),
  tracking: createPercentField(35),
  scanLines: createPercentField(40),
  date: v.optional(v.nullable(v.pipe(v.string(), v.isoDate())), null),
  seed: seedField,
});

/** A framing is a scale about a fixed point of the cropped frame. All are percentages. */
const zoomSchema = v.strictObject({
  amount: createPercentField(100),
  startScale: createRangeField(100, MAX_ZOOM_PERCENT, 100),
  startX: createPercentField(50),
  startY: createPercentField(50),
  endScale: createRangeField(100, MAX_ZOOM_PERCENT, 130),
  endX: createPercentField(50),
  endY: createPercentField(50),
  easing: v.optional(v.picklist(ZOOM_EASINGS), 'easeInOut'),
});

export const fxSchema = v.variant('type', [
  v.strictObject({ type: v.literal('grain'), params: v.optional(grainSchema, {}) }),
  v.strictObject({ type: v.literal('halation'), params: v.optional(halationSchema, {}) }),
  v.strictObject({ type: v.literal('bloom'), params: v.optional(glowSchema, {}) }),
  v.strictObject({ type: v.literal('gate'), params: v.optional(gateSchema, {}) }),
  v.strictObject({ type: v.literal('leak'), params: v.optional(leakSchema, {}) }),
  v.strictObject({ type: v.literal('fisheye'), params: v.optional(fisheyeSchema, {}) }),
  v.strictObject({ type: v.literal('prism'), params: v.optional(prismSchema, {}) }),
  v.strictObject({ type: v.literal('vhs'), params: v.optional(vhsSchema, {}) }),
  v.strictObject({ type: v.literal('zoom'), params: v.optional(zoomSchema, {}) }),
]);

/** An effect whose `amount` is 0 is off, and keeps its other parameters. */
export type Fx = v.InferOutput<typeof fxSchema>;

export type FxType = Fx['type'];

export type FxParams = { [Effect in Fx as Effect['type']]: Effect['params'] };

export const DEFAULT_FX_PARAMS = Object.fromEntries(
  FX_TYPES.map((type) => [type, v.parse(fxSchema, { type }).params]),
) as FxParams;

export function isFxActive({ params }: Fx): boolean {
  return params.amount > 0;
}

/** Returns the parameters of the effect `type`. If `effects` lacks it, they are the defaults with an `amount` of 0. */
export function getFxParams<Type extends FxType>(effects: readonly Fx[], type: Type): FxParams[Type] {
  'worklet';
  const effect = effects.find((candidate) => candidate.type === type);
  return effect ? (effect.params as FxParams[Type]) : { ...DEFAULT_FX_PARAMS[type], amount: 0 };
}

/** Returns `effects` with `changes` applied to the effect `type`, which they switch on unless they set its `amount`. */
export function setFxParams<Type extends FxType>(
  effects: readonly Fx[],
  type: Type,
  changes: Partial<FxParams[Type]>,
): Fx[] {
  'worklet';
  const current = getFxParams(effects, type);
  const amount = current.amount > 0 ? current.amount : DEFAULT_FX_PARAMS[type].amount;
  const params: Fx['params'] = { ...current, amount, ...changes };
  return [...effects.filter((effect) => effect.type !== type), { type, params } as Fx];
}
