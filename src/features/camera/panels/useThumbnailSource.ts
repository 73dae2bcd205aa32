import { useEffect, useState } from 'react';
import { measureLuminance } from '../../../domain/camera/metering';
import { toSourceImage } from '../../../render/decodeImage';
import type { SourceImage } from '../../../render/frame';
import { createRasterImage } from '../../../render/image';
import type { ViewfinderFeed } from '../useViewfinder';

const MIN_REFRESH_INTERVAL_MS = 2000;
const MIN_SCENE_CHANGE_EV = 0.25;

/** Returns a still of the scene for the look thumbnails. It changes only with the scene, since each change renders them all. */
export function useThumbnailSource(sample: ViewfinderFeed['sample']): SourceImage | undefined {
  const [source, setSource] = useState<SourceImage>();
  useEffect(() => {
    let shown: { luminance: number; timeMs: number } | undefined;
    function refreshSource() {
      const current = sample.getValue();
      if (!current || (shown && Date.now() - shown.timeMs < MIN_REFRESH_INTERVAL_MS)) return;
      const luminance = measureLuminance(new Uint8Array(current.pixels));
      const hasSceneChanged = !shown || Math.abs(Math.log2(luminance / shown.luminance)) > MIN_SCENE_CHANGE_EV;
      if (!hasSceneChanged) return;
      shown = { luminance, timeMs: Date.now() };
      setSource(toSourceImage(createRasterImage(current.pixels, current.size, 'rgba8')));
    }
    refreshSource();
    return sample.addListener(refreshSource);
  }, [sample]);
  return source;
}
