import { throwIfAborted, type TaskOptions } from '../domain/async';
import { copyLook, getPasteChanges, LOOK_PARTS } from '../domain/editStack/copiedLook';
import type { EditStack } from '../domain/editStack/editStack';
import { UNIT_RECT } from '../domain/geometry';
import { recordStep } from '../domain/history';
import { PLANE_EDGE } from '../domain/match/alignPlanes';
import { matchLighting, measureLighting, type Lighting } from '../domain/match/matchLighting';
import type { Project } from '../domain/project';
import { UserError } from '../domain/userError';
import { readSourceColors } from '../render/analysis/sourceColors';
import { NO_RENDER_RESOURCES } from '../render/frame';
import { updateEditHistories } from '../storage/projectBatchRepository';
import { getStoredProject } from '../storage/projectRepository';
import { toBatchEdit, type BatchEdit } from './applyLook';
import type { AppServices } from './AppServices';
import { loadSourceImage } from './sourceReader';

const DECODED_EDGE = 128;

/** A log clip can match other pictures only after its conversion. */
function needsLogConversion(project: Project, editStack: EditStack): boolean {
  return editStack.logTo709 || project.colorSpace === 'log' || editStack.sourceOverride.encoding !== null;
}

/** Returns null for a timeline or a template. */
async function measureProject(services: AppServices, projectId: string) {
  const { project, history } = await getStoredProject(services, projectId);
  if (!history) throw new UserError('editStackTooNew');
  if (project.sourceUri === '') return null;
  const editStack = { ...history.present, logTo709: needsLogConversion(project, history.present) };
  const middleMs = (editStack.trim.inMs + (editStack.trim.outMs ?? project.durationMs ?? 0)) / 2;
  const colors = await services.renderQueue.runTask('interactive', async () => {
    const image = await loadSourceImage(services, project, DECODED_EDGE, middleMs);
    const source = { ...image, sourceSize: { width: PLANE_EDGE, height: PLANE_EDGE } };
    return services.backgroundRuntime.runWorklet(
      readSourceColors,
      { source, editStack, resources: NO_RENDER_RESOURCES },
      UNIT_RECT,
      PLANE_EDGE,
    );
  });
  return { editStack, statistics: measureLighting(colors) };
}

/** Gives the photos and clips among `projectIds` the look of a reference, each with its own exposure and white balance. */
export async function matchSet(
  services: AppServices,
  referenceId: string,
  projectIds: string[],
  { signal, onProgress }: TaskOptions = {},
): Promise<BatchEdit> {
  const reference = await measureProject(services, referenceId);
  if (!reference) throw new Error(`The reference ${referenceId} is not a photo or a clip`);
  const corrections = new Map<string, Lighting>();
  for (const [index, projectId] of projectIds.entries()) {
    const measured = projectId === referenceId ? null : await measureProject(services, projectId);
    if (measured)
      corrections.set(
        projectId,
        await matchLighting(measured.statistics, reference.statistics, reference.editStack.adjustments),
      );
    throwIfAborted(signal);
    onProgress?.((index + 1) / projectIds.length);
  }

  const look = copyLook(reference.editStack, LOOK_PARTS);
  const projects = await updateEditHistories(services, [...corrections.keys()], (history, project) => {
    const changes = getPasteChanges(history.present, {
      ...look,
      adjustments: { ...look.adjustments, ...corrections.get(project.id) },
    });
    return recordStep(history, { ...changes, logTo709: needsLogConversion(project, history.present) });
  });
  return toBatchEdit(projects);
}
