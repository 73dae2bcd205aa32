/** The sRGB transfer function (IEC 61966-2-1), extended linearly below 0 and along its power segment above 1. */
export const SRGB_SKSL = `
float3 decodeSrgb(float3 signal) {
  float3 powerSegment = pow((max(signal, 0.0) + 0.055) / 1.055, float3(2.4));
  return mix(signal / 12.92, powerSegment, step(0.04045, signal));
}

float3 encodeSrgb(float3 linear) {
  float3 powerSegment = 1.055 * pow(max(linear, 0.0031308), float3(1.0 / 2.4)) - 0.055;
  return mix(linear * 12.92, powerSegment, step(0.0031308, linear));
}`;

export const CHANNELS_SKSL = `
const float EPSILON = 1e-5;
const float3 REC709_LUMA_WEIGHTS = float3(0.2126, 0.7152, 0.0722);

float getLuma(float3 color) {
  return dot(color, REC709_LUMA_WEIGHTS);
}

// Returns the smallest and the largest channel.
float2 getChannelRange(float3 color) {
  return float2(min(color.r, min(color.g, color.b)), max(color.r, max(color.g, color.b)));
}

// Moves the extreme channels from range to mappedRange. The middle one keeps its relative position, and so the hue.
float3 remapChannelRange(float3 color, float2 range, float2 mappedRange) {
  return mappedRange.x + (color - range.x) * (mappedRange.y - mappedRange.x) / max(range.y - range.x, EPSILON);
}`;

/** Needs `CHANNELS_SKSL`. */
export const GAMUT_SKSL = `
// Returns gray + chroma, with chroma shortened as far as needed to stay within 0 to 1. Clipping would change the hue.
float3 fitToGamut(float gray, float3 chroma) {
  gray = saturate(gray);
  float2 range = getChannelRange(chroma);
  float2 limits = float2(gray, 1.0 - gray) / max(float2(-range.x, range.y), EPSILON);
  return gray + chroma * min(1.0, min(limits.x, limits.y));
}`;
