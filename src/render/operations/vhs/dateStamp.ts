import type { SkShader } from '@shopify/react-native-skia';
import { getFxParams } from '../../../domain/editStack/fx';
import type { Frame } from '../../frame';
import { createEffectShader } from '../../fxOperation';
import { createImageShader, createRasterImage } from '../../image';
import { disposeAfterFrame } from '../../renderContext';

/** A 5×7 dot matrix for each digit, row by row. */
const DIGIT_GLYPHS: Partial<Record<string, string>> = {
  0: '.###. #...# #..## #.#.# ##..# #...# .###.',
  1: '..#.. .##.. ..#.. ..#.. ..#.. ..#.. .###.',
  2: '.###. #...# ....# ..##. .#... #.... #####',
  3: '.###. #...# ....# ..##. ....# #...# .###.',
  4: '...#. ..##. .#.#. #..#. ##### ...#. ...#.',
  5: '##### #.... ####. ....# ....# #...# .###.',
  6: '.###. #.... #.... ####. #...# #...# .###.',
  7: '##### ....# ...#. ..#.. ..#.. ..#.. ..#..',
  8: '.###. #...# #...# .###. #...# #...# .###.',
  9: '.###. #...# #...# .#### ....# ....# .###.',
};
const GLYPH_ADVANCE = 6;
/** The glyphs with an empty dot on each side, which the edge-clamped shader repeats. */
const STAMP_HEIGHT = 9;

const DATE_STAMP_SKSL = `
const float DOT_SIZE = 0.0045;
const float2 STAMP_INSET = float2(0.06, 0.1);
const float3 STAMP_COLOR = float3(0.95, 0.95, 0.9);

float getCoverage(float2 dotPosition) {
  return smoothstep(0.15, 0.6, stamp.eval(dotPosition).a);
}

float3 applyEffect(float2 point) {
  float2 dotPosition = (point - (halfSize - STAMP_INSET) * float2(-1.0, 1.0)) / DOT_SIZE;
  float3 shadowed = sampleImage(point) * (1.0 - 0.7 * getCoverage(dotPosition - 0.5));
  return mix(shadowed, STAMP_COLOR, getCoverage(dotPosition));
}`;

function createStampShader(text: string): SkShader {
  'worklet';
  const size = { width: text.length * GLYPH_ADVANCE + 1, height: STAMP_HEIGHT };
  const pixels = new Uint32Array(size.width * size.height);
  for (let index = 0; index < text.length; index++) {
    const rows = DIGIT_GLYPHS[text[index]]?.split(' ') ?? [];
    for (let y = 0; y < rows.length; y++) {
      const dots = rows[y].split('').map((dot) => (dot === '#' ? 0xffffffff : 0));
      pixels.set(dots, (y + 1) * size.width + index * GLYPH_ADVANCE + 1);
    }
  }
  return createImageShader(disposeAfterFrame(createRasterImage(pixels.buffer, size, 'rgba8')), 'linear');
}

/** Draws the date of the VHS effect in the bottom left corner, as a camcorder does. */
export function applyDateStamp(image: SkShader, frame: Frame): SkShader {
  'worklet';
  const { amount, date } = getFxParams(frame.editStack.fx, 'vhs');
  if (amount === 0 || date === null) return image;
  const children = { stamp: createStampShader(date) };
  return createEffectShader(image, frame, { children, definitions: [DATE_STAMP_SKSL] });
}
