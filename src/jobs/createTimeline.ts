import { createClip } from '../domain/editStack/createClip';
import { NEUTRAL_EDIT_STACK, type Clip } from '../domain/editStack/editStack';
import type { Project } from '../domain/project';
import { describeComposition } from '../domain/projectComposition';
import { createTimelineComposition } from '../domain/timeline/timelineComposition';
import { UserError } from '../domain/userError';
import { createProject, getStoredProject } from '../storage/projectRepository';
import type { Storage } from '../storage/Storage';

/** Returns a clip, with the project's current grade, for each photo and video among `projectIds`. */
export async function loadProjectClips(storage: Storage, projectIds: string[]): Promise<Clip[]> {
  const clips: Clip[] = [];
  for (const projectId of projectIds) {
    const { project, history } = await getStoredProject(storage, projectId);
    if (!history) throw new UserError('editStackTooNew');
    if (project.sourceUri === '') continue;
    // A log clip that was edited without the conversion keeps the grade that the user built on the flat picture.
    const logTo709 = history.present.logTo709 || (project.colorSpace === 'log' && history.undoSteps.length === 0);
    clips.push(createClip(project, { ...history.present, logTo709 }));
  }
  return clips;
}

export function createTimeline(
  storage: Storage,
  { name, folderId }: Pick<Project, 'name' | 'folderId'>,
  clips: Clip[],
): Promise<Project> {
  const editStack = { ...NEUTRAL_EDIT_STACK, clips };
  const source = describeComposition(createTimelineComposition(editStack));
  return createProject(storage, { ...source, name, folderId, type: 'timeline', metadata: {} }, editStack);
}
