import { dragCrop, findCropHandle } from '../../src/domain/editStack/cropEditing';
import { ensureCurvePoint, removeCurvePoint } from '../../src/domain/editStack/curveEditing';
import { NEUTRAL_EDIT_STACK } from '../../src/domain/editStack/editStack';
import { UNIT_RECT } from '../../src/domain/geometry';
import { getCanvasGeometry, getWholeSourceLayout } from '../../src/editing/canvas/canvasGeometry';
import { changeViewport, FITTED_VIEWPORT } from '../../src/editing/canvas/viewport';
import { drawCropFrame } from '../../src/editing/tools/crop/drawCropFrame';
import { drawCurveGraph } from '../../src/editing/tools/curves/drawCurveGraph';
import { findTrimTarget, moveTrimTarget } from '../../src/editing/video/trimDrag';
import { readSourceColors } from '../../src/render/analysis/sourceColors';
import { renderPixels } from '../../src/render/offscreen';
import { COLOR_CHART, createColorFrame } from '../support/renderColors';
import { runInWorkletRuntime } from './workletRuntime';

const { crop, curves } = NEUTRAL_EDIT_STACK;
const size = { width: 80, height: 60 };
const point = { x: 0.2, y: 0.1 };
const range = { inMs: 0, outMs: 2000 };
const frame = createColorFrame(COLOR_CHART, {});

test.each([
  ['findCropHandle', findCropHandle, [crop, point, size]],
  ['dragCrop', dragCrop, [size, crop, { handle: { x: -1, y: 1 }, translation: point, keepsRatio: false }]],
  ['ensureCurvePoint', ensureCurvePoint, [curves.rgb, 0.5, 0.1]],
  ['removeCurvePoint', removeCurvePoint, [curves.rgb, 0]],
  ['getWholeSourceLayout', getWholeSourceLayout, [crop, size, size]],
  ['getCanvasGeometry', getCanvasGeometry, [getWholeSourceLayout(crop, size, size), size, size]],
  ['changeViewport', changeViewport, [FITTED_VIEWPORT, { zoom: 2, focus: point, translation: point }, size, size]],
  ['findTrimTarget', findTrimTarget, [range, 10, 50]],
  ['moveTrimTarget', moveTrimTarget, [range, 'inMs', 500, { durationMs: 2000, frameRate: 30 }]],
  ['readSourceColors', readSourceColors, [frame, UNIT_RECT, 8]],
])('%s returns the same on a worklet runtime', (_name, worklet, args) => {
  expect(runInWorkletRuntime(worklet, ...args)).toEqual(worklet(...args));
});

test.each([
  ['drawCropFrame', drawCropFrame, { x: 10, y: 10, width: 40, height: 30 }],
  ['drawCurveGraph', drawCurveGraph, { frame, channel: 'rgb', activeIndex: 0, plotSize: size }],
])('%s draws the same on a worklet runtime', (_name, draw, content) => {
  const tile = { x: 0, y: 0, ...size };
  const actual = renderPixels(tile, (canvas) => runInWorkletRuntime(draw, canvas, content));
  expect(Buffer.from(actual)).toEqual(Buffer.from(renderPixels(tile, (canvas) => draw(canvas, content))));
});
