import { TimeSlice } from '../TimeSlice';
import { CubeParseError, parseNumbers, parseTableLayouts, type CubeHeader } from './cubeHeader';
import type { Lut } from './lut';

export const MAX_CUBE_BYTE_COUNT = 8 * 1024 * 1024;

const TEXT_CHUNK_LENGTH = 16384;
const KEYWORD_PATTERN = /^(?!nan$|inf(inity)?$)[a-z]\w*$/i;

async function splitLines(text: string, slice: TimeSlice): Promise<string[]> {
  const lines = [''];
  for (let start = 0, end = 0; start < text.length; start = end) {
    if (slice.hasExpired()) await slice.waitForNext();
    // A chunk never ends between CR and LF.
    end = start + TEXT_CHUNK_LENGTH + (text[start + TEXT_CHUNK_LENGTH] === '\n' ? 1 : 0);
    const chunkLines = text.slice(start, end).replaceAll('\r\n', '\n').replaceAll('\r', '\n').split('\n');
    lines[lines.length - 1] += chunkLines[0];
    lines.push(...chunkLines.slice(1));
  }
  return lines;
}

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

/** Most rows are three values with single spaces, which need no regular expression. Those are slow on Hermes. */
function splitRowFields(line: string): string[] {
  const fields = line.split(' ');
  const isPlainRow = fields.length === 3 && !fields.includes('') && !line.includes('#') && !line.includes('\t');
  return isPlainRow ? fields : splitFields(line);
}

async function parseRows(lines: string[], firstRowIndex: number, slice: TimeSlice): Promise<Float32Array> {
  const values = new Float32Array((lines.length - firstRowIndex) * 3);
  let valueCount = 0;
  for (let index = firstRowIndex; index < lines.length; index++) {
    if (slice.hasExpired()) await slice.waitForNext();
    const fields = splitRowFields(lines[index]);
    if (fields.length === 0) continue;
    const row = parseNumbers({ lineNumber: index + 1, fields }, 3);
    for (let channel = 0; channel < 3; channel++) values[valueCount++] = row[channel];
  }
  return values.subarray(0, valueCount);
}

export function checkCubeByteCount(byteCount: number): void {
  if (byteCount === 0) throw new CubeParseError('lutEmpty');
  if (byteCount > MAX_CUBE_BYTE_COUNT) {
    throw new CubeParseError('lutTooLarge', { maxMegabytes: MAX_CUBE_BYTE_COUNT / 2 ** 20 });
  }
}

/** Parses an Adobe Cube LUT 1.0 file, or Resolve's variant with a shaper. Rejects with `CubeParseError`. */
export async function parseCube(text: string): Promise<Lut> {
  const slice = new TimeSlice();
  const lines = await splitLines(text, slice);
  const { header, firstRowIndex } = parseHeader(lines);
  const { shaper, cube } = parseTableLayouts(header);
  const values = await parseRows(lines, firstRowIndex, slice);

  const shaperRowCount = shaper?.size ?? 0;
  const expectedRowCount = shaperRowCount + (cube?.size ?? 0) ** 3;
  const rowCount = values.length / 3;
  if (rowCount !== expectedRowCount) {
    throw new CubeParseError('lutRowCountWrong', { expectedRowCount, rowCount });
  }
  return {
    shaper: shaper && { ...shaper, values: values.subarray(0, shaperRowCount * 3) },
    cube: cube && { ...cube, values: values.subarray(shaperRowCount * 3) },
  };
}
