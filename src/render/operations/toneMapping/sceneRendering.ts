import { SCENE_CONTRAST, SCENE_MIDDLE_GRAY } from '../../../domain/color/sceneTone';

/**
 * The rendering of scene-linear Rec.709 for a display, and its exact inverse. Both act on the smallest and the largest
 * channel only, which keeps the hue. They need `CHANNELS_SKSL`.
 */
export const SCENE_RENDERING_SKSL = `
const float SCENE_MIDDLE_GRAY = ${SCENE_MIDDLE_GRAY};
const float SCENE_CONTRAST = ${SCENE_CONTRAST};
// Saturation is 1 - min / max. Above this value it is compressed so that it approaches 1, the gamut boundary.
const float GAMUT_KNEE = 0.85;
// Limits the inverse, which is unbounded at 1.
const float MAX_INVERTIBLE_VALUE = 0.9999;

// The tone curve is a Naka-Rushton sigmoid through middle gray.
float3 renderScene(float3 color) {
  float2 range = getChannelRange(color);
  float peak = max(range.y, EPSILON);
  float saturation = (range.y - range.x) / peak;
  float excess = max(saturation - GAMUT_KNEE, 0.0) / (1.0 - GAMUT_KNEE);
  saturation = min(saturation, GAMUT_KNEE) + (1.0 - GAMUT_KNEE) * excess * inversesqrt(1.0 + excess * excess);
  float2 gamutRange = float2(max(1.0 - saturation, 0.0), 1.0) * peak;
  float2 response = SCENE_MIDDLE_GRAY * pow(gamutRange / SCENE_MIDDLE_GRAY, float2(SCENE_CONTRAST));
  return remapChannelRange(color, range, response / (response + 1.0 - SCENE_MIDDLE_GRAY));
}

float3 recoverScene(float3 color) {
  color = clamp(color, 0.0, MAX_INVERTIBLE_VALUE);
  float2 range = getChannelRange(color);
  float2 response = (1.0 - SCENE_MIDDLE_GRAY) * range / (1.0 - range);
  float2 gamutRange = SCENE_MIDDLE_GRAY * pow(response / SCENE_MIDDLE_GRAY, float2(1.0 / SCENE_CONTRAST));
  float saturation = (gamutRange.y - gamutRange.x) / max(gamutRange.y, EPSILON);
  float excess = clamp((saturation - GAMUT_KNEE) / (1.0 - GAMUT_KNEE), 0.0, MAX_INVERTIBLE_VALUE);
  saturation = min(saturation, GAMUT_KNEE) + (1.0 - GAMUT_KNEE) * excess * inversesqrt(1.0 - excess * excess);
  return remapChannelRange(color, range, float2(1.0 - saturation, 1.0) * gamutRange.y);
}`;
