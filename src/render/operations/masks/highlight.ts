import { Skia, type SkCanvas } from '@shopify/react-native-skia';
import { findSelection } from '../../../domain/editStack/stackSelections';
import { limitLongEdge } from '../../../domain/geometry';
import type { Frame, Highlight } from '../../frame';
import { renderDrawingPass } from '../../passes/pass';
import { EMPTY_COVERAGE, getCoverageCode } from '../../selection/coverage';
import type { CoveragePart } from '../../selection/coverageStage';
import { drawStroke, NEUTRAL_PAINT_COLOR } from '../../selection/drawStroke';

const STROKES_MAX_EDGE = 1024;

const HIGHLIGHT_SKSL = `
const float3 HIGHLIGHT_COLOR = float3(1.0, 0.15, 0.2);
const float HIGHLIGHT_OPACITY = 0.55;`;

/** Tints the selection that is being edited, together with the strokes that are not stored yet. */
export function getHighlightPart(frame: Frame, { selectionId, strokes }: Highlight): CoveragePart {
  'worklet';
  const selection = findSelection(frame.editStack, selectionId);
  const code = selection ? getCoverageCode(frame, selection, 'highlighted') : EMPTY_COVERAGE;
  // Without strokes the pass is one pixel, and stays in the shader so that starting a stroke compiles nothing.
  const size = limitLongEdge(frame.source.sourceSize, strokes.length > 0 ? STROKES_MAX_EDGE : 1);
  function drawStrokes(canvas: SkCanvas): void {
    canvas.drawColor(Skia.Color(NEUTRAL_PAINT_COLOR));
    for (const stroke of strokes) drawStroke(canvas, stroke, size);
  }
  return {
    uniforms: { ...code.uniforms, strokePassSize: [size.width, size.height] },
    children: { ...code.children, strokePass: renderDrawingPass(drawStrokes, size, 'linear') },
    definitions: [HIGHLIGHT_SKSL],
    statement: `float coverage = applyPaint(${code.expression}, strokePass.eval(sourcePoint * strokePassSize).r);
color = mix(saturate(color), HIGHLIGHT_COLOR, HIGHLIGHT_OPACITY * coverage);`,
  };
}
