import { transposeMatrix } from '../../../domain/color/matrix';
import { getWhiteBalanceMatrix } from '../../../domain/color/whiteBalance';
import type { Mask } from '../../../domain/editStack/mask';
import { isOperationActive, type Frame, type OperationName } from '../../frame';
import type { GradeStage } from '../../gradeStage';
import { getCoverageCode } from '../../selection/coverage';
import { createCoverageStage, createSourceColorStage, type CoveragePart } from '../../selection/coverageStage';
import { GAMUT_SKSL } from '../../sksl/color';
import { DEHAZE_SKSL } from '../dehaze/dehaze';
import { LOCAL_TONE_SKSL } from '../localTone/localTone';
import { SATURATION_SKSL } from '../saturation/saturation';
import { TONE_SKSL } from '../tone/tone';
import { getHighlightPart } from './highlight';

/** Applies the functions of the global adjustments, in their order, with each amount scaled by the mask's coverage. */
function getMaskPart(frame: Frame, mask: Mask, name: string): CoveragePart {
  'worklet';
  const { temp, tint, exposure, dehaze, shadows, highlights, clarity } = mask.adjustments;
  const { contrast, blacks, whites, saturation, vibrance } = mask.adjustments;
  const { expression, children, ...code } = getCoverageCode(frame, mask, name);
  const uniforms = { ...code.uniforms };
  const statements: string[] = [];

  function addOperation(operation: OperationName, functionName: string, inputs: string, percentages: number[]): void {
    if (!isOperationActive(frame, operation, percentages)) return;
    const amounts = percentages.map((percentage, index) => {
      uniforms[`${name}_${operation}${index}`] = percentage / 100;
      return `coverage * ${name}_${operation}${index}`;
    });
    statements.push(`color = ${functionName}(${inputs}, ${amounts.join(', ')});`);
  }

  if (isOperationActive(frame, 'whiteBalance', [temp, tint]) || isOperationActive(frame, 'exposure', [exposure])) {
    uniforms[`${name}Balance`] = transposeMatrix(getWhiteBalanceMatrix(temp, tint)).flat();
    uniforms[`${name}Exposure`] = exposure;
    statements.push(
      `color = decodeSrgb(color) * exp2(coverage * ${name}Exposure);`,
      `color = encodeSrgb(mix(color, ${name}Balance * color, coverage));`,
    );
  }
  addOperation('dehaze', 'applyDehaze', 'color, localDetail', [dehaze]);
  addOperation('localTone', 'applyLocalTone', 'color, localDetail', [shadows, highlights, clarity]);
  addOperation('tone', 'applyTone', 'color', [contrast, blacks, whites]);
  addOperation('saturation', 'applySaturation', 'color', [saturation, vibrance]);
  return {
    uniforms,
    children,
    definitions: [GAMUT_SKSL, DEHAZE_SKSL, LOCAL_TONE_SKSL, TONE_SKSL, SATURATION_SKSL],
    statement: `float coverage = ${expression};\nif (coverage > 0.0) {\n${statements.join('\n')}\n}`,
  };
}

function usesSelections({ editStack, highlight }: Frame): boolean {
  'worklet';
  return editStack.masks.length > 0 || highlight !== undefined;
}

/** Keeps the decoded source for `createMasksStage`. */
export function createMaskInputStage(frame: Frame): GradeStage | null {
  'worklet';
  return usesSelections(frame) ? { ...createSourceColorStage(), isSpatial: true } : null;
}

export function createMasksStage(frame: Frame): GradeStage | null {
  'worklet';
  if (!usesSelections(frame)) return null;
  const parts = frame.editStack.masks.map((mask, index) => getMaskPart(frame, mask, `mask${index}`));
  if (frame.highlight) parts.push(getHighlightPart(frame, frame.highlight));
  return createCoverageStage(frame, parts);
}
