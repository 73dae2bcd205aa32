import { useCallback } from 'react';
import { useServices } from '../../context/services';
import { useAsync } from '../../context/useAsync';
import { getCroppedSize } from '../../domain/editStack/crop';
import type { EditStack } from '../../domain/editStack/editStack';
import { intersectRects, toFractionRect, type Rect, type Size } from '../../domain/geometry';
import type { MediaSource } from '../../domain/project';
import { loadSourceRegion } from '../../jobs/sourceReader';
import type { SourceImage } from '../../render/frame';
import { getSourceRegion, type SourceRegion } from '../../render/sourceRegion';
import { getFrameRect, type Viewport } from './viewport';

interface DetailRequest {
  sourceRegion: SourceRegion;
  /** The part of the frame that the region serves, in fractions. */
  frameBounds: Rect;
}

export interface DetailRegion {
  source: SourceImage;
  frameBounds: Rect;
}

function getDetailRequest(
  source: MediaSource,
  editStack: EditStack,
  viewport: Viewport,
  pixelSize: Size,
): DetailRequest | null {
  const { x, y, ...frameSize } = getFrameRect(viewport, getCroppedSize(source, editStack.crop), pixelSize);
  const visibleRect = intersectRects({ x: -x, y: -y, ...pixelSize }, { x: 0, y: 0, ...frameSize });
  if (!visibleRect) return null;
  return {
    sourceRegion: getSourceRegion(source, editStack, frameSize, visibleRect),
    frameBounds: toFractionRect(visibleRect, frameSize),
  };
}

interface DetailOptions {
  mediaSource: MediaSource;
  preview: SourceImage;
  editStack: EditStack;
  viewport: Viewport;
  /** The view in device pixels. */
  pixelSize: Size;
}

/** Decodes the visible part of the original when zoom or a crop shows more pixels than `preview` has. */
export function useDetailRegion({
  mediaSource,
  preview,
  editStack,
  viewport,
  pixelSize,
}: DetailOptions): DetailRegion | null {
  const services = useServices();
  // A paused clip is already drawn from its original.
  const request = mediaSource.video ? null : getDetailRequest(mediaSource, editStack, viewport, pixelSize);
  const needsDetail = request !== null && request.sourceRegion.scaledSize.width > preview.image.width();
  // Serialized, so that an edit that needs the same region decodes nothing.
  const requestJson = needsDetail ? JSON.stringify(request) : null;

  const loadDetail = useCallback(
    async (signal: AbortSignal) => {
      if (requestJson === null) return null;
      const { sourceRegion, frameBounds } = JSON.parse(requestJson) as DetailRequest;
      const loadRegion = () => loadSourceRegion(services, mediaSource, sourceRegion);
      return {
        requestJson,
        frameBounds,
        source: await services.renderQueue.runTask('interactive', loadRegion, signal),
      };
    },
    [services, mediaSource, requestJson],
  );
  const detail = useAsync(loadDetail).value;
  return detail?.requestJson === requestJson ? detail : null;
}
