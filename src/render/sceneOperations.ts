import type { GradeOperation } from './gradeStage';
import { createExposureStage } from './operations/exposure/exposure';
import { createToneMappingStage } from './operations/toneMapping/toneMapping';
import { createWhiteBalanceStage } from './operations/whiteBalance/whiteBalance';

/** The operations that bring a decoded source, of any dynamic range, into the range of the display. */
export const SCENE_OPERATIONS: readonly GradeOperation[] = [
  createWhiteBalanceStage,
  createExposureStage,
  createToneMappingStage,
];
