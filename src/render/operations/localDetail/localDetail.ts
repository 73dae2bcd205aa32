import type { EditStack } from '../../../domain/editStack/editStack';
import { isOperationActive, type Frame } from '../../frame';
import { fuseOperations, type GradeStage } from '../../gradeStage';
import { getReducedFrame, getReductionMatrix } from '../../passes/reducedFrame';
import { SCENE_OPERATIONS } from '../../sceneOperations';
import { CHANNELS_SKSL } from '../../sksl/color';
import { createSourceStage } from '../source/source';
import { COEFFICIENTS_SKSL, renderGuidedCoefficients } from './guidedFilter';

const PASS_MAX_EDGE = 160;

const LOCAL_DETAIL_SKSL = `
float2 fetchCoefficients(float2 texel) {
  return unpackCoefficients(localCoefficients.eval(texel + 0.5).rgb);
}

// The sampler cannot filter packed values, so this interpolates them itself.
float getLocalDetail(float luma, float2 position) {
  float2 coordinates = (localReduction * float3(position, 1.0)).xy - 0.5;
  float2 cell = floor(coordinates);
  float2 fraction = coordinates - cell;
  float2 top = mix(fetchCoefficients(cell), fetchCoefficients(cell + float2(1.0, 0.0)), fraction.x);
  float2 bottom = mix(fetchCoefficients(cell + float2(0.0, 1.0)), fetchCoefficients(cell + 1.0), fraction.x);
  float2 coefficients = mix(top, bottom, fraction.y);
  return coefficients.y * (luma - coefficients.x);
}`;

export function usesLocalDetail(editStack: EditStack): boolean {
  'worklet';
  return [editStack, ...editStack.masks].some(({ adjustments: { highlights, shadows, clarity, dehaze } }) =>
    [highlights, shadows, clarity, dehaze].some((amount) => amount !== 0),
  );
}

/**
 * Declares `float localDetail` for later stages: how far the pixel's luma lies above that of its surroundings. Strong
 * edges are excluded, so amplifying it makes no halo.
 */
export function createLocalDetailStage(frame: Frame): GradeStage | null {
  'worklet';
  const isPinned = isOperationActive(frame, 'localTone', []) || isOperationActive(frame, 'dehaze', []);
  if (!isPinned && !usesLocalDetail(frame.editStack)) return null;
  const reducedFrame = getReducedFrame(frame, PASS_MAX_EDGE);
  const reducedImage = fuseOperations(reducedFrame, [createSourceStage, ...SCENE_OPERATIONS]);
  return {
    encoding: 'display',
    uniforms: { localReduction: getReductionMatrix(frame, reducedFrame) },
    children: { localCoefficients: renderGuidedCoefficients(reducedImage, reducedFrame.size) },
    definitions: [CHANNELS_SKSL, COEFFICIENTS_SKSL, LOCAL_DETAIL_SKSL],
    statement: 'float localDetail = getLocalDetail(getLuma(saturate(color)), position);',
    isSpatial: true,
  };
}
