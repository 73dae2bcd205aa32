import { getClipFrameRect } from '../../domain/composition';
import type { EditStack } from '../../domain/editStack/editStack';
import { UNIT_RECT, type Size } from '../../domain/geometry';
import type { Scene } from '../../render/scene';

/** Returns `scene` with the layers, framing and look strength of `liveStack`, which runs ahead of it during a gesture. */
export function applyLiveEdits(scene: Scene, liveStack: EditStack, size: Size): Scene {
  'worklet';
  const clips = scene.clips.map((clip) => {
    const liveClip = liveStack.clips.find(({ id }) => id === clip.id);
    if (!liveClip) return clip;
    const { sharedLook } = clip.resources;
    return {
      ...clip,
      frameBounds: getClipFrameRect({ size }, { ...liveClip, bounds: clip.visibleBounds, timing: null }, UNIT_RECT),
      resources: { ...clip.resources, sharedLook: sharedLook && { ...sharedLook, strength: liveStack.lookStrength } },
    };
  });
  if (!scene.graphics) return { ...scene, clips };
  const layers = scene.graphics.layers.map((layer) => liveStack.layers.find(({ id }) => id === layer.id) ?? layer);
  return { ...scene, clips, graphics: { ...scene.graphics, layers } };
}
