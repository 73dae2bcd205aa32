import { yieldToEventLoop } from '../async';
import { CubeParseError, parseNumbers, parseTableLayouts, type CubeHeader } from './cubeHeader';
import type { Lut } from './lut';

export const MAX_CUBE_BYTE_COUNT = 8 * 1024 * 1024;

/** Keeps each run on Hermes, which has no JIT, well under 50 ms. */
const LINES_PER_CHUNK = 8192;
const KEYWORD_PATTERN = /^(?!nan$|inf(inity)?$)[a-z]\w*$/i;

function splitFields(line: string): string[] {
  const commentIndex = line.indexOf('#');
  // `trim` also removes a byte order mark.
  const content = (commentIndex < 0 ? line : line.slice(0, commentIndex)).trim();
  return content === '' ? [] : content.split(/\s+/);
}

/** Reads the keyword lines up to the first data row. */
function parseHeader(lines: string[]): { header: CubeHeader; firstRowIndex: number } {
  const header: CubeHeader = new Map();
  for (const [index, line] of lines.entries()) {
    const [keyword, ...fields] = splitFields(line);
    if (!keyword) continue;
    if (!KEYWORD_PATTERN.test(keyword)) return { header, firstRowIndex: index };
    header.set(keyword.toUpperCase(), { lineNumber: index + 1, fields });
  }
  return { header, firstRowIndex: lines.length };
}

async function parseRows(lines: string[], firstRowIndex: number): Promise<Float32Array> {
  const values: number[] = [];
  for (let index = firstRowIndex; index < lines.length; index++) {
    if (index % LINES_PER_CHUNK === 0) await yieldToEventLoop();
    const fields = splitFields(lines[index]);
    if (fields.length > 0) values.push(...parseNumbers({ lineNumber: index + 1, fields }, 3));
  }
  return new Float32Array(values);
}

export function checkCubeByteCount(byteCount: number): void {
  if (byteCount === 0) throw new CubeParseError('The file is empty');
  if (byteCount > MAX_CUBE_BYTE_COUNT) {
    throw new CubeParseError(`The file has ${byteCount} bytes, above the limit of ${MAX_CUBE_BYTE_COUNT / 2 ** 20} MB`);
  }
}

/** Parses an Adobe Cube LUT 1.0 file, or Resolve's variant with a shaper. Rejects with `CubeParseError`. */
export async function parseCube(text: string): Promise<Lut> {
  const lines = text.split(/\r\n?|\n/);
  const { header, firstRowIndex } = parseHeader(lines);
  const { shaper, cube } = parseTableLayouts(header);
  const values = await parseRows(lines, firstRowIndex);

  const shaperRowCount = shaper?.size ?? 0;
  const expectedRowCount = shaperRowCount + (cube?.size ?? 0) ** 3;
  const rowCount = values.length / 3;
  if (rowCount !== expectedRowCount) {
    const sizes = [shaper && `LUT_1D_SIZE ${shaper.size}`, cube && `LUT_3D_SIZE ${cube.size}`].filter(Boolean);
    throw new CubeParseError(`${sizes.join(' with ')} requires ${expectedRowCount} rows, received ${rowCount}`);
  }
  return {
    shaper: shaper && { ...shaper, values: values.subarray(0, shaperRowCount * 3) },
    cube: cube && { ...cube, values: values.subarray(shaperRowCount * 3) },
  };
}
