import { listFiles } from '../../test/fakes/nodeFileSystem';
import { importInvertingLut, importTestPhoto, openTestServices } from '../../test/fakes/testServices';
import { NEUTRAL_EDIT_STACK } from '../domain/editStack/editStack';
import { createHistory, recordStep, undoStep } from '../domain/history';
import { getUserLookId } from '../domain/look';
import { deleteProjects, saveEditHistory } from './projectRepository';
import { deleteUserLut } from './userLutRepository';

let services, project, userLut, historyWithLut;

beforeEach(async () => {
  services = await openTestServices();
  project = await importTestPhoto(services);
  userLut = await importInvertingLut(services);
  historyWithLut = recordStep(createHistory(NEUTRAL_EDIT_STACK), { lookId: getUserLookId(userLut.id) });
});

test('deleting an unused LUT removes its file', async () => {
  await deleteUserLut(services, userLut.id);
  expect(await listFiles(services.fileSystem.documentsDirectory)).not.toContain(userLut.fileUri);
});

test('deleting a LUT keeps the file that a redo step needs', async () => {
  await saveEditHistory(services, project.id, undoStep(historyWithLut));
  await deleteUserLut(services, userLut.id);
  expect(await listFiles(services.fileSystem.documentsDirectory)).toContain(userLut.fileUri);
});

test('the file of a deleted LUT goes with the last project that uses it', async () => {
  await saveEditHistory(services, project.id, historyWithLut);
  await deleteUserLut(services, userLut.id);
  await deleteProjects(services, [project.id]);
  expect(await listFiles(services.fileSystem.documentsDirectory)).not.toContain(userLut.fileUri);
});
