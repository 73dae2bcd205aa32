import type { CameraCurveId } from './cameraCurves';
import type { Matrix3 } from './matrix';

export interface CameraEncoding {
  /** The maker's name for it, which is not translated. */
  name: string;
  curve: CameraCurveId | 'pq';
  /** What the curve's signal is: the stored code over its maximum whatever the file's range, or the expanded video signal. */
  rangeConvention: 'storedCode' | 'videoSignal';
  toRec709: Matrix3;
}

function defineEncoding(
  name: string,
  curve: CameraEncoding['curve'],
  rangeConvention: CameraEncoding['rangeConvention'],
  matrix: number[],
): CameraEncoding {
  const getRow = (index: number) => [matrix[index * 3], matrix[index * 3 + 1], matrix[index * 3 + 2]] as const;
  return { name, curve, rangeConvention, toRec709: [getRow(0), getRow(1), getRow(2)] };
}

/** Each row-major matrix converts the camera's linear gamut to linear Rec.709. test/fixtures/color gives the sources. */
export const CAMERA_ENCODINGS = {
  apple_log: defineEncoding(
    'Apple Log',
    'appleLog',
    'videoSignal',
    [1.660491, -0.5876411, -0.0728499, -0.1245505, 1.1328999, -0.0083494, -0.0181508, -0.1005789, 1.1187297],
  ),
  apple_log2: defineEncoding(
    'Apple Log 2',
    'appleLog',
    'videoSignal',
    [1.7072804, -0.5190199, -0.1882605, -0.1250107, 1.3146624, -0.1896516, -0.0436243, -0.1912144, 1.2348387],
  ),
  sony_s_log2_s_gamut: defineEncoding(
    'Sony S-Log2',
    'sLog2',
    'storedCode',
    [1.8779151, -0.7941688, -0.0837464, -0.176807, 1.3509996, -0.1741926, -0.0262011, -0.1484223, 1.1746234],
  ),
  sony_s_log3_s_gamut3: defineEncoding(
    'Sony S-Log3',
    'sLog3',
    'storedCode',
    [1.8779151, -0.7941688, -0.0837464, -0.176807, 1.3509996, -0.1741926, -0.0262011, -0.1484223, 1.1746234],
  ),
  sony_s_log3_s_gamut3_cine: defineEncoding(
    'Sony S-Log3 Cine',
    'sLog3',
    'storedCode',
    [1.6269474, -0.5401385, -0.0868089, -0.1785155, 1.4179409, -0.2394254, -0.0444361, -0.19592, 1.2403561],
  ),
  panasonic_v_log: defineEncoding(
    'Panasonic V-Log',
    'vLog',
    'storedCode',
    [1.8065759, -0.6956973, -0.1108786, -0.1700903, 1.3059552, -0.1358649, -0.0252058, -0.1544683, 1.1796741],
  ),
  canon_log2_cinema_gamut: defineEncoding(
    'Canon Log 2',
    'canonLog2',
    'storedCode',
    [1.9238613, -0.7987607, -0.1251006, -0.2043108, 1.4958985, -0.2915877, -0.023685, -0.420127, 1.443812],
  ),
  canon_log3_cinema_gamut: defineEncoding(
    'Canon Log 3',
    'canonLog3',
    'storedCode',
    [1.9238613, -0.7987607, -0.1251006, -0.2043108, 1.4958985, -0.2915877, -0.023685, -0.420127, 1.443812],
  ),
  fujifilm_f_log: defineEncoding(
    'Fujifilm F-Log',
    'fLog',
    'storedCode',
    [1.660491, -0.5876411, -0.0728499, -0.1245505, 1.1328999, -0.0083494, -0.0181508, -0.1005789, 1.1187297],
  ),
  fujifilm_f_log2: defineEncoding(
    'Fujifilm F-Log2',
    'fLog2',
    'storedCode',
    [1.660491, -0.5876411, -0.0728499, -0.1245505, 1.1328999, -0.0083494, -0.0181508, -0.1005789, 1.1187297],
  ),
  nikon_n_log: defineEncoding(
    'Nikon N-Log',
    'nLog',
    'storedCode',
    [1.660491, -0.5876411, -0.0728499, -0.1245505, 1.1328999, -0.0083494, -0.0181508, -0.1005789, 1.1187297],
  ),
  dji_d_log: defineEncoding(
    'DJI D-Log',
    'dLog',
    'videoSignal',
    [1.6747231, -0.579789, -0.0949341, -0.0980877, 1.3339837, -0.235896, -0.0409671, -0.2429838, 1.2839509],
  ),
  arri_logc3_ei800: defineEncoding(
    'ARRI LogC3',
    'logc3Ei800',
    'videoSignal',
    [1.6175234, -0.5372866, -0.0802368, -0.0705727, 1.3346131, -0.2640403, -0.0211017, -0.2269539, 1.2480556],
  ),
  arri_logc4: defineEncoding(
    'ARRI LogC4',
    'logc4',
    'videoSignal',
    [1.8931234, -0.7808815, -0.1122419, -0.2057004, 1.3402575, -0.1345571, -0.0127057, -0.1521849, 1.1648906],
  ),
  blackmagic_film_gen5: defineEncoding(
    'Blackmagic Film Gen 5',
    'blackmagicFilmGen5',
    'videoSignal',
    [1.568415, -0.5226802, -0.0457348, -0.0863591, 1.3449224, -0.2585632, -0.0520478, -0.2491731, 1.3012209],
  ),
  red_log3g10: defineEncoding(
    'RED Log3G10',
    'log3g10',
    'videoSignal',
    [1.981976, -0.9004318, -0.0815442, -0.1781432, 1.5004684, -0.3223252, -0.101796, -0.5352635, 1.6370594],
  ),
  gopro_protune_native: defineEncoding(
    'GoPro Protune',
    'protune',
    'videoSignal',
    [1.3755133, -0.2938372, -0.0816761, -0.2231839, 1.41167, -0.1884861, 0.0820875, -0.5022619, 1.4201744],
  ),
  samsung_log: defineEncoding(
    'Samsung Log',
    'samsungLog',
    'videoSignal',
    [1.660491, -0.5876411, -0.0728499, -0.1245505, 1.1328999, -0.0083494, -0.0181508, -0.1005789, 1.1187297],
  ),
  xiaomi_mi_log: defineEncoding(
    'Xiaomi Mi-Log',
    'miLog',
    'videoSignal',
    [1.660491, -0.5876411, -0.0728499, -0.1245505, 1.1328999, -0.0083494, -0.0181508, -0.1005789, 1.1187297],
  ),
  bt2100_hlg: defineEncoding(
    'HLG',
    'hlg',
    'videoSignal',
    [1.660491, -0.5876411, -0.0728499, -0.1245505, 1.1328999, -0.0083494, -0.0181508, -0.1005789, 1.1187297],
  ),
  bt2100_pq: defineEncoding(
    'PQ',
    'pq',
    'videoSignal',
    [1.660491, -0.5876411, -0.0728499, -0.1245505, 1.1328999, -0.0083494, -0.0181508, -0.1005789, 1.1187297],
  ),
};

export type CameraEncodingId = keyof typeof CAMERA_ENCODINGS;

export const CAMERA_ENCODING_IDS = Object.keys(CAMERA_ENCODINGS) as CameraEncodingId[];

export function isHdrEncoding(encodingId: string | null | undefined): boolean {
  'worklet';
  return encodingId === 'bt2100_hlg' || encodingId === 'bt2100_pq';
}
