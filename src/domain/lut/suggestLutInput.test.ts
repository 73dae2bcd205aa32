import { sampleLut } from './sampleLut';
import { suggestLutInput } from './suggestLutInput';

const identityLut = sampleLut(17, (color) => color);
const conversionLut = sampleLut(17, (color) => color.map((signal) => 1 / (1 + Math.exp(-9 * (signal - 0.45)))));

test.each([
  ['SLog3SGamut3.CineToLC-709.cube', 'sony_s_log3_s_gamut3_cine'],
  ['AppleLogToRec709-v1.0.cube', 'apple_log'],
  ['XT5_FLog2_to_ETERNA.cube', 'fujifilm_f_log2'],
  ['# Input: Panasonic V-Log', 'panasonic_v_log'],
  ['DJI D-Log M to Rec.709.cube', null],
  ['Summer vlog.cube', null],
])('the label %j suggests %s', async (label, expectedInput) => {
  expect(suggestLutInput(await identityLut, [label])).toBe(expectedInput);
});

test('an unnamed LUT with the response of a log conversion suggests log', async () => {
  expect(suggestLutInput(await conversionLut, ['look.cube'])).toBe('log');
});
