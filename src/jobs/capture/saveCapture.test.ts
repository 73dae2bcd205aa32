import { copyFile, writeFile } from 'node:fs/promises';
import { createFakeSession } from '../../../test/fakes/fakeCamera';
import { createStorageRoot, openTestServices, readLiveQuery } from '../../../test/fakes/testServices';
import { DEFAULT_CAMERA_SETTINGS } from '../../domain/camera/cameraSettings';
import { UserError } from '../../domain/userError';
import { listCaptureDirectories } from '../../storage/pendingCaptures';
import { getStoredProject, observeProjects } from '../../storage/projectRepository';
import { recordCapture } from './recordCapture';
import { recoverCaptures, saveCapture } from './saveCapture';

const WRITE_METHODS = ['createDirectory', 'copyFile', 'moveFile', 'deletePath'];
/** Saving a RAW+JPEG capture makes this many calls to `WRITE_METHODS`. */
const WRITE_COUNT = 13;

let rootDirectory;
let services;
beforeEach(async () => {
  rootDirectory = createStorageRoot();
  services = await openTestServices({}, rootDirectory);
});

function takeCapture(settings = {}, sessionOverrides = {}) {
  const session = createFakeSession(settings.format, sessionOverrides);
  const stopController = new AbortController();
  stopController.abort();
  return recordCapture(services, session, { ...DEFAULT_CAMERA_SETTINGS, ...settings }, stopController.signal);
}

async function getProjectsAfterRestart() {
  const restarted = await openTestServices({}, rootDirectory);
  await recoverCaptures(restarted);
  return readLiveQuery(observeProjects(restarted, 10));
}

/** A full disk and a terminated process look alike on disk: no write succeeds after some point. */
function failWritesFrom(failingIndex) {
  const fileSystem = { ...services.fileSystem };
  let index = 0;
  for (const name of WRITE_METHODS) {
    fileSystem[name] = (...args) =>
      index++ >= failingIndex ? Promise.reject(new Error('ENOSPC')) : services.fileSystem[name](...args);
  }
  return { ...services, fileSystem };
}

test('the grade is stored in the edit stack', async () => {
  const grade = { ...DEFAULT_CAMERA_SETTINGS.grade, lookId: 'look', lookStrength: 40 };
  const { project } = await saveCapture(services, await takeCapture({ grade }));
  expect((await getStoredProject(services, project.id)).history.present).toMatchObject(grade);
});

test('RAW+JPEG is one project, one counted capture and two gallery files', async () => {
  const { project } = await saveCapture(services, await takeCapture({ format: 'rawJpeg' }));
  expect(project).toMatchObject({ sourceUri: expect.stringMatching(/jpe?g$/), rawUri: expect.stringMatching(/dng$/) });
  expect(services.captureTrial.counter.getValue().cameraCapturesThisMonth).toBe(1);
  expect(services.gallery.saveFile).toHaveBeenCalledTimes(2);
});

test.each([
  ['apple_log', 'log'],
  [null, 'rec709'],
])('a video that preferred log records the encoding %s of its session', async (encoding, colorSpace) => {
  const { project } = await saveCapture(
    services,
    await takeCapture({ format: 'video', prefersLog: true }, { encoding }),
  );
  expect(project).toMatchObject({ sourceEncoding: encoding, colorSpace });
});

test('the graded copy is a second gallery file', async () => {
  await saveCapture(services, await takeCapture({ savesGradedCopy: true }));
  expect(services.gallery.saveFile).toHaveBeenCalledTimes(2);
});

test.each([...Array(WRITE_COUNT).keys()])(
  'a capture appears once after termination or a full disk at write %i',
  async (index) => {
    const directory = await takeCapture({ format: 'rawJpeg' });
    await expect(saveCapture(failWritesFrom(index), directory)).rejects.toThrow('ENOSPC');
    expect(await getProjectsAfterRestart()).toMatchObject([{ raw: { jpegSize: expect.anything() } }]);
    expect(await listCaptureDirectories(services.fileSystem)).toEqual([]);
  },
);

test('a denied gallery is reported and leaves the capture in the Library', async () => {
  services.gallery.saveFile.mockRejectedValue(new UserError('galleryPermissionDenied'));
  expect((await saveCapture(services, await takeCapture())).galleryError).toMatchObject({
    code: 'galleryPermissionDenied',
  });
  expect(await getProjectsAfterRestart()).toHaveLength(1);
});

test('a failed capture is not counted and leaves no files', async () => {
  await expect(takeCapture({}, { capturePhoto: () => Promise.reject(new Error('ENOSPC')) })).rejects.toThrow('ENOSPC');
  expect(services.captureTrial.counter.getValue()).toBeNull();
  expect(await listCaptureDirectories(services.fileSystem)).toEqual([]);
});

test('a recording that ends in an error is kept if its file is complete', async () => {
  async function recordVideo(basePath) {
    await copyFile('test/fixtures/video/counter.mp4', `${basePath}.mp4`);
    throw new Error('The session was interrupted');
  }
  await takeCapture({ format: 'video' }, { recordVideo });
  expect(await getProjectsAfterRestart()).toMatchObject([{ type: 'video' }]);
});

test('a file that termination left empty is discarded', async () => {
  await takeCapture({}, { capturePhoto: (basePath) => writeFile(`${basePath}.jpg`, '') });
  expect(await getProjectsAfterRestart()).toEqual([]);
  expect(await listCaptureDirectories(services.fileSystem)).toEqual([]);
});
