import type { SourceImage } from '../../frame';

const STORED_SIGNAL_SKSL = `
float3 encodeSignal(float3 color) { return color; }
float3 decodeSignal(float3 signal) { return signal; }`;

// A Reinhard curve that reaches 1 at eight times diffuse white.
const LINEAR_SIGNAL_SKSL = `
const float SIGNAL_COMPRESSION = 0.875;

float3 encodeSignal(float3 color) {
  return encodeSrgb(saturate(color / (1.0 + SIGNAL_COMPRESSION * max(color, 0.0))));
}

float3 decodeSignal(float3 signal) {
  float3 compressed = decodeSrgb(signal);
  return compressed / (1.0 - SIGNAL_COMPRESSION * compressed);
}`;

/**
 * Returns the SkSL that converts between samples of `source` and its signal: a form of them that fits 8 bits and that no
 * adjustment changes. Segmentations and patches are stored in terms of the signal. Needs `SRGB_SKSL`.
 */
export function getSignalSksl(source: SourceImage): string {
  'worklet';
  return source.encoding === 'linear' ? LINEAR_SIGNAL_SKSL : STORED_SIGNAL_SKSL;
}
