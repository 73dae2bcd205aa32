import { Skia, type SkSurface } from '@shopify/react-native-skia';
import type { Size } from '../domain/geometry';
import type { MediaWriter } from '../services/VideoCodec';
import { getRenderContext } from './renderContext';
import { drawScene, type Scene } from './scene';

function getVideoSurface({ width, height }: Size): SkSurface {
  'worklet';
  const context = getRenderContext();
  if (context.videoSurface?.width() !== width || context.videoSurface.height() !== height) {
    context.videoSurface?.dispose();
    context.videoSurface = Skia.Surface.MakeOffscreen(width, height);
  }
  if (!context.videoSurface) throw new Error(`Cannot create a ${width}×${height} video surface`);
  return context.videoSurface;
}

/** Draws `scene` on the runtime's reused video surface and passes that to a writer's `appendFrame`. */
export function encodeScene(scene: Scene, size: Size, appendFrame: MediaWriter['appendFrame']): void {
  'worklet';
  const surface = getVideoSurface(size);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('black'));
  drawScene(canvas, scene, size);
  appendFrame(surface, scene.timeMs);
}
