import { recoverCaptures } from '../../src/jobs/capture/saveCapture';
import { observeUserLuts } from '../../src/storage/userLutRepository';
import { listFiles } from '../fakes/nodeFileSystem';
import {
  createStorageRoot,
  importInvertingLut,
  importTestClip,
  importTestPhoto,
  openTestServices,
  readLiveQuery,
} from '../fakes/testServices';
import { injectFault } from './injectFault';
import { copyStorageRoot, hashFiles, readProjects, renderProject } from './library';
import { OPERATIONS } from './operations';

const initialDirectory = createStorageRoot();
let initialState;

async function describeRows(storage) {
  const projects = Object.values(await readProjects(storage));
  return {
    projects: projects.map(({ project, history }) => ({ type: project.type, undoStepCount: history.undoSteps.length })),
    lutNames: (await readLiveQuery(observeUserLuts(storage))).map(({ name }) => name),
  };
}

/** Launches the app on `rootDirectory`, and returns its rows, its files and the render of every project. */
async function readStateAfterRestart(rootDirectory) {
  const services = await openTestServices({}, rootDirectory);
  await recoverCaptures(services);
  const { fileSystem } = services;
  const state = {
    rows: await describeRows(services),
    documents: await hashFiles(fileSystem, fileSystem.documentsDirectory),
    cachedFiles: await listFiles(fileSystem.cacheDirectory),
    renderHashes: [],
  };
  for (const stored of Object.values(await readProjects(services)))
    state.renderHashes.push(await fileSystem.getFileHash(await renderProject(services, stored)));
  return state;
}

async function runAndRestart(operation, fault, faultIndex) {
  const rootDirectory = copyStorageRoot(initialDirectory);
  const services = await openTestServices({}, rootDirectory);
  const result = await injectFault(services, operation, fault, faultIndex);
  return { ...result, services, state: await readStateAfterRestart(rootDirectory) };
}

beforeAll(async () => {
  const services = await openTestServices({}, initialDirectory);
  await importTestPhoto(services);
  await importTestClip(services);
  await importInvertingLut(services);
  initialState = await readStateAfterRestart(copyStorageRoot(initialDirectory));
});

describe.each(Object.entries(OPERATIONS))('%s', (_name, operation) => {
  let completeRun;

  beforeAll(async () => {
    completeRun = await runAndRestart(operation, 'termination', Infinity);
  });

  test('applies completely or not at all if the app is terminated at any write', async () => {
    expect.hasAssertions();
    for (let index = 0; index < completeRun.writeCount; index++) {
      const { state } = await runAndRestart(operation, 'termination', index);
      expect([initialState, completeRun.state]).toContainEqual(state);
    }
  });

  test('applies only if it is acknowledged when the disk fills at any write', async () => {
    expect.hasAssertions();
    for (let index = 0; index < completeRun.writeCount; index++) {
      const { isAcknowledged, services, state } = await runAndRestart(operation, 'fullDisk', index);
      expect(state).toEqual(isAcknowledged ? completeRun.state : initialState);
      expect(await describeRows(services)).toEqual(state.rows);
    }
  });
});
