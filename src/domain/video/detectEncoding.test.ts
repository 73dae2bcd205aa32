import { detectEncoding } from './detectEncoding';

test.each([
  ['logscom.apple.rec2020.apple-log', 'apple_log'],
  ['logscom.apple.apple-wide-gamut.apple-log', 'apple_log2'],
  ['<Item name="CaptureGammaEquation" value="s-log3-cine"/>', 'sony_s_log3_s_gamut3_cine'],
  ['<Item name="CaptureGammaEquation" value="s-log3"/>', 'sony_s_log3_s_gamut3'],
  ['<CaptureGamma>V-Log</CaptureGamma>', 'panasonic_v_log'],
  ['CNLG\0\0\0\x01\0\0\0\x03', 'canon_log3_cinema_gamut'],
  ['CNLG\0\0\0\0\0\0\0\x03', null],
  ['com.dji.camera.ColorGammaSxS\0D-Log\0', 'dji_d_log'],
  ['com.dji.camera.ColorGammaSxS\0D-Log M', null],
  ['com.samsung.android.logvideo', 'samsung_log'],
])('the metadata %j gives %s', (metadata, expectedEncoding) => {
  expect(detectEncoding(metadata, 'sdr')).toBe(expectedEncoding);
});

test('a log marker takes precedence over the transfer tag', () => {
  expect(detectEncoding('com.samsung.android.logvideo', 'hlg')).toBe('samsung_log');
});
