import { CAMERA_ENCODINGS, type CameraEncodingId } from '../../../domain/color/cameraEncodings';
import { invertMatrix, mapVector, transposeMatrix } from '../../../domain/color/matrix';
import { isOperationActive, type Frame, type LookTextures, type LutTexture } from '../../frame';
import type { GradeStage } from '../../gradeStage';
import { createImageShader } from '../../image';
import type { ShaderCode } from '../../shader';
import { CAMERA_CURVE_SKSL } from '../../sksl/cameraCurves';
import { CHANNELS_SKSL } from '../../sksl/color';
import { SCENE_RENDERING_SKSL } from '../toneMapping/sceneRendering';
import { getCubeSksl, getShaperSksl } from './lutSksl';

/** An SkSL expression of type `float3` with the code that it depends on. */
interface ColorExpression extends Required<ShaderCode> {
  expression: string;
}

/** Returns the image as the LUT expects it. Undoing the scene rendering keeps the effect of the earlier operations. */
function getLutInput(name: string, inputEncoding: CameraEncodingId | undefined): ColorExpression {
  'worklet';
  if (!inputEncoding) return { uniforms: {}, children: {}, definitions: [CHANNELS_SKSL], expression: 'color' };
  const { curve, toRec709 } = CAMERA_ENCODINGS[inputEncoding];
  return {
    uniforms: { [`${name}FromRec709`]: transposeMatrix(invertMatrix(toRec709)).flat() },
    children: {},
    definitions: [CHANNELS_SKSL, SCENE_RENDERING_SKSL, CAMERA_CURVE_SKSL[curve]],
    expression: `${curve}Encode(${name}FromRec709 * recoverScene(decodeSrgb(color)))`,
  };
}

/** Returns `input` mapped through `table`, or `input` itself if the LUT has no such table. */
function appendLookup(
  input: ColorExpression,
  table: LutTexture | null,
  name: string,
  getSksl: (name: string) => string,
): ColorExpression {
  'worklet';
  if (!table) return input;
  return {
    uniforms: {
      ...input.uniforms,
      [`${name}Size`]: table.size,
      [`${name}DomainMin`]: table.domainMin,
      [`${name}DomainScale`]: mapVector(table.domainMax, (max, channel) => 1 / (max - table.domainMin[channel])),
    },
    children: { ...input.children, [`${name}Atlas`]: createImageShader(table.atlas, 'nearest') },
    definitions: [...input.definitions, getSksl(name)],
    expression: `${name}Lookup(saturate((${input.expression} - ${name}DomainMin) * ${name}DomainScale) * (${name}Size - 1.0))`,
  };
}

/** `name` prefixes the stage's uniforms, so that a shader can hold two looks. */
function createLutStage(name: string, look: LookTextures, strength: number): GradeStage {
  'worklet';
  const shaped = appendLookup(getLutInput(name, look.inputEncoding), look.shaper, `${name}Shaper`, getShaperSksl);
  const { expression, ...code } = appendLookup(shaped, look.cube, `${name}Cube`, getCubeSksl);
  return {
    ...code,
    uniforms: { ...code.uniforms, [`${name}Strength`]: strength / 100 },
    encoding: 'display',
    statement: `color = mix(saturate(color), saturate(${expression}), ${name}Strength);`,
  };
}

export function createLookStage(frame: Frame): GradeStage | null {
  'worklet';
  const { look } = frame.resources;
  const { lookId, lookStrength } = frame.editStack;
  if (lookId === null || !look || !isOperationActive(frame, 'look', [lookStrength])) return null;
  return createLutStage('look', look, lookStrength);
}

export function createSharedLookStage({ resources: { sharedLook } }: Frame): GradeStage | null {
  'worklet';
  return sharedLook ? createLutStage('sharedLook', sharedLook, sharedLook.strength) : null;
}
