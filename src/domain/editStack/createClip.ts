import * as v from 'valibot';
import { createId } from '../id';
import type { Project } from '../project';
import { clipFieldsSchema } from './clip';
import type { Clip, EditStack } from './editStack';

/** Returns a clip with a copy of a project's source description and edits, so that it outlives the project. */
export function createClip(project: Project, editStack: EditStack): Clip {
  const { id, folderId, type, name, metadata, editStackId, createdAt, updatedAt, ...source } = project;
  return { ...v.parse(clipFieldsSchema, { id: createId(), source }), editStack };
}
