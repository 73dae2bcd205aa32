import { Skia, type SkCanvas, type SkShader } from '@shopify/react-native-skia';
import type { Transition } from '../../domain/editStack/clip';
import type { Size } from '../../domain/geometry';
import type { FrameContent } from '../frame';
import { renderDrawingPass } from '../passes/pass';
import { createShader, drawShader } from '../shader';
import { TRANSITION_COMMON_SKSL, TRANSITION_SKSL } from './transitionSksl';

export interface ActiveTransition extends Transition {
  /** From 0 to 1. */
  progress: number;
}

type Drawing = (canvas: SkCanvas) => void;

function renderOverBlack(draw: Drawing, size: Size): SkShader {
  'worklet';
  const drawOpaque: Drawing = (canvas) => {
    canvas.drawColor(Skia.Color('black'));
    draw(canvas);
  };
  return renderDrawingPass(drawOpaque, size, 'linear');
}

export function drawTransition(
  canvas: SkCanvas,
  { type, progress, seed }: ActiveTransition,
  size: Size,
  [drawOutgoing, drawIncoming]: Drawing[],
  content: FrameContent,
): void {
  'worklet';
  // Stray light on a matte would enlarge the subject.
  const strayLight = content === 'image' ? 1 : 0;
  const code = {
    uniforms: { frameSize: [size.width, size.height], progress, seed, strayLight },
    children: { outgoing: renderOverBlack(drawOutgoing, size), incoming: renderOverBlack(drawIncoming, size) },
    definitions: [TRANSITION_COMMON_SKSL],
  };
  drawShader(canvas, createShader([code], TRANSITION_SKSL[type]), size);
}
