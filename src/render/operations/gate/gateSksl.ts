/** Needs `NOISE_SKSL`. */
export const GATE_SKSL = `
const float3 BORDER_COLOR = float3(0.022, 0.018, 0.016);
const float3 LAMP_COLOR = float3(1.0, 0.96, 0.88);
const float3 FRINGE_COLOR = float3(0.85, 0.3, 0.06);
const float2 PERFORATION_HALF_SIZE = float2(0.04, 0.058);
const float PERFORATION_GAP = 0.016;
const float PERFORATION_RADIUS = 0.014;
const float DUST_CELL_COUNT = 22.0;
const float MAX_DUST_PROBABILITY = 0.35;
const float SCRATCH_COLUMN_COUNT = 24.0;
const float MAX_SCRATCH_PROBABILITY = 0.5;

// Returns the signed distance to a rounded rectangle, which is negative inside it.
float getBoxDistance(float2 point, float2 extent, float radius) {
  float2 offset = abs(point) - extent + radius;
  return length(max(offset, 0.0)) + min(max(offset.x, offset.y), 0.0) - radius;
}

// A cell holds at most one particle. Noise bends it, and the longest ones become fibers.
float3 addDust(float3 color, float2 point) {
  float2 cell = floor(point * DUST_CELL_COUNT);
  float3 placement = hashCell3(cell + dustOffset);
  float3 shape = hashCell3(cell + dustOffset.yx + 71.0);
  float2 offset = point - (cell + mix(float2(0.3), float2(0.7), placement.xy)) / DUST_CELL_COUNT;
  offset += 0.0016 * getNoise(point * 170.0 + dustOffset);
  float2 axis = float2(cos(PI * shape.x), sin(PI * shape.x));
  float halfLength = 0.008 * pow(shape.y, 8.0);
  float radius = mix(0.0006, 0.0019, shape.z * shape.z * (1.0 - shape.y));
  float particleDistance = length(offset - axis * clamp(dot(offset, axis), -halfLength, halfLength));
  float coverage = 1.0 - smoothstep(0.3 * radius, 1.4 * radius, particleDistance);
  float isPresent = step(1.0 - MAX_DUST_PROBABILITY * dust, placement.z);
  // Dust on the negative prints white, and dust on the print is black.
  return mix(color, fract(shape.x * 16.0) < 0.65 ? LAMP_COLOR : BORDER_COLOR, 0.75 * isPresent * coverage);
}

float3 addScratches(float3 color, float2 point) {
  float column = floor(point.x * SCRATCH_COLUMN_COUNT);
  float3 random = hashCell3(float2(column, 0.0) + scratchOffset);
  float variation = getNoise(float2(column * 3.0, point.y * 5.0) + dustOffset);
  float x = (column + mix(0.1, 0.9, random.x)) / SCRATCH_COLUMN_COUNT + 0.0005 * variation;
  float coverage = (1.0 - smoothstep(0.0, 0.0011, abs(point.x - x))) * smoothstep(-0.5, 0.7, variation);
  float isPresent = step(1.0 - MAX_SCRATCH_PROBABILITY * scratches, random.y);
  return mix(color, LAMP_COLOR, mix(0.2, 0.5, random.z) * isPresent * coverage);
}

float3 getBorderColor(float2 point, float irregularity) {
  float2 center = float2(-apertureHalfSize.x - PERFORATION_GAP - PERFORATION_HALF_SIZE.x, 0.0);
  float holeDistance = getBoxDistance(point - center, PERFORATION_HALF_SIZE, PERFORATION_RADIUS) + 0.3 * irregularity;
  float3 fringe = BORDER_COLOR + FRINGE_COLOR * exp(-max(holeDistance, 0.0) / 0.004);
  return mix(BORDER_COLOR, mix(LAMP_COLOR, fringe, smoothstep(-0.003, 0.001, holeDistance)), perforationOpacity);
}

float3 applyEffect(float2 point) {
  float2 filmPoint = point + weaveOffset;
  float3 color = sampleImage(filmPoint) * flickerGain;
  float irregularity = roughness * (getNoise(point * 14.0 + edgeOffset) + 0.45 * getNoise(point * 110.0 + edgeOffset));
  float edgeDistance = getBoxDistance(point, apertureHalfSize, cornerRadius) + irregularity;
  // Red light spreads farthest under the aperture plate, which gives the edge a warm fringe.
  float3 occlusion = smoothstep(-1.0, 1.0, edgeDistance / edgeWidth + float3(0.0, 0.18, 0.3));
  float3 film = addScratches(addDust(color, filmPoint), filmPoint);
  return mix(color, mix(film, getBorderColor(filmPoint, irregularity), occlusion), opacity);
}`;
