import { toRadians } from '../../../domain/math';
import { isOperationActive, type Frame } from '../../frame';
import type { GradeStage } from '../../gradeStage';
import { CHANNELS_SKSL, GAMUT_SKSL } from '../../sksl/color';
import { OKLAB_SKSL } from '../../sksl/oklab';

/** The Oklab hue at the center of each of `HSL_BANDS`, and of the first one again after a full turn. */
const BAND_HUES = [27, 58, 104, 142, 196, 258, 298, 332, 387].map(toRadians);
const BAND_GAPS = BAND_HUES.slice(1).map((hue, index) => hue - BAND_HUES[index]);
/** The share of the way to the adjacent band that a hue moves. From 2/3, the inverse of smoothstep's slope, hues would cross. */
const MAX_HUE_SHIFT_FRACTION = 0.55;

function formatHues(startIndex: number): string {
  return `float4(${BAND_HUES.slice(startIndex, startIndex + 4).join(', ')})`;
}

// The eight bands are held in two vectors: red to green, and aqua to magenta.
const HSL_SKSL = `
const float FULL_TURN = ${2 * Math.PI};
const float HSL_DARKENING_GAIN = 0.35;
const float HSL_LIGHTENING_GAIN = 0.7;
// The ratio of chroma to lightness at which the luminance sliders have half their effect. On gray they have none.
const float HSL_HALF_EFFECT_SATURATION = 0.06;

// Returns the angle of chroma, from 0 to a full turn, within 0.2 degrees. It is several times cheaper than atan.
float getHueAngle(float2 chroma) {
  const float CROSS_WEIGHT = 0.596227;
  float crossTerm = CROSS_WEIGHT * abs(chroma.x * chroma.y);
  float quarterTurns = (crossTerm + chroma.y * chroma.y) / (dot(chroma, chroma) + 2.0 * crossTerm + EPSILON * EPSILON);
  quarterTurns = chroma.x < 0.0 ? 2.0 - quarterTurns : quarterTurns;
  return (chroma.y < 0.0 ? 4.0 - quarterTurns : quarterTurns) * (FULL_TURN / 4.0);
}

// Hue shifts are small enough for the first terms of the Taylor series of cosine and sine.
float2 rotateChroma(float2 chroma, float angle) {
  float square = angle * angle;
  float cosine = 1.0 - square * (0.5 - square / 24.0);
  float sine = angle * (1.0 - square / 6.0);
  return cosine * chroma + sine * float2(-chroma.y, chroma.x);
}

// Blends the hue, saturation and luminance amounts of the two bands around hue. Their weights sum to 1.
float3 getBandAmounts(float hue) {
  hue += hue < ${BAND_HUES[0]} ? FULL_TURN : 0.0;
  float4 warmExits = smoothstep(${formatHues(0)}, ${formatHues(1)}, float4(hue));
  float4 coolExits = smoothstep(${formatHues(4)}, ${formatHues(5)}, float4(hue));
  float4 warmWeights = float4(1.0 + coolExits.w, warmExits.xyz) - warmExits;
  float4 coolWeights = float4(warmExits.w, coolExits.xyz) - coolExits;
  return float3(
    dot(warmWeights, warmHueShifts) + dot(coolWeights, coolHueShifts),
    dot(warmWeights, warmSaturations) + dot(coolWeights, coolSaturations),
    dot(warmWeights, warmLuminances) + dot(coolWeights, coolLuminances));
}

float3 applyHsl(float3 color) {
  float3 lab = encodeOklab(saturate(color));
  float3 amounts = getBandAmounts(getHueAngle(lab.yz));
  float2 chroma = rotateChroma(lab.yz, amounts.x) * (1.0 + amounts.y);

  float chromaSquared = dot(lab.yz, lab.yz);
  float halfEffectChroma = HSL_HALF_EFFECT_SATURATION * lab.x + EPSILON;
  float colorfulness = chromaSquared / (chromaSquared + halfEffectChroma * halfEffectChroma);
  float gain = amounts.z > 0.0 ? HSL_LIGHTENING_GAIN * (1.0 - lab.x) : HSL_DARKENING_GAIN;
  lab = float3(lab.x, chroma) * (1.0 + amounts.z * gain * colorfulness);

  float gray = lab.x * lab.x * lab.x;
  return fitToGamut(gray, decodeOklab(lab) - gray);
}`;

export function createHslStage(frame: Frame): GradeStage | null {
  'worklet';
  const { hsl } = frame.editStack;
  const hueShifts = hsl.map(({ h }, index) => {
    const gapIndex = h > 0 ? index : (index + hsl.length - 1) % hsl.length;
    return (h / 100) * MAX_HUE_SHIFT_FRACTION * BAND_GAPS[gapIndex];
  });
  const saturations = hsl.map(({ s }) => s / 100);
  const luminances = hsl.map(({ l }) => l / 100);
  if (!isOperationActive(frame, 'hsl', [...hueShifts, ...saturations, ...luminances])) return null;
  return {
    encoding: 'linear',
    uniforms: {
      warmHueShifts: hueShifts.slice(0, 4),
      coolHueShifts: hueShifts.slice(4),
      warmSaturations: saturations.slice(0, 4),
      coolSaturations: saturations.slice(4),
      warmLuminances: luminances.slice(0, 4),
      coolLuminances: luminances.slice(4),
    },
    definitions: [CHANNELS_SKSL, GAMUT_SKSL, OKLAB_SKSL, HSL_SKSL],
    statement: 'color = applyHsl(color);',
  };
}
