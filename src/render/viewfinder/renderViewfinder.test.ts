import { createCubeText, invertColor } from '../../../test/support/cubeText';
import { getMaxDifference } from '../../../test/support/images';
import {
  COLOR_CHART,
  createColorFrame,
  createLookResources,
  createStepEdge,
  renderColors,
} from '../../../test/support/renderColors';
import { createCameraFrame, createViewfinderState, readViewfinder } from '../../../test/support/viewfinder';
import { createCaptureStack, DEFAULT_CAMERA_SETTINGS } from '../../domain/camera/cameraSettings';

const PEAKING_COLOR = [51, 255, 51];
const toGrays = (codes) => codes.map((code) => [code, code, code]);

function readWithAid(codes, aid, stateFields = {}) {
  return readViewfinder(createCameraFrame(toGrays(codes)), createViewfinderState({ aids: [aid] }, stateFields));
}

test('a viewfinder frame equals the Editor’s render of the same pixels', async () => {
  const editStack = { lookId: 'look', lookStrength: 70, fx: [{ type: 'grain' }] };
  const resources = await createLookResources(createCubeText(5, invertColor));
  const colors = readViewfinder(createCameraFrame(COLOR_CHART), { ...createViewfinderState({}, editStack), resources });
  expect(
    getMaxDifference(colors.flat(), renderColors(COLOR_CHART, editStack, { resources }).flat()),
  ).toBeLessThanOrEqual(1);
});

test('log is previewed through Log→709', () => {
  const editStack = createCaptureStack(DEFAULT_CAMERA_SETTINGS.grade, 'apple_log');
  const colors = readViewfinder(createCameraFrame(COLOR_CHART), {
    ...createViewfinderState({}, editStack),
    encoding: 'apple_log',
  });
  const source = { ...createColorFrame(COLOR_CHART, {}).source, encoding: 'apple_log' };
  expect(
    getMaxDifference(colors.flat(), renderColors(COLOR_CHART, { logTo709: true }, { source }).flat()),
  ).toBeLessThanOrEqual(1);
});

test.each([
  [90, false, [30, 10, 40, 20]],
  [270, false, [20, 40, 10, 30]],
  [90, true, [10, 30, 20, 40]],
])('a frame with rotation %i and mirroring %s is shown upright', (rotationDegrees, isMirrored, expectedCodes) => {
  const frame = { ...createCameraFrame(toGrays([10, 20, 30, 40]), 2), rotationDegrees, isMirrored };
  expect(readViewfinder(frame, createViewfinderState())).toEqual(toGrays(expectedCodes));
});

test.each([
  [241, 0],
  [243, 16],
])('zebras at 95%% darken, of 32 pixels with code %i, %i', (code, expectedCount) => {
  expect(readWithAid(Array(32).fill(code), 'zebras').filter(([red]) => red < code)).toHaveLength(expectedCount);
});

test('zebras ignore the grade, which is not recorded', () => {
  const colors = readWithAid(Array(32).fill(200), 'zebras', { adjustments: { exposure: 3 } });
  expect(Math.min(...colors.flat())).toBeGreaterThan(243);
});

test('peaking marks both sides of a sharp edge and nothing else', () => {
  const expectedColors = toGrays(createStepEdge(60, 200)).fill(PEAKING_COLOR, 31, 33);
  expect(readWithAid(createStepEdge(60, 200), 'peaking')).toEqual(expectedColors);
});

test('peaking ignores the same edge out of focus', () => {
  const codes = Array.from({ length: 64 }, (_value, x) => Math.round(130 + 70 * Math.tanh((x - 32) / 3)));
  expect(readWithAid(codes, 'peaking')).toEqual(toGrays(codes));
});

test('false color shows middle gray as green and clipping as red', () => {
  expect(readWithAid([118, 200, 255], 'falseColor')).toEqual([
    [0, 204, 0],
    [200, 200, 200],
    [255, 0, 0],
  ]);
});

test.each([64, 192])('the histogram of a gray card peaks at its code %i', (code) => {
  const [width, plotX, plotWidth, plotY] = [256, 5, 64, 8];
  const frame = createCameraFrame(toGrays(Array(width * (plotY + 1)).fill(code)), width);
  const colors = readViewfinder(frame, createViewfinderState({ aids: ['histogram'] }));
  const levels = colors
    .slice(plotY * width + plotX)
    .slice(0, plotWidth)
    .map(([red]) => red);
  expect(((levels.indexOf(Math.max(...levels)) + 0.5) / plotWidth) * 255).toBeCloseTo(code, -1);
});

test('the 1:1 guide dims only what the square leaves out', () => {
  const frame = createCameraFrame(toGrays(Array(16 * 4).fill(200)), 16);
  const row = readViewfinder(frame, createViewfinderState({ guides: ['1:1'] })).map(([red]) => red);
  expect([row[0], row[6], row[9], row[15]]).toEqual([120, 200, 200, 120]);
});
