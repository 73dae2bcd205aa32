import SqliteDatabase from 'better-sqlite3';
import { listFiles } from '../../test/fakes/nodeFileSystem';
import { importInvertingLut, importTestPhoto, openTestServices, reopenStorage } from '../../test/fakes/testServices';
import { parseEditStack } from '../domain/editStack/editStack';
import { createHistory } from '../domain/history';
import { getUserLookId } from '../domain/look';
import { getCopiedLook, saveCopiedLook } from '../storage/copiedLookRepository';
import { duplicateProjects } from '../storage/projectBatchRepository';
import { getProjectIds, getStoredProject, saveEditHistory } from '../storage/projectRepository';
import { deleteUserLut } from '../storage/userLutRepository';
import { applyLook, undoBatchEdit } from './applyLook';
import { loadRenderResources } from './loadRenderResources';

const originalStack = parseEditStack({ adjustments: { exposure: 1 }, masks: [{ kind: 'sky' }], crop: { w: 0.5 } });
const look = { lookId: 'film/meadow', lookStrength: 40 };
let services;

beforeEach(async () => {
  services = await openTestServices();
});

async function createProjects(projectCount) {
  let projectIds = [(await importTestPhoto(services)).id];
  await saveEditHistory(services, projectIds[0], createHistory(originalStack));
  while (projectIds.length < projectCount) {
    await duplicateProjects(services, projectIds.slice(0, projectCount - projectIds.length));
    projectIds = await getProjectIds(services, {});
  }
  return projectIds;
}

async function readStacks(storage, projectIds) {
  const stacks = [];
  for (const id of projectIds) stacks.push((await getStoredProject(storage, id)).history.present);
  return stacks;
}

function failAfterStackCount(stackCount) {
  const connection = new SqliteDatabase(services.databaseDriver.filePaths[0]);
  connection.exec(`
    CREATE TRIGGER fail_update BEFORE UPDATE ON edit_stacks
    WHEN (SELECT count(*) FROM edit_stacks WHERE history_json LIKE '%meadow%') = ${stackCount}
    BEGIN SELECT RAISE(ABORT, 'disk full'); END`);
  connection.close();
}

test('applying a look changes no other field', async () => {
  const projectIds = await createProjects(3);
  await applyLook(services, projectIds, look);
  expect(await readStacks(services, projectIds)).toEqual(Array(3).fill({ ...originalStack, ...look }));
});

test('a failure at index 100 of 200 changes no project, in memory or on disk', async () => {
  const projectIds = await createProjects(200);
  failAfterStackCount(100);
  await expect(applyLook(services, projectIds, look)).rejects.toMatchObject({
    message: expect.stringContaining('disk full'),
  });
  expect(await readStacks(services, projectIds)).toEqual(Array(200).fill(originalStack));
  expect(await readStacks(await reopenStorage(services), projectIds)).toEqual(Array(200).fill(originalStack));
});

test('one undo restores every project', async () => {
  const projectIds = await createProjects(3);
  await undoBatchEdit(services, await applyLook(services, projectIds, look));
  expect(await readStacks(services, projectIds)).toEqual(Array(3).fill(originalStack));
});

test('the undo leaves a project that was edited afterwards', async () => {
  const projectIds = await createProjects(1);
  const batchEdit = await applyLook(services, projectIds, look);
  await applyLook(services, projectIds, { lookStrength: 7 });
  await undoBatchEdit(services, batchEdit);
  expect(await readStacks(services, projectIds)).toMatchObject([{ lookStrength: 7 }]);
});

test('the undo leaves a project that already had the look', async () => {
  const projectIds = await createProjects(1);
  await applyLook(services, projectIds, look);
  await undoBatchEdit(services, await applyLook(services, projectIds, look));
  expect(await readStacks(services, projectIds)).toMatchObject([look]);
});

describe('a copied look whose LUT is deleted', () => {
  let userLut;

  beforeEach(async () => {
    userLut = await importInvertingLut(services);
    await saveCopiedLook(services, { lookId: getUserLookId(userLut.id) });
    await deleteUserLut(services, userLut.id);
  });

  test('can still be pasted and rendered', async () => {
    const projectIds = await createProjects(1);
    await applyLook(services, projectIds, await getCopiedLook(services));
    const [editStack] = await readStacks(services, projectIds);
    expect((await loadRenderResources(services, editStack)).look.cube.size).toBe(2);
  });

  test('releases the file when another look is copied', async () => {
    await saveCopiedLook(services, look);
    expect(await listFiles(services.fileSystem.documentsDirectory)).not.toContain(userLut.fileUri);
  });
});
