import type { SkShader } from '@shopify/react-native-skia';
import { getFxParams, isFxActive, type Fx, type FxType } from '../domain/editStack/fx';
import { expandRect, getLongEdge, type Rect, type Size } from '../domain/geometry';
import type { Frame } from './frame';
import type { FxOperation } from './fxOperation';
import { applyFisheye, getFisheyeInputRect } from './operations/fisheye/fisheye';
import { applyGate, MAX_GATE_WEAVE } from './operations/gate/gate';
import { applyGlow } from './operations/glow/glow';
import { applyGrain } from './operations/grain/grain';
import { applyLeak } from './operations/leak/leak';
import { applyPrism, MAX_PRISM_OFFSET } from './operations/prism/prism';
import { applyDateStamp } from './operations/vhs/dateStamp';
import { applyVhs, MAX_VHS_OFFSET } from './operations/vhs/vhs';
import { applyZoom } from './operations/zoom/zoom';

/** These move the whole image, so a subject's matte needs them too. */
const WARP_OPERATIONS: readonly FxOperation[] = [applyZoom, applyFisheye];

/** In the order in which they apply. The glows come first, so that they move with the image. */
const FX_OPERATIONS: readonly FxOperation[] = [
  applyGlow,
  ...WARP_OPERATIONS,
  applyPrism,
  applyVhs,
  applyDateStamp,
  applyLeak,
  applyGate,
  applyGrain,
];

/** How far from a pixel each effect samples, as a fraction of the long edge. */
const MAX_SAMPLE_OFFSETS: Partial<Record<FxType, number>> = {
  prism: MAX_PRISM_OFFSET,
  vhs: MAX_VHS_OFFSET,
  gate: MAX_GATE_WEAVE,
};

/** Nests the active effects around `gradedImage`. They compile into one program, unless VHS follows Prism. */
export function applyFx(gradedImage: SkShader, frame: Frame): SkShader {
  'worklet';
  return FX_OPERATIONS.reduce((image, applyOperation) => applyOperation(image, frame), gradedImage);
}

/** Moves `matte` as `applyFx` moves the image. */
export function applyWarpFx(matte: SkShader, frame: Frame): SkShader {
  'worklet';
  const fx = frame.editStack.fx.map((effect) =>
    effect.type === 'fisheye' ? { ...effect, params: { ...effect.params, vignette: 0 } } : effect,
  );
  const unshadedFrame = { ...frame, editStack: { ...frame.editStack, fx } };
  return WARP_OPERATIONS.reduce((image, applyOperation) => applyOperation(image, unshadedFrame), matte);
}

/** Returns the part of the graded still frame that `effects` sample in order to draw `outputRect`. Both are in pixels. */
export function getFxInputRect(effects: readonly Fx[], frameSize: Size, outputRect: Rect): Rect {
  const offset = effects.filter(isFxActive).reduce((sum, { type }) => sum + (MAX_SAMPLE_OFFSETS[type] ?? 0), 0);
  const rect = offset > 0 ? expandRect(outputRect, offset * getLongEdge(frameSize)) : outputRect;
  const fisheyeAmount = getFxParams(effects, 'fisheye').amount;
  return fisheyeAmount > 0 ? getFisheyeInputRect(fisheyeAmount, frameSize, rect) : rect;
}

/** Returns whether one of `effects` spreads light from a reduced image of the whole source. */
export function usesGlow(effects: readonly Fx[]): boolean {
  return effects.filter(isFxActive).some(({ type }) => type === 'halation' || type === 'bloom');
}
