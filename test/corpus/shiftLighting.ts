import { convertLrgbToRgb, convertRgbToLrgb, convertXyz65ToRgb } from 'culori';
import sharp from 'sharp';

/** Returns the linear sRGB of a black body from 4000 K up, with a luminance of 1 (the approximation of Kang et al., 2002). */
function getBlackBodyColor(kelvin) {
  const x = -3.0258469e9 / kelvin ** 3 + 2.1070379e6 / kelvin ** 2 + 222.6347 / kelvin + 0.24039;
  const y = 3.081758 * x ** 3 - 5.8733867 * x ** 2 + 3.75112997 * x - 0.37001483;
  const { r, g, b } = convertRgbToLrgb(convertXyz65ToRgb({ x: x / y, y: 1, z: (1 - x - y) / y }));
  return [r, g, b];
}

/** Returns a sharp image of `image` under another light. It uses gains in RGB, a different model from the app's. */
export function shiftLighting({ data, width, height }, stops, kelvinShift) {
  const daylight = getBlackBodyColor(6500);
  const tables = getBlackBodyColor(6500 + kelvinShift).map((level, channel) =>
    Uint8ClampedArray.from({ length: 256 }, (_value, code) => {
      const linear = (convertRgbToLrgb({ r: code / 255 }).r * 2 ** stops * level) / daylight[channel];
      return convertLrgbToRgb({ r: linear }).r * 255;
    }),
  );
  return sharp(
    data.map((code, index) => tables[index % 3][code]),
    { raw: { width, height, channels: 3 } },
  );
}
