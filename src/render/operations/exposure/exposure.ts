import { isOperationActive, type Frame } from '../../frame';
import type { GradeStage } from '../../gradeStage';

export function createExposureStage(frame: Frame): GradeStage | null {
  'worklet';
  const { exposure } = frame.editStack.adjustments;
  if (!isOperationActive(frame, 'exposure', [exposure])) return null;
  return { encoding: 'linear', uniforms: { exposureGain: 2 ** exposure }, statement: 'color *= exposureGain;' };
}
