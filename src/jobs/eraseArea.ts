import { eraseEndpoint, MAX_ERASE_EDGE } from '@color-grading/contract';
import { throwIfAborted, type TaskOptions } from '../domain/async';
import type { PatchLayer } from '../domain/editStack/patchLayer';
import {
  expandRect,
  getBoundingRect,
  getLongEdge,
  intersectRects,
  scaleSize,
  toFractionRect,
  toPixelRect,
  type Size,
} from '../domain/geometry';
import { createId } from '../domain/id';
import type { Stroke } from '../domain/selection/stroke';
import { UserError } from '../domain/userError';
import { decodePatch, renderEraseRequest } from '../render/operations/patches/eraseImages';
import type { SourceRegion } from '../render/sourceRegion';
import { writeEditFile } from '../storage/editFiles';
import type { AppServices } from './AppServices';
import { runWithSourceFrame, type EditedMedia } from './sourceFrame';

const TIMEOUT_MS = 30_000;
/** The surroundings from which the model fills: this share of the brushed area's size, and at least 128 px. */
const CONTEXT_FRACTION = 0.5;
const MIN_CONTEXT_PIXELS = 128;
/** Rounding a scaled region outward adds up to this many pixels. */
const ROUNDING_PIXELS = 3;
const REQUEST_SENT_PROGRESS = 0.3;
const PATCH_RECEIVED_PROGRESS = 0.9;

/** Returns the crop around `strokes` that is sent to the server. It has full resolution unless it exceeds the limit. */
export function getEraseRegion({ width, height }: Size, strokes: Stroke[]): SourceRegion {
  const sourceRect = { x: 0, y: 0, width, height };
  const strokeRects = strokes.map(({ points, radiusFraction }) => {
    const bounds = getBoundingRect(points.map((point) => ({ ...point, width: 0, height: 0 })));
    return expandRect(toPixelRect(bounds, sourceRect), radiusFraction * getLongEdge(sourceRect));
  });
  const brushedRect = intersectRects(getBoundingRect(strokeRects), sourceRect);
  if (!brushedRect) throw new UserError('nothingToErase');
  const margin = Math.max(MIN_CONTEXT_PIXELS, CONTEXT_FRACTION * getLongEdge(brushedRect));
  const cropRect = intersectRects(expandRect(brushedRect, margin), sourceRect) ?? brushedRect;
  if (getLongEdge(cropRect) <= MAX_ERASE_EDGE) return { scaledSize: { width, height }, region: cropRect };
  const scaledSize = scaleSize(sourceRect, (MAX_ERASE_EDGE - ROUNDING_PIXELS) / getLongEdge(cropRect));
  const region = expandRect(toPixelRect(toFractionRect(cropRect, sourceRect), scaledSize), 0);
  return { scaledSize, region: intersectRects(region, { x: 0, y: 0, ...scaledSize }) ?? region };
}

/** Has the server fill in the area under `strokes`, stores the result, and returns its layer. */
export async function eraseArea(
  services: AppServices,
  media: EditedMedia,
  strokes: Stroke[],
  { signal, onProgress }: TaskOptions = {},
): Promise<PatchLayer> {
  const { api, backgroundRuntime, fileSystem } = services;
  const sourceRegion = getEraseRegion(media.mediaSource, strokes);
  const request = await runWithSourceFrame(services, media, sourceRegion, (frame) =>
    backgroundRuntime.runWorklet(renderEraseRequest, frame, sourceRegion, strokes),
  );
  onProgress?.(REQUEST_SENT_PROGRESS);
  const { patchBase64 } = await api.sendUserRequest(eraseEndpoint, request, { timeoutMs: TIMEOUT_MS, signal });
  onProgress?.(PATCH_RECEIVED_PROGRESS);
  const png = await backgroundRuntime.runWorklet(decodePatch, patchBase64);
  throwIfAborted(signal);
  return {
    id: createId(),
    kind: 'patch',
    bitmapUri: await writeEditFile(fileSystem, 'png', png),
    bounds: toFractionRect(sourceRegion.region, sourceRegion.scaledSize),
  };
}
