import type { SkShader } from '@shopify/react-native-skia';
import type { Frame } from './frame';
import { fuseOperations, type GradeOperation } from './gradeStage';
import { createCurvesStage } from './operations/curves/curves';
import { createDehazeStage } from './operations/dehaze/dehaze';
import { createDetailStage } from './operations/detail/detail';
import { createFadeStage } from './operations/fade/fade';
import { createHslStage } from './operations/hsl/hsl';
import { createLocalDetailStage } from './operations/localDetail/localDetail';
import { createLocalToneStage } from './operations/localTone/localTone';
import { createMaskInputStage, createMasksStage } from './operations/masks/masks';
import { createLookStage, createSharedLookStage } from './operations/look/look';
import { createSaturationStage } from './operations/saturation/saturation';
import { createSourceStage } from './operations/source/source';
import { createSplitToneStage } from './operations/splitTone/splitTone';
import { createToneStage } from './operations/tone/tone';
import { createVignetteStage } from './operations/vignette/vignette';
import { SCENE_OPERATIONS } from './sceneOperations';

/** The operations of the grade, in the order in which they apply. */
export const GRADE_OPERATIONS: readonly GradeOperation[] = [
  createSourceStage,
  createDetailStage,
  createMaskInputStage,
  ...SCENE_OPERATIONS,
  createLocalDetailStage,
  createDehazeStage,
  createLocalToneStage,
  createToneStage,
  createSaturationStage,
  createVignetteStage,
  createFadeStage,
  createCurvesStage,
  createHslStage,
  createLookStage,
  createSplitToneStage,
  createMasksStage,
  createSharedLookStage,
];

export function createGradeShader(frame: Frame): SkShader {
  'worklet';
  return fuseOperations(frame, GRADE_OPERATIONS);
}
