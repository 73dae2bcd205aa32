import { createPickedFile, openTestServices } from '../../test/fakes/testServices';
import { createCubeText } from '../../test/support/cubeText';
import { importLut } from './importLut';

test('a LUT takes its name and size from its file', async () => {
  expect(await importLut(await openTestServices(), createPickedFile('Teal.CUBE', createCubeText(5)))).toMatchObject({
    name: 'Teal',
    size: 5,
  });
});

test('a file above 8 MiB is refused without being read', async () => {
  const services = await openTestServices();
  const readText = jest.spyOn(services.fileSystem, 'readText');
  await expect(
    importLut(services, createPickedFile('large.cube', Buffer.alloc(8 * 2 ** 20 + 1))),
  ).rejects.toMatchObject({ code: 'lutTooLarge', params: { maxMegabytes: 8 } });
  expect(readText).not.toHaveBeenCalled();
});
