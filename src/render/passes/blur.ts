/** The kernel is cut off at this many standard deviations. */
const KERNEL_EXTENT = 2;

/**
 * Returns the SkSL of `float3 <name>(float2 position)`: the Gaussian mean, over `radius` pixels on each side, of the
 * function `float3 <sampleName>(float2 position)`. That function decodes a pass, so the mean has full precision. The cost
 * is quadratic in `radius`: widen a blur by lowering the resolution of its pass.
 */
export function getBlurSksl(name: string, sampleName: string, radius: number): string {
  'worklet';
  const falloff = 0.5 * (KERNEL_EXTENT / radius) ** 2;
  return `
float3 ${name}(float2 position) {
  float4 sum = float4(0.0);
  for (int y = -${radius}; y <= ${radius}; y++) {
    for (int x = -${radius}; x <= ${radius}; x++) {
      float2 offset = float2(x, y);
      sum += exp(-${falloff.toFixed(6)} * dot(offset, offset)) * float4(${sampleName}(position + offset), 1.0);
    }
  }
  return sum.rgb / sum.a;
}`;
}
