import { throwIfAborted, type TaskOptions } from '../domain/async';
import { getClipFrameRect, isClipVisible, type Composition, type CompositionClip } from '../domain/composition';
import { intersectRects, splitIntoTiles, toPixelRect, type Rect, type Size } from '../domain/geometry';
import type { PositionedFrame } from '../render/drawFrame';
import type { SourceImage } from '../render/frame';
import type { Graphics } from '../render/layers/graphics';
import { renderTile, TILE_EDGE } from '../render/offscreen';
import { getOverviewRegion, getSourceRegion } from '../render/sourceRegion';
import type { EncodeOptions, ImageWriter } from '../services/ImageCodec';
import type { AppServices } from './AppServices';
import { loadGraphics } from './layers/loadLayerResources';
import { addSharedLook, loadRenderResources } from './loadRenderResources';
import { openSourceReader, type SourceReader } from './sourceReader';

/** The share of the reported progress that rendering takes. Encoding takes the rest. */
const RENDER_PROGRESS_SHARE = 0.85;

export interface StillRequest extends TaskOptions {
  composition: Composition;
  size: Size;
  outputPath: string;
  encodeOptions: EncodeOptions;
}

interface ClipReader {
  /** Returns the part of the clip inside `tile`, or null if there is none. The caller disposes its source image. */
  readFrame(tile: Rect): Promise<PositionedFrame | null>;
  close(): void;
}

/** One of several clips reopens its source for each tile, so a template holds only one original at a time. */
async function openClipReader(
  services: AppServices,
  { composition, size }: StillRequest,
  clip: CompositionClip,
): Promise<ClipReader> {
  const { editStack } = clip;
  const { x, y, ...frameSize } = getClipFrameRect(composition, clip, size);
  const resources = await addSharedLook(services, composition, await loadRenderResources(services, editStack));
  const clipRect = toPixelRect(clip.bounds, size);
  const overviewRegion = getOverviewRegion(clip.source, editStack);
  const isOnlyClip = composition.clips.length === 1;
  let reader: SourceReader | undefined;
  let overview: SourceImage | undefined;

  function closeSource(): void {
    reader?.close();
    reader = undefined;
  }

  return {
    async readFrame(tile) {
      const visibleRect = intersectRects(tile, clipRect);
      if (!visibleRect) return null;
      reader ??= await openSourceReader(services, clip.source, editStack.trim.inMs);
      const rectInFrame = { ...visibleRect, x: visibleRect.x - x, y: visibleRect.y - y };
      if (overviewRegion) overview ??= await reader.readRegion(overviewRegion);
      const source = await reader.readRegion(getSourceRegion(clip.source, editStack, frameSize, rectInFrame));
      if (!isOnlyClip) closeSource();
      return { frame: { size: frameSize, source, overview, editStack, resources }, origin: { x, y }, visibleRect };
    },
    close() {
      overview?.image.dispose();
      closeSource();
    },
  };
}

async function renderTilePixels(
  services: AppServices,
  readers: ClipReader[],
  graphics: Graphics,
  size: Size,
  tile: Rect,
): Promise<ArrayBuffer> {
  const frames: PositionedFrame[] = [];
  try {
    for (const reader of readers) {
      const frame = await reader.readFrame(tile);
      if (frame) frames.push(frame);
    }
    return await services.backgroundRuntime.runWorklet(renderTile, tile, [...frames], graphics, size);
  } finally {
    for (const { frame } of frames) frame.source.image.dispose();
  }
}

async function writeTiles(services: AppServices, request: StillRequest, writer: ImageWriter): Promise<void> {
  const readers: ClipReader[] = [];
  try {
    const clips = request.composition.clips.filter((clip) => isClipVisible(clip, 0));
    for (const clip of clips) readers.push(await openClipReader(services, request, clip));
    const graphics = await loadGraphics(services, request.composition, 0);
    const tiles = splitIntoTiles(request.size, TILE_EDGE);
    for (const [index, tile] of tiles.entries()) {
      writer.writeRegion(await renderTilePixels(services, readers, graphics, request.size, tile), tile);
      throwIfAborted(request.signal);
      request.onProgress?.((RENDER_PROGRESS_SHARE * (index + 1)) / tiles.length);
    }
  } finally {
    for (const reader of readers) reader.close();
  }
}

/** Renders the first frame of a composition, tile by tile, to an image file. Call it from a task of the render queue. */
export async function renderStill(services: AppServices, request: StillRequest): Promise<void> {
  const writer = services.imageCodec.createWriter(request.size);
  try {
    await writeTiles(services, request, writer);
    await writer.encodeFile(request.outputPath, request.encodeOptions);
  } finally {
    writer.close();
  }
  throwIfAborted(request.signal);
  request.onProgress?.(1);
}
