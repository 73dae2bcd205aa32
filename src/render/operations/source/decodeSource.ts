import { CAMERA_ENCODINGS } from '../../../domain/color/cameraEncodings';
import { transposeMatrix } from '../../../domain/color/matrix';
import type { Frame } from '../../frame';
import type { GradeStage } from '../../gradeStage';
import { CAMERA_CURVE_SKSL } from '../../sksl/cameraCurves';
import { getSourceEncoding } from './sourceEncoding';

/** Each statement reads, in its own range, code values that the decoder read in the other one (ITU-R BT.2100, table 9). */
const RANGE_STATEMENTS = {
  full: 'color = (color * 876.0 + 64.0) / 1023.0;',
  limited: 'color = (color * 1023.0 - 64.0) / 876.0;',
};

function getRangeStatement({ source, editStack }: Frame, expectsStoredCodes: boolean): string {
  'worklet';
  const decodedRange = source.signalRange ?? 'full';
  const range = editStack.sourceOverride.range ?? (expectsStoredCodes ? 'full' : decodedRange);
  return range === decodedRange ? '' : RANGE_STATEMENTS[range];
}

/** Returns the code that takes a sample of the source to Rec.709, unclamped. */
export function getDecodeStage(frame: Frame): GradeStage {
  'worklet';
  const sourceEncoding = getSourceEncoding(frame);
  if (sourceEncoding === 'linear') return { encoding: 'linear', statement: '' };
  if (sourceEncoding === 'srgb') return { encoding: 'display', statement: getRangeStatement(frame, false) };
  const { curve, rangeConvention, toRec709 } = CAMERA_ENCODINGS[sourceEncoding];
  return {
    encoding: 'linear',
    uniforms: { sourceToRec709: transposeMatrix(toRec709).flat() },
    definitions: [CAMERA_CURVE_SKSL[curve]],
    statement: `${getRangeStatement(frame, rangeConvention === 'storedCode')} color = sourceToRec709 * ${curve}Decode(color);`,
  };
}
