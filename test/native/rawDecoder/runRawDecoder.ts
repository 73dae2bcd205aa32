import { execFileSync } from 'node:child_process';

const BUILD_DIRECTORY = '.cache/rawDecoder';

export const DECODABLE_RAW_NAMES = ['canon_30d_portrait.cr2', 'canon_color_chart.dng', 'lossy.dng', 'nikon_d1.nef'];

/** The `dcraw_emu` options that match the wrapper: as-shot balance, blended highlights, Rec.709 and linear 16-bit. */
export const DCRAW_OPTIONS = ['-w', '-H', '2', '-o', '1', '-4'];

interface DecodeSummary {
  width: number;
  height: number;
  asShotKelvin: number;
  peakMemoryKb: number;
}

/** Compiles Android's LibRaw wrapper against the system's LibRaw. */
export function buildRawDecoder(): void {
  execFileSync('cmake', ['-S', __dirname, '-B', BUILD_DIRECTORY]);
  execFileSync('cmake', ['--build', BUILD_DIRECTORY]);
}

/** Writes the upright image, with its size divided by `sizeDivisor`, to `outputPath` as half-float RGBA. */
export function runRawDecoder(inputPath: string, outputPath: string, sizeDivisor = 1): DecodeSummary {
  const args = [inputPath, outputPath, String(sizeDivisor)];
  const output = execFileSync(`${BUILD_DIRECTORY}/decode_raw`, args, { encoding: 'utf8', stdio: 'pipe' });
  return JSON.parse(output) as DecodeSummary;
}
