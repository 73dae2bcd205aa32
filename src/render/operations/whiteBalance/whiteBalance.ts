import { transposeMatrix } from '../../../domain/color/matrix';
import { getWhiteBalanceMatrix } from '../../../domain/color/whiteBalance';
import { isOperationActive, type Frame } from '../../frame';
import type { GradeStage } from '../../gradeStage';

export function createWhiteBalanceStage(frame: Frame): GradeStage | null {
  'worklet';
  const { temp, tint } = frame.editStack.adjustments;
  if (!isOperationActive(frame, 'whiteBalance', [temp, tint])) return null;
  return {
    encoding: 'linear',
    uniforms: { whiteBalanceMatrix: transposeMatrix(getWhiteBalanceMatrix(temp, tint)).flat() },
    statement: 'color = whiteBalanceMatrix * color;',
  };
}
