import type { SkShader } from '@shopify/react-native-skia';
import type { Frame } from './frame';
import type { GradeOperation, StageEncoding } from './gradeStage';
import { createExposureStage } from './operations/exposure/exposure';
import { createLookStage } from './operations/look/look';
import { createSaturationStage } from './operations/saturation/saturation';
import { createSourceStage } from './operations/source/source';
import { createToneStage } from './operations/tone/tone';
import { createToneMappingStage } from './operations/toneMapping/toneMapping';
import { createWhiteBalanceStage } from './operations/whiteBalance/whiteBalance';
import { createShader } from './shader';
import { SRGB_SKSL } from './sksl/color';

/** The operations of the grade, in the order in which they apply. */
const GRADE_OPERATIONS: readonly GradeOperation[] = [
  createSourceStage,
  createWhiteBalanceStage,
  createExposureStage,
  createToneMappingStage,
  createToneStage,
  createSaturationStage,
  createLookStage,
];

function getConversionStatement(from: StageEncoding, to: StageEncoding): string {
  'worklet';
  if (from === to) return '';
  return to === 'linear' ? 'color = decodeSrgb(color);' : 'color = encodeSrgb(color);';
}

/** Fuses the active operations into one shader, because an intermediate surface would quantize to 8 bits. */
export function createGradeShader(frame: Frame): SkShader {
  'worklet';
  const stages = GRADE_OPERATIONS.map((createStage) => createStage(frame)).filter((stage) => stage !== null);
  const statements = ['float3 color;'];
  let { encoding } = stages[0];
  for (const stage of stages) {
    statements.push(getConversionStatement(encoding, stage.encoding), stage.statement);
    encoding = stage.encoding;
  }
  statements.push(getConversionStatement(encoding, 'display'), 'return half4(saturate(color), 1.0);');
  return createShader([{ definitions: [SRGB_SKSL] }, ...stages], statements.join('\n'));
}
