import { listFiles } from '../../test/fakes/nodeFileSystem';
import { openTestServices } from '../../test/fakes/testServices';
import { openDatabase } from './openDatabase';
import { schema } from './schema';

async function createServicesAtVersion(version) {
  const services = await openTestServices();
  await services.fileSystem.writeBytes(
    `${services.fileSystem.documentsDirectory}/database-version`,
    Uint32Array.of(version).buffer,
  );
  return services;
}

test('a database of a newer release is refused without being opened', async () => {
  const services = await createServicesAtVersion(schema.version + 1);
  const openAdapter = jest.spyOn(services.databaseDriver, 'openAdapter');
  await expect(openDatabase(services)).rejects.toThrow('databaseTooNew');
  expect(openAdapter).not.toHaveBeenCalled();
});

test('a database of an older release is copied before it is opened', async () => {
  const services = await createServicesAtVersion(schema.version - 1);
  await openDatabase(services);
  expect(await listFiles(services.fileSystem.documentsDirectory)).toContain(
    `backups/schema-${schema.version - 1}/library.db`,
  );
});
