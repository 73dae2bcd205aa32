import { plotScope, SCOPE_SAMPLE_SIZE, type ScopePlot, type ScopeType } from '../../domain/scopes';
import { runInFrameScope } from '../renderContext';
import type { SceneClip } from '../scene';
import { resolveSource } from '../videoSource';
import { readGradedPixels } from './gradedPixels';

/** Plots a scope of a photo, or of a video's current frame. Returns null if its decoder has no frame. */
export function measureScope(
  type: ScopeType,
  content: Pick<SceneClip, 'source' | 'editStack' | 'resources' | 'time'>,
): ScopePlot | null {
  'worklet';
  return runInFrameScope(() => {
    const source = resolveSource(content.source);
    return source && plotScope(type, new Uint8Array(readGradedPixels({ ...content, source, size: SCOPE_SAMPLE_SIZE })));
  });
}
