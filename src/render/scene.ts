import type { SkCanvas } from '@shopify/react-native-skia';
import { toPixelRect, type Rect, type Size } from '../domain/geometry';
import { drawPositionedFrame } from './drawFrame';
import type { Frame, FrameContent, SourceImage } from './frame';
import { drawWithGraphics, type Graphics } from './layers/graphics';
import { runInFrameScope } from './renderContext';
import { drawTransition, type ActiveTransition } from './transitions/drawTransition';
import { resolveSource, type VideoSource } from './videoSource';

export interface SceneClip extends Pick<Frame, 'editStack' | 'resources' | 'time'> {
  id?: string;
  source: SourceImage | VideoSource;
  /** The clip's whole frame and the part of it that is shown, in fractions of the output. */
  frameBounds: Rect;
  visibleBounds: Rect;
}

/** One instant of a composition, decoded and ready to be drawn at any size on any runtime. */
export interface Scene {
  timeMs: number;
  /** From bottom to top. */
  clips: SceneClip[];
  /** Between the two clips of the scene. */
  transition?: ActiveTransition;
  graphics?: Graphics;
}

function drawSceneClip(canvas: SkCanvas, clip: SceneClip, outputSize: Size, content: FrameContent): void {
  'worklet';
  const source = resolveSource(clip.source);
  if (!source) return;
  const frameRect = toPixelRect(clip.frameBounds, outputSize);
  const frame = { ...clip, source, size: { width: frameRect.width, height: frameRect.height } };
  const visibleRect = toPixelRect(clip.visibleBounds, outputSize);
  drawPositionedFrame(canvas, { frame, origin: frameRect, visibleRect }, content);
}

function drawSceneClips(canvas: SkCanvas, scene: Scene, outputSize: Size, content: FrameContent): void {
  'worklet';
  runInFrameScope(() => {
    const drawings = scene.clips.map((clip) => (target: SkCanvas) => drawSceneClip(target, clip, outputSize, content));
    if (scene.transition) drawTransition(canvas, scene.transition, outputSize, drawings, content);
    else for (const drawClip of drawings) drawClip(canvas);
  });
}

export function drawScene(canvas: SkCanvas, scene: Scene, outputSize: Size): void {
  'worklet';
  drawWithGraphics(canvas, scene.graphics, outputSize, (content) => drawSceneClips(canvas, scene, outputSize, content));
}
