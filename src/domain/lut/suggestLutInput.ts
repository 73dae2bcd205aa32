import type { CameraEncodingId } from '../color/cameraEncodings';
import { clamp, mix } from '../math';
import type { Lut, LutTable } from './lut';

/** Matched against lowercase text in which every separator is one space. More specific names come first. */
const NAME_PATTERNS: [RegExp, CameraEncodingId][] = [
  [/apple ?log ?2(?! ?(rec ?)?709)/, 'apple_log2'],
  [/apple ?log/, 'apple_log'],
  [/\bs ?log ?2/, 'sony_s_log2_s_gamut'],
  [/\bs ?gamut ?3(?! ?cine)/, 'sony_s_log3_s_gamut3'],
  [/s ?log ?3/, 'sony_s_log3_s_gamut3_cine'],
  [/\bv log|\bv ?gamut|vlog.*709|(panasonic|lumix).*vlog/, 'panasonic_v_log'],
  [/\bc(anon)? ?log ?2/, 'canon_log2_cinema_gamut'],
  [/\bc(anon)? ?log ?3/, 'canon_log3_cinema_gamut'],
  [/\bf ?log ?2/, 'fujifilm_f_log2'],
  [/\bf ?log/, 'fujifilm_f_log'],
  [/\bn ?log/, 'nikon_n_log'],
  [/\bd ?log(?! ?m\b| ?2\b)/, 'dji_d_log'],
  [/log ?c ?4/, 'arri_logc4'],
  [/log ?c ?3?\b/, 'arri_logc3_ei800'],
  [/gen ?5/, 'blackmagic_film_gen5'],
  [/log ?3 ?g ?10/, 'red_log3g10'],
  [/protune/, 'gopro_protune_native'],
  [/samsung ?log/, 'samsung_log'],
  [/\bmi ?log/, 'xiaomi_mi_log'],
];

/** Log curves put black just above the first signal, and the midtones between the other two. */
const LOG_BLACK_SIGNAL = 0.09;
const LOG_GRAY_SIGNALS = [0.33, 0.55];
const MAX_LOG_TOE_SLOPE = 0.25;
const MIN_LOG_MIDTONE_SLOPE = 1.6;

/** Returns the green output for a gray input. `rowStride` is the distance between consecutive gray rows. */
function lookUpGray(table: LutTable | null, rowStride: number, signal: number): number {
  if (!table) return signal;
  const position =
    clamp((signal - table.domainMin[1]) / (table.domainMax[1] - table.domainMin[1]), 0, 1) * (table.size - 1);
  const index = Math.min(Math.floor(position), table.size - 2);
  return mix(table.values[index * rowStride * 3 + 1], table.values[(index + 1) * rowStride * 3 + 1], position - index);
}

/** Returns whether the neutral axis is flat up to log black and steep through log gray, as in a log conversion. */
function hasLogResponse({ shaper, cube }: Lut): boolean {
  const cubeStride = cube ? cube.size ** 2 + cube.size + 1 : 0;
  const mapGray = (signal: number) => lookUpGray(cube, cubeStride, lookUpGray(shaper, 1, signal));
  const getSlope = ([start, end]: number[]) => (mapGray(end) - mapGray(start)) / (end - start);
  return getSlope([0, LOG_BLACK_SIGNAL]) < MAX_LOG_TOE_SLOPE && getSlope(LOG_GRAY_SIGNALS) > MIN_LOG_MIDTONE_SLOPE;
}

/** `log` is a LUT that responds like a log conversion but does not name its camera. */
export type LutInputSuggestion = CameraEncodingId | 'log' | null;

/** Returns the input that a LUT probably expects, or null for a display image. `labels` are its file name and header. */
export function suggestLutInput(lut: Lut, labels: string[]): LutInputSuggestion {
  const texts = labels.map((label) => label.toLowerCase().replace(/[^a-z\d]+/g, ' '));
  for (const text of texts) {
    const match = NAME_PATTERNS.find(([pattern]) => pattern.test(text));
    if (match) return match[1];
  }
  if (!hasLogResponse(lut)) return null;
  // "Vlog" alone may mean a video blog, so it counts only together with the response.
  return texts.some((text) => text.includes('vlog')) ? 'panasonic_v_log' : 'log';
}
