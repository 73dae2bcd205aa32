import type { SkShader } from '@shopify/react-native-skia';
import type { Frame } from './frame';
import { createStages, fuseStages, UNCHANGED_STAGE, type GradeOperation } from './gradeStage';
import { GRADE_TABLE_SIZE, tabulateStages, type TableDomain } from './gradeTable';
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
import { getDecodeStage } from './operations/source/decodeSource';
import { createSourceStage } from './operations/source/source';
import { createSplitToneStage } from './operations/splitTone/splitTone';
import { createToneStage } from './operations/tone/tone';
import { createVignetteStage } from './operations/vignette/vignette';
import { SCENE_OPERATIONS } from './sceneOperations';

const BASE_OPERATIONS: readonly GradeOperation[] = [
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
];
/** These depend on the display color alone. */
const COLOR_OPERATIONS = [createCurvesStage, createHslStage, createLookStage, createSplitToneStage];
const FINAL_OPERATIONS = [createMasksStage, createSharedLookStage];

/** The operations of the grade, in the order in which they apply. */
export const GRADE_OPERATIONS = [...BASE_OPERATIONS, ...COLOR_OPERATIONS, ...FINAL_OPERATIONS];

/** A table saves time if it has far fewer points than the frame has pixels, and replaces more than one lookup's work. */
const MIN_TABULATED_PIXEL_COUNT = 2 * GRADE_TABLE_SIZE ** 3;
const MIN_TABULATED_STAGE_COUNT = 2;
/** A larger gain would spread the darkest points of a table of the source too far apart. */
const MAX_TABULATED_EXPOSURE_EV = 1.5;
const UNIT_DOMAIN: TableDomain = [0, GRADE_TABLE_SIZE - 1];
/** Limited-range video has codes down to 7% below black and up to 9% above white. */
const VIDEO_DOMAIN: TableDomain = [4, GRADE_TABLE_SIZE - 6];

export function createGradeShader(frame: Frame): SkShader {
  'worklet';
  const { size, source, editStack } = frame;
  const baseStages = createStages(frame, BASE_OPERATIONS);
  const colorStages = createStages(frame, COLOR_OPERATIONS);
  const finalStages = createStages(frame, FINAL_OPERATIONS);
  if (size.width * size.height < MIN_TABULATED_PIXEL_COUNT || colorStages.length < MIN_TABULATED_STAGE_COUNT)
    return fuseStages([...baseStages, ...colorStages, ...finalStages]);

  const canTabulateBase =
    source.encoding !== 'linear' &&
    editStack.adjustments.exposure <= MAX_TABULATED_EXPOSURE_EV &&
    // Crossing that limit during a drag would compile a shader.
    !frame.pinnedOperations?.includes('exposure') &&
    !baseStages.some((stage) => stage.isSpatial);
  if (!canTabulateBase)
    return fuseStages([
      ...baseStages,
      tabulateStages(frame, [UNCHANGED_STAGE, ...colorStages], UNIT_DOMAIN),
      ...finalStages,
    ]);

  const tabulatedStages = [getDecodeStage(frame), ...baseStages.slice(1), ...colorStages];
  const table = tabulateStages(frame, tabulatedStages, source.hasHighBitDepth ? VIDEO_DOMAIN : UNIT_DOMAIN);
  return fuseStages([createSourceStage(frame, UNCHANGED_STAGE), table, ...finalStages]);
}
