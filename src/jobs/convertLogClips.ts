import type { Clip, EditChanges } from '../domain/editStack/editStack';
import { recordStep } from '../domain/history';
import { UserError } from '../domain/userError';
import {
  canBeLogClip,
  getEncodingChanges,
  getRecordingFormat,
  type EncodingChoice,
} from '../domain/video/logConversion';
import { updateEditHistories } from '../storage/projectBatchRepository';
import { getEditHistory, getProjectsById } from '../storage/projectRepository';
import type { Storage } from '../storage/Storage';
import { toBatchEdit, type BatchEdit } from './applyLook';
import { getFormatEncoding } from './encodingChoices';

/** A video project, or a clip of a timeline. */
export type LogClip = Pick<Clip, 'id' | 'source' | 'editStack'>;

/** The changes to each clip's edit stack, by its id. */
export type LogConversion = Map<string, EditChanges>;

/** Returns the projects among `projectIds` that can be log clips. */
export async function loadLogClips(storage: Storage, projectIds: string[]): Promise<LogClip[]> {
  const projects = (await getProjectsById(storage, projectIds)).filter(canBeLogClip);
  return Promise.all(
    projects.map(async (project) => {
      const history = await getEditHistory(storage, project);
      if (!history) throw new UserError('editStackTooNew');
      return { id: project.id, source: project, editStack: history.present };
    }),
  );
}

/**
 * Returns the changes that switch Log→709 on, or null if `requestEncoding` is cancelled. That is called once for each
 * recording format without an earlier choice. If all of `clips` are converted already, the choices are requested again.
 */
export async function planLogConversion(
  storage: Storage,
  clips: LogClip[],
  requestEncoding: (clip: LogClip) => Promise<EncodingChoice | null>,
): Promise<LogConversion | null> {
  const isCorrection = clips.every(({ editStack }) => editStack.logTo709);
  const choicesByFormat = new Map<string | null, EncodingChoice>();
  const conversion: LogConversion = new Map();
  for (const clip of clips) {
    const { id, source, editStack } = clip;
    if (source.sourceEncoding || (editStack.sourceOverride.encoding && !isCorrection)) {
      conversion.set(id, { logTo709: true });
      continue;
    }
    const format = getRecordingFormat(source);
    const earlierChoice = isCorrection ? undefined : await getFormatEncoding(storage, source);
    const choice = choicesByFormat.get(format) ?? earlierChoice ?? (await requestEncoding(clip));
    if (choice === null) return null;
    choicesByFormat.set(format, choice);
    conversion.set(id, getEncodingChanges(editStack, choice));
  }
  return conversion;
}

/** Applies a `conversion` of projects to all of them or none. */
export async function convertLogProjects(storage: Storage, conversion: LogConversion): Promise<BatchEdit> {
  const projects = await updateEditHistories(storage, [...conversion.keys()], (history, { id }) =>
    recordStep(history, conversion.get(id) ?? {}),
  );
  return toBatchEdit(projects);
}
