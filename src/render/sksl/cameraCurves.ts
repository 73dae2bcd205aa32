import { CAMERA_CURVES, type CameraCurve, type CurveSegment } from '../../domain/color/cameraCurves';
import type { CameraEncoding } from '../../domain/color/cameraEncodings';

function formatFloat(value: number): string {
  return `(${value.toExponential(9)})`;
}

function formatPower(base: string, exponent: number): string {
  return exponent === 1 ? `(${base})` : `pow(max(${base}, 0.0), ${formatFloat(exponent)})`;
}

function formatEncode({ exponent, gain, scale, shift, offset }: CurveSegment): string {
  const argument = `${formatFloat(scale)} * value + ${formatFloat(shift)}`;
  return `${formatFloat(gain)} * ${exponent === 'log' ? `log(max(${argument}, 1e-9))` : formatPower(argument, exponent)} + ${formatFloat(offset)}`;
}

function formatDecode({ exponent, gain, scale, shift, offset }: CurveSegment): string {
  const argument = `(value - ${formatFloat(offset)}) * ${formatFloat(1 / gain)}`;
  return `(${exponent === 'log' ? `exp(${argument})` : formatPower(argument, 1 / exponent)} - ${formatFloat(shift)}) * ${formatFloat(1 / scale)}`;
}

/** Returns a function that applies to each channel the first of `expressions` whose cut lies above the value. */
function formatPiecewise(name: string, expressions: string[], cuts: number[]): string {
  const branches = expressions.map((expression, index) =>
    index < cuts.length ? `value < ${formatFloat(cuts[index])} ? ${expression}` : expression,
  );
  return `
float ${name}Channel(float value) {
  return ${branches.join(' : ')};
}

float3 ${name}(float3 color) {
  return float3(${name}Channel(color.r), ${name}Channel(color.g), ${name}Channel(color.b));
}`;
}

function formatCurve(curveId: string, { segments, cuts }: CameraCurve): string {
  const decode = formatPiecewise(
    `${curveId}Decode`,
    segments.map(formatDecode),
    cuts.map((cut) => cut.signal),
  );
  const encode = formatPiecewise(
    `${curveId}Encode`,
    segments.map(formatEncode),
    cuts.map((cut) => cut.linear),
  );
  return decode + encode;
}

const PQ_SKSL = `
// SMPTE ST 2084, with 1 at the reference white of 203 cd/m2 (ITU-R BT.2408).
const float PQ_M1 = 0.1593017578125;
const float PQ_M2 = 78.84375;
const float PQ_C1 = 0.8359375;
const float PQ_C2 = 18.8515625;
const float PQ_C3 = 18.6875;
const float PQ_PEAK = 10000.0 / 203.0;
// PQ encodes display light, which the OOTF of ITU-R BT.2100 relates to scene light.
const float OOTF_GAMMA = 1.2;
const float3 BT2020_LUMA_WEIGHTS = float3(0.2627, 0.678, 0.0593);

float3 applyOotf(float3 color, float gamma) {
  return color * pow(max(dot(color, BT2020_LUMA_WEIGHTS), 1e-9), gamma - 1.0);
}

float3 pqDecode(float3 signal) {
  float3 power = pow(saturate(signal), float3(1.0 / PQ_M2));
  float3 displayLight = PQ_PEAK * pow(max(power - PQ_C1, 0.0) / (PQ_C2 - PQ_C3 * power), float3(1.0 / PQ_M1));
  return applyOotf(displayLight, 1.0 / OOTF_GAMMA);
}

float3 pqEncode(float3 color) {
  float3 power = pow(applyOotf(max(color, 0.0), OOTF_GAMMA) / PQ_PEAK, float3(PQ_M1));
  return pow((PQ_C1 + PQ_C2 * power) / (1.0 + PQ_C3 * power), float3(PQ_M2));
}`;

const segmentedEntries = Object.entries(CAMERA_CURVES).map(([curveId, curve]) => [
  curveId,
  formatCurve(curveId, curve),
]);

/** For each curve, the functions `<id>Decode` and `<id>Encode` between its signal and scene-linear light. */
export const CAMERA_CURVE_SKSL = Object.fromEntries([...segmentedEntries, ['pq', PQ_SKSL]]) as Record<
  CameraEncoding['curve'],
  string
>;
