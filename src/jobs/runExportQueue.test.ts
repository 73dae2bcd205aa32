import path from 'node:path';
import {
  createPickedFile,
  createStorageRoot,
  importTestPhoto,
  openTestServices,
  readLiveQuery,
} from '../../test/fakes/testServices';
import { createSolidPng } from '../../test/support/images';
import { trackDecoding } from '../../test/support/trackDecoding';
import { enqueueExportJobs, observeExportJobs, updatePendingJobs } from '../storage/exportJobRepository';
import { deleteProjects } from '../storage/projectRepository';
import { importMedia } from './importMedia';
import { runExportQueue } from './runExportQueue';

const settings = { preset: 'original', border: 'none', omitsPremiumItems: false };
const options = { tier: 'free', describeError: (error) => error.code };
const getSavedNames = ({ gallery }) => gallery.saveFile.mock.calls.map(([filePath]) => path.basename(filePath));
const getJobs = (services) => readLiveQuery(observeExportJobs(services));

async function enqueuePhotos(rootDirectory?) {
  const services = await openTestServices({}, rootDirectory);
  const projects = [];
  for (const name of ['c.png', 'a.png', 'b.png']) projects.push(await importTestPhoto(services, name));
  await enqueueExportJobs(services, projects, settings);
  return { services, projects };
}

test('projects are saved in the order of the queue', async () => {
  const { services } = await enqueuePhotos();
  await runExportQueue(services, options);
  expect(getSavedNames(services)).toEqual(['c.jpg', 'a.jpg', 'b.jpg']);
});

test('the queue records a failure and continues', async () => {
  const { services, projects } = await enqueuePhotos();
  await deleteProjects(services, [projects[1].id]);
  await runExportQueue(services, options);
  expect(await getJobs(services)).toMatchObject([
    { state: 'done' },
    { state: 'failed', error: 'projectDeleted' },
    { state: 'done' },
  ]);
});

test('cancelled jobs are not saved', async () => {
  const { services } = await enqueuePhotos();
  services.gallery.saveFile.mockImplementationOnce(() => updatePendingJobs(services, null, { state: 'cancelled' }));
  await runExportQueue(services, options);
  expect(getSavedNames(services)).toEqual(['c.jpg']);
});

test('after a restart the queue saves only the remaining projects', async () => {
  const rootDirectory = createStorageRoot();
  const { services } = await enqueuePhotos(rootDirectory);
  const controller = new AbortController();
  services.gallery.saveFile.mockImplementationOnce(async () => controller.abort());
  await expect(runExportQueue(services, { ...options, signal: controller.signal })).rejects.toThrow();

  const restartedServices = await openTestServices({}, rootDirectory);
  await runExportQueue(restartedServices, options);
  expect(getSavedNames(restartedServices)).toEqual(['a.jpg', 'b.jpg']);
});

test('the queue holds one original open at a time, whatever its length', async () => {
  const { services, usage } = trackDecoding((await enqueuePhotos()).services);
  await runExportQueue(services, options);
  expect(usage).toMatchObject({ peakReaderCount: 1, openReaderCount: 0 });
});

test('a batch export keeps the capture metadata and removes the location', async () => {
  const encodeFile = jest.fn();
  const services = await openTestServices();
  const createWriter = (size) => ({ ...services.imageCodec.createWriter(size), encodeFile });
  const metadata = { cameraModel: 'X100', location: { latitude: -33.5, longitude: 151.25 } };
  const file = { ...createPickedFile('located.png', await createSolidPng([1, 2, 3])), metadata };
  await enqueueExportJobs(services, [await importMedia(services, file)], settings);
  await runExportQueue({ ...services, imageCodec: { ...services.imageCodec, createWriter } }, options);
  expect(encodeFile.mock.lastCall[1].metadata).toEqual({ cameraModel: 'X100' });
});
