import { CUBE_ATLAS_COLUMN_COUNT, SHAPER_ATLAS_WIDTH } from '../../../domain/lut/lut';

// SkSL cannot pass a child shader to a function, so each table gets its own functions, prefixed with its `name`.
// They read the child `<name>Atlas` and the uniform `<name>Size`, and take coordinates from 0 to size - 1.

/** Returns the SkSL of `<name>Lookup`, which interpolates a 1D table linearly for each channel. */
export function getShaperSksl(name: string): string {
  'worklet';
  return `
float3 ${name}Fetch(float index) {
  float row = floor(index / ${SHAPER_ATLAS_WIDTH}.0);
  return ${name}Atlas.eval(float2(index - row * ${SHAPER_ATLAS_WIDTH}.0, row) + 0.5).rgb;
}

float3 ${name}Lookup(float3 coordinates) {
  float3 cell = min(floor(coordinates), ${name}Size - 2.0);
  float3 lower = float3(${name}Fetch(cell.r).r, ${name}Fetch(cell.g).g, ${name}Fetch(cell.b).b);
  float3 upper = float3(${name}Fetch(cell.r + 1.0).r, ${name}Fetch(cell.g + 1.0).g, ${name}Fetch(cell.b + 1.0).b);
  return mix(lower, upper, coordinates - cell);
}`;
}

/** Returns the SkSL of `<name>Lookup`, which interpolates a 3D table tetrahedrally (Adobe Cube LUT 1.0, section 8). */
export function getCubeSksl(name: string): string {
  'worklet';
  return `
float3 ${name}Fetch(float3 point) {
  float row = floor(point.b / ${CUBE_ATLAS_COLUMN_COUNT}.0);
  float2 sliceOrigin = float2(point.b - row * ${CUBE_ATLAS_COLUMN_COUNT}.0, row) * ${name}Size;
  return ${name}Atlas.eval(sliceOrigin + point.rg + 0.5).rgb;
}

float3 ${name}Lookup(float3 coordinates) {
  float3 cell = min(floor(coordinates), ${name}Size - 2.0);
  float3 fraction = coordinates - cell;

  // The path through the cell follows the axes by descending fraction. One strict comparison breaks three-way ties.
  float3 exceedsNext = float3(step(fraction.gb, fraction.rg), 1.0 - step(fraction.b, fraction.r));
  float3 exceedsPrevious = 1.0 - exceedsNext.brg;
  float3 firstStep = min(exceedsNext, exceedsPrevious);
  float3 secondStep = max(exceedsNext, exceedsPrevious);

  float2 range = getChannelRange(fraction);
  float median = fraction.r + fraction.g + fraction.b - range.x - range.y;
  return (1.0 - range.y) * ${name}Fetch(cell)
    + (range.y - median) * ${name}Fetch(cell + firstStep)
    + (median - range.x) * ${name}Fetch(cell + secondStep)
    + range.x * ${name}Fetch(cell + 1.0);
}`;
}
