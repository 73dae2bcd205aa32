/** Each function returns a coverage from 0 to 1. `point` is a fraction of the source. Needs `CHANNELS_SKSL`. */
export const COVERAGE_SKSL = `
const float NEUTRAL_PAINT = 128.0 / 255.0;
// Absorbs the sampler's error, so that unpainted areas stay exactly neutral.
const float PAINT_DEAD_ZONE = 1.0 / 255.0;
const float HUE_FADE_DEGREES = 12.0;
// The hue of a nearly gray pixel is noise.
const float2 CHROMA_FADE_RANGE = float2(0.02, 0.1);
const float MAX_LUMA_FADE = 0.3;
const float MIN_FADE = 0.002;

float getLinearCoverage(float2 point, float4 ends, float2 aspect) {
  float2 direction = (ends.zw - ends.xy) * aspect;
  float progress = dot((point - ends.xy) * aspect, direction) / max(dot(direction, direction), EPSILON);
  return 1.0 - smoothstep(0.0, 1.0, progress);
}

float getRadialCoverage(float2 point, float4 ends, float feather) {
  float radius = length((point - ends.xy) / max(abs(ends.zw - ends.xy), EPSILON));
  return 1.0 - smoothstep(1.0 - max(feather, MIN_FADE), 1.0, radius);
}

// range holds an HSV hue and its tolerance, in degrees.
float getHueCoverage(float3 color, float2 range) {
  float2 extremes = getChannelRange(color);
  float chroma = extremes.y - extremes.x;
  float3 sectors = (color.gbr - color.brg) / max(chroma, EPSILON) + float3(0.0, 2.0, 4.0);
  float hue = 60.0 * (extremes.y == color.r ? sectors.r : extremes.y == color.g ? sectors.g : sectors.b);
  float difference = abs(mod(hue - range.x + 180.0, 360.0) - 180.0);
  float chromaWeight = smoothstep(CHROMA_FADE_RANGE.x, CHROMA_FADE_RANGE.y, chroma);
  return chromaWeight * (1.0 - smoothstep(range.y, range.y + HUE_FADE_DEGREES, difference));
}

// range holds the lowest and the highest luma, and the feather.
float getLumaCoverage(float3 color, float3 range) {
  float luma = getLuma(color);
  return 1.0 - smoothstep(0.0, max(range.z * MAX_LUMA_FADE, MIN_FADE), max(range.x - luma, luma - range.y));
}

// Returns the coordinates of point in a tile of a segmentation atlas, clear of the neighboring tiles.
float2 getTileCoordinates(float2 point, float2 gridSize) {
  return clamp(point * gridSize, float2(0.5), gridSize - 0.5);
}

// Evaluates the guided filter, then a logistic curve that is scaled to reach exactly 0 and 1.
float getSegmentationCoverage(float4 coefficients, float3 signal, float steepness) {
  float probability = saturate(dot(coefficients, float4(signal - 0.5, 1.0)));
  float2 logistic = 1.0 / (1.0 + exp(steepness * (0.5 - float2(probability, 0.0))));
  return saturate((logistic.x - logistic.y) / (1.0 - 2.0 * logistic.y));
}

float applyPaint(float coverage, float paint) {
  float opacity = saturate((abs(paint - NEUTRAL_PAINT) - PAINT_DEAD_ZONE) / (0.5 - 2.0 * PAINT_DEAD_ZONE));
  return mix(coverage, step(NEUTRAL_PAINT, paint), opacity);
}`;
