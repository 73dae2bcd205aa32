import { importTestPhoto, openTestServices, readLiveQuery } from '../../test/fakes/testServices';
import { createFolder, deleteFolder, observeFolders, renameFolder } from './folderRepository';
import { moveProjects } from './projectBatchRepository';
import { getProjectIds, observeProjects } from './projectRepository';

let services, folder, project;

beforeEach(async () => {
  services = await openTestServices();
  folder = await createFolder(services, 'Trip');
  project = await importTestPhoto(services);
  await moveProjects(services, [project.id], folder.id);
});

test.each(['  ', 'x'.repeat(61)])('the name "%s" is refused', async (name) => {
  await expect(createFolder(services, name)).rejects.toThrow('nameInvalid');
});

test('a renamed Folder keeps its position', async () => {
  await createFolder(services, 'Family');
  await renameFolder(services, folder.id, ' Zagreb ');
  expect((await readLiveQuery(observeFolders(services))).map(({ name }) => name)).toEqual(['Zagreb', 'Family']);
});

test('filtering by Folder excludes other projects', async () => {
  await importTestPhoto(services);
  expect(await getProjectIds(services, { folderId: folder.id })).toEqual([project.id]);
});

test('deleting a Folder keeps its projects', async () => {
  await deleteFolder(services, folder.id);
  expect(await readLiveQuery(observeProjects(services, 10))).toMatchObject([{ id: project.id, folderId: null }]);
});
