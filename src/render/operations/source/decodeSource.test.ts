import { encodings } from '../../../../test/fixtures/color/reference_vectors.json';
import { evaluateStage } from '../../../../test/support/evaluateStage';
import { CAMERA_ENCODINGS } from '../../../domain/color/cameraEncodings';
import { parseEditStack } from '../../../domain/editStack/editStack';
import { NO_RENDER_RESOURCES } from '../../frame';
import { CAMERA_CURVE_SKSL } from '../../sksl/cameraCurves';
import { getDecodeStage } from './decodeSource';

function createStage(encoding, signalRange = 'full', fields = {}) {
  return getDecodeStage({
    source: { encoding, signalRange },
    editStack: parseEditStack({ logTo709: true, ...fields }),
    resources: NO_RENDER_RESOURCES,
  });
}

function evaluateGray(stage, value) {
  return evaluateStage(stage, [value, value, value])[1];
}

function getRelativeError(actual, expected) {
  return Math.abs(actual - expected) / Math.max(Math.abs(expected), 0.01);
}

describe.each(Object.entries(encodings))('%s', (encoding, vectors) => {
  // The PQ vectors are display light, which the app takes to scene light with the inverse OOTF.
  const [ootfGamma, tolerance] = encoding === 'bt2100_pq' ? [1.2, 1e-2] : [1, 1e-3];

  function toSceneLight([red, green, blue]) {
    const luminance = Math.max(0.2126 * red + 0.7152 * green + 0.0722 * blue, 1e-9);
    return [red, green, blue].map((value) => value * luminance ** (1 / ootfGamma - 1));
  }

  test('the curve decodes to the reference values', () => {
    const errors = vectors.decode_samples.map((sample) =>
      getRelativeError(
        evaluateGray(createStage(encoding), sample.encoded),
        toSceneLight(Array(3).fill(sample.expected_linear))[1],
      ),
    );
    expect(Math.max(...errors)).toBeLessThan(tolerance);
  });

  test('the curve encodes to the reference values', () => {
    const { curve } = CAMERA_ENCODINGS[encoding];
    const stage = { definitions: [CAMERA_CURVE_SKSL[curve]], statement: `color = ${curve}Encode(color);` };
    const errors = vectors.encode_samples.map((sample) =>
      getRelativeError(evaluateStage(stage, toSceneLight(Array(3).fill(sample.linear)))[1], sample.expected_encoded),
    );
    expect(Math.max(...errors)).toBeLessThan(tolerance);
  });

  test('the color checker decodes to the reference Rec.709 values', () => {
    const errors = vectors.color_checker.flatMap((patch) =>
      evaluateStage(createStage(encoding), patch.encoded_rgb).map((value, channel) =>
        getRelativeError(value, toSceneLight(patch.expected_linear_rec709)[channel]),
      ),
    );
    expect(Math.max(...errors)).toBeLessThan(tolerance);
  });
});

test.each([
  [95, 0],
  [420, 0.18],
  [598, 0.9],
])('S-Log3 code %d is linear %d in either range', (code, expectedLinear) => {
  expect(evaluateGray(createStage('sony_s_log3_s_gamut3', 'full'), code / 1023)).toBeCloseTo(expectedLinear, 2);
  expect(evaluateGray(createStage('sony_s_log3_s_gamut3', 'limited'), (code - 64) / 876)).toBeCloseTo(
    expectedLinear,
    2,
  );
});

test('overriding the range as limited brings code 64 to black', () => {
  expect(evaluateGray(createStage('srgb', 'full', { sourceOverride: { range: 'limited' } }), 64 / 1023)).toBeCloseTo(
    0,
    4,
  );
});

test('log is left as it is until Log→709 is on', () => {
  expect(createStage('apple_log', 'full', { logTo709: false })).toEqual(createStage('srgb'));
});
