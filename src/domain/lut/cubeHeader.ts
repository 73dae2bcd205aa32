import type { Vector3 } from '../color/matrix';
import { UserError } from '../userError';
import type { Lut, LutTableLayout } from './lut';

const MIN_TABLE_SIZE = 2;
const MAX_SHAPER_SIZE = 65536;
const MAX_CUBE_SIZE = 65;
/** The largest finite value of the half-float texels in which tables are stored. */
const MAX_MAGNITUDE = 65504;
const MAX_QUOTED_LENGTH = 40;

export class CubeParseError extends UserError {}

/** The whitespace-separated fields of one line, without its keyword and comment. */
export interface CubeLine {
  lineNumber: number;
  fields: string[];
}

/** The keyword lines of a file, by keyword. */
export type CubeHeader = Map<string, CubeLine>;

export function parseNumbers({ lineNumber, fields }: CubeLine, expectedCount: number): number[] {
  const numbers = fields.map(Number);
  if (numbers.length !== expectedCount || !numbers.every((value) => Math.abs(value) <= MAX_MAGNITUDE)) {
    const received = fields.join(' ').slice(0, MAX_QUOTED_LENGTH);
    throw new CubeParseError('lutLineInvalid', { lineNumber, expectedCount, received });
  }
  return numbers;
}

function parseVector(line: CubeLine | undefined, defaultValue: number): Vector3 {
  const [red, green, blue] = line ? parseNumbers(line, 3) : [defaultValue, defaultValue, defaultValue];
  return [red, green, blue];
}

/** Reads Resolve's per-table `INPUT_RANGE` and Adobe's `DOMAIN_MIN` and `DOMAIN_MAX`, which describe the first table. */
function parseDomain(header: CubeHeader, prefix: string): Omit<LutTableLayout, 'size'> {
  const rangeLine = header.get(`${prefix}_INPUT_RANGE`);
  const [min, max] = rangeLine ? parseNumbers(rangeLine, 2) : [0, 1];
  const isFirstTable = prefix === 'LUT_1D' || !header.has('LUT_1D_SIZE');
  const domainMin = parseVector(isFirstTable ? header.get('DOMAIN_MIN') : undefined, min);
  const domainMax = parseVector(isFirstTable ? header.get('DOMAIN_MAX') : undefined, max);
  if (domainMin.some((value, channel) => value >= domainMax[channel])) {
    throw new CubeParseError('lutDomainEmpty', { min: domainMin.join(' '), max: domainMax.join(' ') });
  }
  return { domainMin, domainMax };
}

function parseTableLayout(header: CubeHeader, prefix: string, maxSize: number): LutTableLayout | null {
  const sizeLine = header.get(`${prefix}_SIZE`);
  if (!sizeLine) return null;
  const sizeText = sizeLine.fields.join(' ').slice(0, MAX_QUOTED_LENGTH);
  const size = Number(sizeText);
  if (!Number.isInteger(size) || size < MIN_TABLE_SIZE || size > maxSize) {
    throw new CubeParseError('lutSizeInvalid', {
      keyword: `${prefix}_SIZE`,
      min: MIN_TABLE_SIZE,
      max: maxSize,
      received: sizeText,
    });
  }
  return { size, ...parseDomain(header, prefix) };
}

/** Returns the tables that `header` declares. Keywords that do not describe a table are ignored. */
export function parseTableLayouts(header: CubeHeader): Lut<LutTableLayout> {
  const shaper = parseTableLayout(header, 'LUT_1D', MAX_SHAPER_SIZE);
  const cube = parseTableLayout(header, 'LUT_3D', MAX_CUBE_SIZE);
  if (!shaper && !cube) throw new CubeParseError('lutSizeMissing');
  return { shaper, cube };
}
