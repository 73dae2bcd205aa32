/** The hashes follow Dave Hoskins's "Hash without Sine", since SkSL has no bitwise operators and `sin` varies by GPU. */
export const NOISE_SKSL = `
// Both return values from 0 to 1 for an integer cell.
float hashCell(float2 cell) {
  float3 state = fract(cell.xyx * 0.10313);
  state += dot(state, state.yzx + 33.33);
  return fract((state.x + state.y) * state.z);
}

float3 hashCell3(float2 cell) {
  float3 state = fract(cell.xyx * float3(0.10313, 0.10307, 0.09731));
  state += dot(state, state.yxz + 33.33);
  return fract((state.xxy + state.yzz) * state.zyx);
}

// Smooth value noise from -1 to 1.
float getNoise(float2 point) {
  float2 cell = floor(point);
  float2 weight = smoothstep(0.0, 1.0, point - cell);
  float top = mix(hashCell(cell), hashCell(cell + float2(1.0, 0.0)), weight.x);
  float bottom = mix(hashCell(cell + float2(0.0, 1.0)), hashCell(cell + 1.0), weight.x);
  return 2.0 * mix(top, bottom, weight.y) - 1.0;
}`;
