import { createPhotoComposition, createVideoComposition, type Composition } from './composition';
import type { EditStack } from './editStack/editStack';
import type { MediaSource, Project } from './project';
import { createTemplateComposition } from './template/templateComposition';
import { createTimelineComposition } from './timeline/timelineComposition';

/** Returns what a project of any type shows with `editStack`. */
export function createProjectComposition(
  project: MediaSource & Pick<Project, 'type'>,
  editStack: EditStack,
): Composition {
  if (project.type === 'timeline') return createTimelineComposition(editStack);
  if (project.type === 'template') return createTemplateComposition(editStack);
  if (project.type === 'video') return createVideoComposition(project, editStack);
  return createPhotoComposition(project, editStack);
}

/** Returns the source fields of a timeline or template project, which has no original of its own. */
export function describeComposition({ size, motion }: Composition): MediaSource {
  return {
    ...size,
    durationMs: motion?.durationMs ?? null,
    sourceUri: '',
    rawUri: null,
    colorSpace: 'rec709',
    sourceEncoding: null,
    signalRange: 'full',
  };
}
