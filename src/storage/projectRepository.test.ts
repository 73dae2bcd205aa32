import { listFiles } from '../../test/fakes/nodeFileSystem';
import { createStorageRoot, importTestPhoto, openTestServices } from '../../test/fakes/testServices';
import { NEUTRAL_EDIT_STACK } from '../domain/editStack/editStack';
import { createHistory, recordStep, undoStep } from '../domain/history';
import { getProjectThumbnail } from '../jobs/projectThumbnail';
import { createProject, deleteProjects, getStoredProject, saveEditHistory } from './projectRepository';

const neutralHistory = createHistory(NEUTRAL_EDIT_STACK);

async function markStackAsNewer({ database }, project) {
  const record = await database.get('edit_stacks').find(project.editStackId);
  await database.write(() => record.update(() => (record.formatVersion += 1)));
}

test('undo and redo steps survive a restart', async () => {
  const rootDirectory = createStorageRoot();
  const services = await openTestServices({}, rootDirectory);
  const project = await importTestPhoto(services);
  const history = undoStep(recordStep(recordStep(neutralHistory, { lookStrength: 10 }), { lookStrength: 20 }));
  await saveEditHistory(services, project.id, history);

  const restartedServices = await openTestServices({}, rootDirectory);
  expect((await getStoredProject(restartedServices, project.id)).history).toEqual(history);
});

test('an edit stack of a newer release cannot be overwritten', async () => {
  const services = await openTestServices();
  const project = await importTestPhoto(services);
  await markStackAsNewer(services, project);
  await expect(saveEditHistory(services, project.id, neutralHistory)).rejects.toThrow('editStackTooNew');
});

test('deleting a project removes its stack, its original and its cached files', async () => {
  const services = await openTestServices();
  const project = await importTestPhoto(services);
  await getProjectThumbnail(services, project);
  await deleteProjects(services, [project.id]);

  expect(await services.database.get('edit_stacks').query().fetchCount()).toBe(0);
  expect(await listFiles(services.fileSystem.documentsDirectory)).not.toContain(project.sourceUri);
  expect(await listFiles(services.fileSystem.cacheDirectory)).toEqual([]);
});

test('deleting a project keeps an original that another project uses', async () => {
  const services = await openTestServices();
  const { id, editStackId, createdAt, updatedAt, ...fields } = await importTestPhoto(services);
  await createProject(services, fields, NEUTRAL_EDIT_STACK);
  await deleteProjects(services, [id]);
  expect(await listFiles(services.fileSystem.documentsDirectory)).toContain(fields.sourceUri);
});
