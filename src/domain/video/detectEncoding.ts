import type { CameraEncodingId } from '../color/cameraEncodings';
import type { VideoTrackInfo } from './mediaInfo';

const SONY_S_LOG3 = /CaptureGammaEquation"\s+value="s-log3/i;

/** An encoding is detected when the metadata holds all of its markers. The first match wins. */
const LOG_MARKERS: [CameraEncodingId, ...(string | RegExp)[]][] = [
  ['apple_log2', 'com.apple.apple-wide-gamut.apple-log'],
  ['apple_log', 'com.apple.rec2020.apple-log'],
  ['sony_s_log3_s_gamut3_cine', SONY_S_LOG3, /value="s-(log|gamut)3-cine"/i],
  ['sony_s_log3_s_gamut3', SONY_S_LOG3],
  ['sony_s_log2_s_gamut', /CaptureGammaEquation"\s+value="s-log2/i],
  ['panasonic_v_log', '<CaptureGamma>V-Log'],
  ['canon_log2_cinema_gamut', 'CNLG\0\0\0\x01\0\0\0\x02'],
  ['canon_log3_cinema_gamut', 'CNLG\0\0\0\x01\0\0\0\x03'],
  // D-Log M and D-Log2 are different curves.
  ['dji_d_log', 'com.dji.camera.ColorGammaSxS', /D-Log(?![ _-]?[M2])/],
  ['samsung_log', 'com.samsung.android.logvideo'],
];

const TRANSFER_ENCODINGS = { sdr: null, hlg: 'bt2100_hlg', pq: 'bt2100_pq' } as const;

/** Returns the encoding that a clip declares. Log clips often carry BT.709 tags, so makers' markers come first. */
export function detectEncoding(metadata: string, transfer: VideoTrackInfo['transfer']): CameraEncodingId | null {
  const hasMarker = (marker: string | RegExp) =>
    typeof marker === 'string' ? metadata.includes(marker) : marker.test(metadata);
  return LOG_MARKERS.find(([, ...markers]) => markers.every(hasMarker))?.[0] ?? TRANSFER_ENCODINGS[transfer];
}
