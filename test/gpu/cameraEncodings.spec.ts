import { expect, test } from '@playwright/test';
import { openEntryPage } from '../../dev/preview/openEntryPage';
import { CAMERA_ENCODINGS } from '../../src/domain/color/cameraEncodings';
import { parseEditStack } from '../../src/domain/editStack/editStack';
import { NO_RENDER_RESOURCES } from '../../src/render/frame';
import { getDecodeStage } from '../../src/render/operations/source/decodeSource';
import { SCENE_RENDERING_SKSL } from '../../src/render/operations/toneMapping/sceneRendering';
import { CAMERA_CURVE_SKSL } from '../../src/render/sksl/cameraCurves';
import { CHANNELS_SKSL, SRGB_SKSL } from '../../src/render/sksl/color';
import { encodings } from '../fixtures/color/reference_vectors.json';
import { getMeanCiede2000 } from '../support/images';

let page;

test.beforeAll(async ({ browser }, testInfo) => {
  page = await openEntryPage(browser, testInfo.project.use.baseURL, 'test/gpu/stage.page', 'evaluateColors');
});

test.afterAll(() => page.close());

/** Returns the largest relative error of `stage` over pairs of an input color and an expected color. */
async function getMaxError(stage, colorPairs) {
  const outputs = await page.evaluate(
    (args) => globalThis.evaluateColors(...args),
    [stage, colorPairs.map(([input]) => input)],
  );
  const expectedValues = colorPairs.flatMap(([, expected]) => expected);
  return Math.max(
    ...outputs
      .flat()
      .map(
        (actual, index) => Math.abs(actual - expectedValues[index]) / Math.max(Math.abs(expectedValues[index]), 0.01),
      ),
  );
}

function createDecodeStage(encoding) {
  return getDecodeStage({
    source: { encoding },
    editStack: parseEditStack({ logTo709: true }),
    resources: NO_RENDER_RESOURCES,
  });
}

function toGray(value) {
  return [value, value, value];
}

for (const [encoding, vectors] of Object.entries(encodings)) {
  // The PQ vectors are display light, which the app takes to scene light with the inverse OOTF.
  const [ootfGamma, tolerance] = encoding === 'bt2100_pq' ? [1.2, 1e-2] : [1, 1e-3];
  const toSceneLight = ([red, green, blue]) => {
    const luminance = Math.max(0.212639 * red + 0.715169 * green + 0.072192 * blue, 1e-9);
    return [red, green, blue].map((value) => value * luminance ** (1 / ootfGamma - 1));
  };

  test(`${encoding} decodes a ramp and the color checker to the reference Rec.709 values`, async () => {
    const stage = createDecodeStage(encoding);
    const rampPairs = vectors.decode_samples.map((sample) => [
      toGray(sample.encoded),
      toSceneLight(toGray(sample.expected_linear)),
    ]);
    const patchPairs = vectors.color_checker.map((patch) => [
      patch.encoded_rgb,
      toSceneLight(patch.expected_linear_rec709),
    ]);
    expect(await getMaxError(stage, [...rampPairs, ...patchPairs])).toBeLessThan(tolerance);
  });

  test(`${encoding} encodes to the reference values`, async () => {
    const { curve } = CAMERA_ENCODINGS[encoding];
    const stage = { definitions: [CAMERA_CURVE_SKSL[curve]], statement: `color = ${curve}Encode(color);` };
    const pairs = vectors.encode_samples.map((sample) => [
      toSceneLight(toGray(sample.linear)),
      toGray(sample.expected_encoded),
    ]);
    expect(await getMaxError(stage, pairs)).toBeLessThan(tolerance);
  });
}

test('a 10-bit color checker renders within mean CIEDE2000 1 in any two log encodings', async () => {
  const charts = [];
  for (const [encoding, vectors] of Object.entries(encodings).filter(([id]) => !id.startsWith('bt2100'))) {
    const decode = createDecodeStage(encoding);
    const stage = {
      ...decode,
      definitions: [...decode.definitions, SRGB_SKSL, CHANNELS_SKSL, SCENE_RENDERING_SKSL],
      statement: `${decode.statement} color = 255.0 * encodeSrgb(renderScene(color));`,
    };
    const colors = vectors.color_checker.map((patch) =>
      patch.encoded_rgb.map((signal) => Math.round(signal * 1023) / 1023),
    );
    const outputs = await page.evaluate((args) => globalThis.evaluateColors(...args), [stage, colors]);
    charts.push({ data: outputs.flat(), width: outputs.length, height: 1 });
  }
  expect(Math.max(...charts.flatMap((first) => charts.map((second) => getMeanCiede2000(first, second))))).toBeLessThan(
    1,
  );
});
