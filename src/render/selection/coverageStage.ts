import type { SkShader } from '@shopify/react-native-skia';
import type { Selection } from '../../domain/editStack/selection';
import type { Frame } from '../frame';
import { fuseOperations, type GradeStage } from '../gradeStage';
import { createSourceStage } from '../operations/source/source';
import { getSignalSksl } from '../operations/source/sourceSignal';
import { getReductionMatrix } from '../passes/reducedFrame';
import { CHANNELS_SKSL } from '../sksl/color';
import { getCoverageCode } from './coverage';
import { COVERAGE_SKSL } from './coverageSksl';

/** Code that uses coverage expressions to update the display-encoded `color`. */
export type CoveragePart = Omit<GradeStage, 'encoding'>;

/** Declares `float3 sourceColor`. Range selections read the ungraded color, so that grading does not move them. */
export function createSourceColorStage(): GradeStage {
  'worklet';
  return { encoding: 'display', statement: 'float3 sourceColor = color;' };
}

/** Joins `parts` into one stage, in which an atlas that several of them sample is declared once. */
export function createCoverageStage(frame: Frame, parts: CoveragePart[]): GradeStage {
  'worklet';
  const { width, height } = frame.source.sourceSize;
  return {
    encoding: 'display',
    uniforms: {
      frameToSource: getReductionMatrix(frame, { size: { width: 1, height: 1 } }),
      sourceAspect: [width / height, 1],
      ...Object.fromEntries(parts.flatMap((part) => Object.entries(part.uniforms ?? {}))),
    },
    children: Object.fromEntries(parts.flatMap((part) => Object.entries(part.children ?? {}))),
    definitions: [
      CHANNELS_SKSL,
      getSignalSksl(frame.source),
      COVERAGE_SKSL,
      ...parts.flatMap((part) => part.definitions ?? []),
    ],
    statement: [
      'float2 sourcePoint = (frameToSource * float3(position, 1.0)).xy;',
      'float3 sourceSignal = encodeSignal(sourceImage.eval(position).rgb);',
      ...parts.map((part) => `{\n${part.statement}\n}`),
    ].join('\n'),
  };
}

/**
 * Returns an opaque gray shader, in pixels of `frame` and valid for the current frame scope, whose value is the coverage
 * of `selection`. The selection must be one of `getSelections(frame.editStack)`, so that its files are loaded.
 */
export function createSelectionShader(frame: Frame, selection: Selection): SkShader {
  'worklet';
  const code = getCoverageCode(frame, selection, 'selection');
  const stage = createCoverageStage(frame, [{ ...code, statement: `color = float3(${code.expression});` }]);
  return fuseOperations(frame, [createSourceStage, createSourceColorStage, () => stage]);
}
