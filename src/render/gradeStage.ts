import type { Frame } from './frame';
import type { ShaderCode } from './shader';

/** Rec.709 primaries, either in linear light or encoded with the sRGB curve. Neither is clamped. */
export type StageEncoding = 'linear' | 'display';

/** One operation's part of the fused grade shader. */
export interface GradeStage extends ShaderCode {
  /** The encoding in which `statement` receives and leaves `color`. */
  encoding: StageEncoding;
  /** SkSL that updates `float3 color`. It may read `float2 position`, in pixels of the frame. */
  statement: string;
}

/** A worklet that returns an operation's stage, or null if the operation does not affect `frame`. */
export type GradeOperation = (frame: Frame) => GradeStage | null;
