import { getPremiumItems } from '../tier';
import { parseEditStack } from './editStack';
import { DEFAULT_FX_PARAMS, FX_TYPES, getFxParams, setFxParams } from './fx';
import { findFxPreset, getFxPresets } from './fxPresets';

test('omitted parameters take their defaults', () => {
  const { fx } = parseEditStack({ fx: [{ type: 'grain', params: { amount: 50 } }] });
  expect(fx[0].params).toEqual({ ...DEFAULT_FX_PARAMS.grain, amount: 50 });
});

test('the error for an invalid parameter names it', () => {
  expect(() => parseEditStack({ fx: [{ type: 'grain', params: { filmSize: 70 } }] })).toThrow('filmSize');
});

test('changing a parameter switches the effect on', () => {
  expect(getFxParams(setFxParams([], 'grain', { chroma: 5 }), 'grain').amount).toBe(DEFAULT_FX_PARAMS.grain.amount);
});

test('a premium effect that is off does not need Pro', () => {
  expect(getPremiumItems([{ fx: setFxParams([], 'halation', { amount: 0 }) }])).toEqual([]);
});

test.each(FX_TYPES)('each preset of %s is recognized after it is stored', (type) => {
  const presets = getFxPresets(type);
  const storedParams = presets.map(({ params }) => parseEditStack({ fx: [{ type, params }] }).fx[0].params);
  expect(storedParams.map((params) => findFxPreset(type, params))).toEqual(presets);
});
