import type { SkImage, SkParagraph, SkPicture, SkRuntimeEffect, SkSurface } from '@shopify/react-native-skia';

interface SkiaObject {
  dispose(): void;
}

/** The Skia objects that one runtime owns. GPU contexts are per thread, so runtimes share none of them. */
interface RenderContext {
  /** Compiled shaders by their SkSL source. */
  effects: Map<string, SkRuntimeEffect>;
  frameObjects: SkiaObject[];
  /** Shaped lines of text, from the least to the most recently used. */
  paragraphs?: Map<string, SkParagraph>;
  /** By their height. */
  offscreenSurfaces: Partial<Record<number, SkSurface | null>>;
  videoSurface: SkSurface | null;
  /** The table of the latest curves, so that playback does not rebuild it for each frame. */
  curveTable?: { curvesJson: string; image: SkImage };
  gradeTable?: { key: string; picture: SkPicture };
}

declare global {
  // A worklet captures a copy of a module-level variable, so state that belongs to a runtime must be a global.
  var renderContext: RenderContext | undefined;
}

/** Returns the context of the calling runtime. */
export function getRenderContext(): RenderContext {
  'worklet';
  globalThis.renderContext ??= { effects: new Map(), frameObjects: [], offscreenSurfaces: {}, videoSurface: null };
  return globalThis.renderContext;
}

/** Returns `object`, and disposes it at the end of the enclosing `runInFrameScope`. */
export function disposeAfterFrame<Value extends SkiaObject>(object: Value): Value {
  'worklet';
  getRenderContext().frameObjects.push(object);
  return object;
}

/** Runs `draw` and disposes the objects that it passed to `disposeAfterFrame`. Scopes may nest. */
export function runInFrameScope<Result>(draw: () => Result): Result {
  'worklet';
  const { frameObjects } = getRenderContext();
  const outerObjectCount = frameObjects.length;
  try {
    return draw();
  } finally {
    for (const object of frameObjects.splice(outerObjectCount)) object.dispose();
  }
}
