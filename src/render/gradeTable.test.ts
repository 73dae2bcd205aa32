import sharp from 'sharp';
import { createCubeText, invertColor } from '../../test/support/cubeText';
import { getMeanCiede2000 } from '../../test/support/images';
import { createColorFrame, createLookResources, GRAY_RAMP } from '../../test/support/renderColors';
import { HSL_BANDS } from '../domain/editStack/hsl';
import { createGradeShader, GRADE_OPERATIONS } from './gradeShader';
import { fuseOperations } from './gradeStage';
import { renderPixels } from './offscreen';
import { runInFrameScope } from './renderContext';
import { drawShader } from './shader';

const createCurves = (y) => ({
  rgb: [
    { x: 0, y: 0 },
    { x: 0.5, y },
    { x: 1, y: 1 },
  ],
});
const GRADE = { curves: createCurves(0.55), splitTone: { shadowSaturation: 30, highlightSaturation: 30 } };

const NOTICEABLE_DIFFERENCE = 2.3;

let colors;
beforeAll(async () => {
  const data = await sharp('test/fixtures/portrait_astronaut.jpg').resize(24, 24).raw().toBuffer();
  colors = [
    ...GRAY_RAMP,
    ...Array.from({ length: 24 * 24 }, (_value, index) => [...data.subarray(index * 3, index * 3 + 3)]),
  ];
});

/** Returns the largest CIEDE2000 of a pixel in the first row of a frame that is large enough for a table. */
function measureTableError(editStack, { source, ...frameFields } = {}) {
  const size = { width: colors.length, height: 1000 };
  const frame = createColorFrame(colors, { ...GRADE, ...editStack }, { size, ...frameFields });
  Object.assign(frame.source, source);
  const renderRow = (shader) =>
    new Uint8Array(renderPixels({ x: 0, y: 0, ...size, height: 1 }, (canvas) => drawShader(canvas, shader, size)));
  const rows = runInFrameScope(() =>
    [createGradeShader(frame), fuseOperations(frame, GRADE_OPERATIONS)].map(renderRow),
  );
  const getPixelImages = (index) => rows.map((row) => ({ data: row.subarray(index * 4), width: 1, height: 1 }));
  return Math.max(...colors.map((_color, index) => getMeanCiede2000(...getPixelImages(index))));
}

test.each([
  ['HSL', { hsl: HSL_BANDS.map(() => ({ h: 20, s: 15, l: 10 })) }],
  ['the largest tabulated exposure', { adjustments: { exposure: 1.5, temp: 20, contrast: 20 } }],
  ['extreme exposure', { adjustments: { exposure: 4 } }],
  ['a vignette', { adjustments: { vignette: -80 } }],
  ['sharpening', { adjustments: { sharpening: 100 } }],
  ['lifted shadows', { adjustments: { shadows: 80 } }],
  ['a luminance mask', { masks: [{ kind: 'luminanceRange', adjustments: { exposure: -1 } }] }],
])('a tabulated grade with %s is indistinguishable from the direct one', (_name, editStack) => {
  expect(measureTableError(editStack)).toBeLessThan(NOTICEABLE_DIFFERENCE);
});

test('a tabulated video grade is indistinguishable from the direct one', () => {
  expect(measureTableError({ adjustments: { exposure: -0.5 } }, { source: { hasHighBitDepth: true } })).toBeLessThan(
    NOTICEABLE_DIFFERENCE,
  );
});

test('the table follows a change of the curves', () => {
  measureTableError({});
  expect(measureTableError({ curves: createCurves(0.3) })).toBeLessThan(NOTICEABLE_DIFFERENCE);
});

test('the table follows a look that loads after its id is set', async () => {
  measureTableError({ lookId: 'test' }, { resources: await createLookResources(createCubeText(2)) });
  const resources = await createLookResources(createCubeText(2, invertColor));
  expect(measureTableError({ lookId: 'test' }, { resources })).toBeLessThan(NOTICEABLE_DIFFERENCE);
});
