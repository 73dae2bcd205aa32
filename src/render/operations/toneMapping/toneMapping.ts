import { isOperationActive, type Frame } from '../../frame';
import type { GradeStage } from '../../gradeStage';
import { CHANNELS_SKSL } from '../../sksl/color';
import { getSourceEncoding } from '../source/sourceEncoding';
import { SCENE_RENDERING_SKSL } from './sceneRendering';

const SHOULDER_SKSL = `
const float SHOULDER_START = 0.7;

// A rational shoulder with slope 1 at SHOULDER_START that maps sourceWhite to 1. It is the identity for sourceWhite 1.
float3 compressHighlights(float3 color, float sourceWhite) {
  float2 range = getChannelRange(color);
  float2 excess = max(range - SHOULDER_START, 0.0);
  float compression = 1.0 / (1.0 - SHOULDER_START) - 1.0 / (sourceWhite - SHOULDER_START);
  return remapChannelRange(color, range, min(range, SHOULDER_START) + excess / (1.0 + excess * compression));
}`;

/**
 * Renders a log, HDR or RAW source for the display. In an sRGB source it only rolls off the highlights that positive
 * exposure pushes above white, which would otherwise clip and change hue.
 */
export function createToneMappingStage(frame: Frame): GradeStage | null {
  'worklet';
  if (getSourceEncoding(frame) !== 'srgb') {
    return {
      encoding: 'linear',
      definitions: [CHANNELS_SKSL, SCENE_RENDERING_SKSL],
      statement: 'color = renderScene(color);',
    };
  }
  const headroomEv = Math.max(0, frame.editStack.adjustments.exposure);
  if (!isOperationActive(frame, 'exposure', [headroomEv])) return null;
  return {
    encoding: 'linear',
    uniforms: { exposedWhite: 2 ** headroomEv },
    definitions: [CHANNELS_SKSL, SHOULDER_SKSL],
    statement: 'color = compressHighlights(color, exposedWhite);',
  };
}
