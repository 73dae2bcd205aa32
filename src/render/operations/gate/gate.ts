import type { SkShader } from '@shopify/react-native-skia';
import type { FxParams } from '../../../domain/editStack/fx';
import { getLongEdge, type Size } from '../../../domain/geometry';
import { mix } from '../../../domain/math';
import { getSmoothNoise } from '../../../domain/random';
import type { Frame } from '../../frame';
import {
  createEffectShader,
  getActiveFxParams,
  getFrameIndex,
  getNoiseOffset,
  getTimeSeconds,
} from '../../fxOperation';
import { NOISE_SKSL } from '../../sksl/noise';
import { GATE_SKSL } from './gateSksl';

/** Lengths are fractions of the frame's long edge. */
export const MAX_GATE_WEAVE = 0.005;
const MAX_BORDER = 0.045;
const PERFORATION_MARGIN = 0.05;
const MAX_FLICKER = 0.09;
const WEAVE_FREQUENCY_HZ = 7;
const SCRATCH_DURATION_SECONDS = 0.6;
/** Up to this `amount` the whole effect fades in. Beyond it only the border grows. */
const OPAQUE_AMOUNT = 25;

interface GateFormat {
  /** Width over height. Without one the aperture follows the frame. */
  aspectRatio?: number;
  cornerRadius: number;
  roughness: number;
  hasPerforation?: boolean;
}

const FORMATS: Record<FxParams['gate']['format'], GateFormat> = {
  '8mm': { cornerRadius: 0.055, roughness: 0.002, hasPerforation: true },
  '16mm': { cornerRadius: 0.035, roughness: 0.0014 },
  '35mm': { cornerRadius: 0.009, roughness: 0.0011 },
  square: { aspectRatio: 1, cornerRadius: 0.006, roughness: 0.0009 },
  wide: { aspectRatio: 2.39, cornerRadius: 0.012, roughness: 0.0007 },
};

function getApertureHalfSize(size: Size, { aspectRatio, hasPerforation }: GateFormat, border: number): number[] {
  'worklet';
  const width = size.width / getLongEdge(size) / 2 - border - (hasPerforation ? PERFORATION_MARGIN : 0);
  const height = size.height / getLongEdge(size) / 2 - border;
  if (!aspectRatio) return [width, height];
  return [Math.min(width, height * aspectRatio), Math.min(height, width / aspectRatio)];
}

export function applyGate(image: SkShader, frame: Frame): SkShader {
  'worklet';
  const params = getActiveFxParams(frame, 'gate');
  if (!params) return image;
  const { seed } = params;
  const format = FORMATS[params.format];
  const seconds = getTimeSeconds(frame);
  const opacity = Math.min(1, params.amount / OPAQUE_AMOUNT);
  const motion = frame.time ? opacity : 0;
  const weave = (motion * MAX_GATE_WEAVE * params.weave) / 100;
  const flicker = (motion * MAX_FLICKER * params.flicker) / 100;
  return createEffectShader(image, frame, {
    uniforms: {
      opacity,
      apertureHalfSize: getApertureHalfSize(frame.size, format, (MAX_BORDER * params.amount) / 100),
      cornerRadius: format.cornerRadius,
      roughness: format.roughness,
      perforationOpacity: format.hasPerforation ? 1 : 0,
      edgeWidth: mix(0.001, 0.012, params.softness / 100),
      dust: params.dust / 100,
      scratches: params.scratches / 100,
      weaveOffset: [0, 1].map((axis) => weave * getSmoothNoise(seed, axis, seconds * WEAVE_FREQUENCY_HZ)),
      flickerGain: 1 + flicker * getSmoothNoise(seed, 2, getFrameIndex(frame)),
      edgeOffset: getNoiseOffset(seed, 0),
      dustOffset: getNoiseOffset(seed, getFrameIndex(frame)),
      scratchOffset: getNoiseOffset(seed, Math.floor(seconds / SCRATCH_DURATION_SECONDS)),
    },
    definitions: [NOISE_SKSL, GATE_SKSL],
  });
}
