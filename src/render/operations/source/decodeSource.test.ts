import { evaluateStage } from '../../../../test/support/evaluateStage';
import { parseEditStack } from '../../../domain/editStack/editStack';
import { NO_RENDER_RESOURCES } from '../../frame';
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
