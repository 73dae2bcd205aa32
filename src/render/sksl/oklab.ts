/** Conversions between linear Rec.709 and Oklab (Ottosson, 2020). Matrices are listed by rows and multiply from the right. */
export const OKLAB_SKSL = `
const float3x3 REC709_TO_LMS = float3x3(
  0.4122214708, 0.5363325363, 0.0514459929,
  0.2119034982, 0.6806995451, 0.1073969566,
  0.0883024619, 0.2817188376, 0.6299787005);
const float3x3 LMS_TO_OKLAB = float3x3(
  0.2104542553, 0.7936177850, -0.0040720468,
  1.9779984951, -2.4285922050, 0.4505937099,
  0.0259040371, 0.7827717662, -0.8086757660);
const float3x3 OKLAB_TO_LMS = float3x3(
  1.0, 0.3963377774, 0.2158037573,
  1.0, -0.1055613458, -0.0638541728,
  1.0, -0.0894841775, -1.2914855480);
const float3x3 LMS_TO_REC709 = float3x3(
  4.0767416621, -3.3077115913, 0.2309699292,
  -1.2684380046, 2.6097574011, -0.3413193965,
  -0.0041960863, -0.7034186147, 1.7076147010);

float3 encodeOklab(float3 linear) {
  float3 lms = max(linear * REC709_TO_LMS, 1e-12);
  float3 root = pow(lms, float3(1.0 / 3.0));
  // One Newton step removes the error of pow, which would show in the darkest channel of a saturated color.
  return mix(root, lms / (root * root), 1.0 / 3.0) * LMS_TO_OKLAB;
}

float3 decodeOklab(float3 lab) {
  float3 response = lab * OKLAB_TO_LMS;
  return (response * response * response) * LMS_TO_REC709;
}`;
