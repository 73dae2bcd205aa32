import { cpSync } from 'node:fs';
import path from 'node:path';
import { createPhotoExportTask } from '../../src/jobs/exportPhoto';
import { getStoredProject, observeProjects } from '../../src/storage/projectRepository';
import { listFiles } from '../fakes/nodeFileSystem';
import { createStorageRoot, readLiveQuery } from '../fakes/testServices';

const RENDER_SETTINGS = { format: 'png', maxEdge: 64, quality: 100, includesLocation: false };

export function copyStorageRoot(sourceDirectory) {
  const rootDirectory = createStorageRoot();
  cpSync(sourceDirectory, rootDirectory, { recursive: true });
  return rootDirectory;
}

/** Returns every project with its history, by name. */
export async function readProjects(storage) {
  const projects = await readLiveQuery(observeProjects(storage, 100));
  const entries = projects.map(async ({ id, name }) => [name, await getStoredProject(storage, id)]);
  return Object.fromEntries(await Promise.all(entries));
}

/** Returns the path of a small PNG of the project's first frame. */
export async function renderProject(services, { project, history }) {
  const request = { project, editStack: history.present, settings: RENDER_SETTINGS, tier: 'pro' };
  return (await createPhotoExportTask(services, request).renderFile({})).path;
}

/** Identifies each file under `directory` by its subdirectory and content, since file names are random. */
export async function hashFiles(fileSystem, directory) {
  const hashes = (await listFiles(directory)).map(
    async (file) => `${path.dirname(file)} ${await fileSystem.getFileHash(`${directory}/${file}`)}`,
  );
  return (await Promise.all(hashes)).sort();
}
