import { isOperationActive, type Frame } from '../../frame';
import type { GradeStage } from '../../gradeStage';

const VIGNETTE_SKSL = `
// As a fraction of the distance from the center to a corner.
const float VIGNETTE_START_RADIUS = 0.3;
const float VIGNETTE_CORNER_OPACITY = 0.75;

// point is in fractions of the frame. amount is from -1, which darkens the corners, to 1, which lightens them.
float3 applyVignette(float3 color, float2 point, float amount) {
  float radius = length(point - 0.5) * sqrt(2.0);
  float opacity = abs(amount) * VIGNETTE_CORNER_OPACITY * smoothstep(VIGNETTE_START_RADIUS, 1.0, radius);
  return mix(saturate(color), float3(step(0.0, amount)), opacity);
}`;

/** The vignette follows the crop. */
export function createVignetteStage(frame: Frame): GradeStage | null {
  'worklet';
  const { vignette } = frame.editStack.adjustments;
  if (!isOperationActive(frame, 'vignette', [vignette])) return null;
  return {
    encoding: 'display',
    uniforms: { vignetteAmount: vignette / 100, vignetteFrameSize: [frame.size.width, frame.size.height] },
    definitions: [VIGNETTE_SKSL],
    statement: 'color = applyVignette(color, position / vignetteFrameSize, vignetteAmount);',
    isSpatial: true,
  };
}
