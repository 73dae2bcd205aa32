import type { SkShader } from '@shopify/react-native-skia';
import type { Frame } from './frame';
import { createShader, type ShaderCode } from './shader';
import { SRGB_SKSL } from './sksl/color';

/** Rec.709 primaries, either in linear light or encoded with the sRGB curve. Neither is clamped. */
export type StageEncoding = 'linear' | 'display';

/** One operation's part of the fused grade shader. */
export interface GradeStage extends ShaderCode {
  /** The encoding in which `statement` receives and leaves `color`. */
  encoding: StageEncoding;
  /** SkSL that updates `float3 color`. It may read `float2 position`, in pixels of the frame. */
  statement: string;
  /** Set if the stage reads `position`, or shares a variable with a later one, so that no table can replace it. */
  isSpatial?: boolean;
}

export const UNCHANGED_STAGE: GradeStage = { encoding: 'display', statement: '' };

/** A worklet that returns an operation's stage, or null if the operation does not affect `frame`. */
export type GradeOperation = (frame: Frame) => GradeStage | null;

export function getConversionStatement(from: StageEncoding, to: StageEncoding): string {
  'worklet';
  if (from === to) return '';
  return to === 'linear' ? 'color = decodeSrgb(color);' : 'color = encodeSrgb(color);';
}

export function createStages(frame: Frame, operations: readonly GradeOperation[]): GradeStage[] {
  'worklet';
  return operations.map((createStage) => createStage(frame)).filter((stage) => stage !== null);
}

/** Fuses `stages` into one display-encoded shader, because a surface between them would have 8 bits. */
export function fuseStages(stages: GradeStage[]): SkShader {
  'worklet';
  const statements = ['float3 color;'];
  let { encoding } = stages[0];
  for (const stage of stages) {
    statements.push(getConversionStatement(encoding, stage.encoding), stage.statement);
    encoding = stage.encoding;
  }
  statements.push(getConversionStatement(encoding, 'display'), 'return half4(saturate(color), 1.0);');
  return createShader([{ definitions: [SRGB_SKSL] }, ...stages], statements.join('\n'));
}

export function fuseOperations(frame: Frame, operations: readonly GradeOperation[]): SkShader {
  'worklet';
  return fuseStages(createStages(frame, operations));
}
