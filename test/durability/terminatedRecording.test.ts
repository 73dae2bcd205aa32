import { readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { DEFAULT_CAMERA_SETTINGS } from '../../src/domain/camera/cameraSettings';
import { recordCapture } from '../../src/jobs/capture/recordCapture';
import { recoverCaptures } from '../../src/jobs/capture/saveCapture';
import { listCaptureDirectories } from '../../src/storage/pendingCaptures';
import { createFakeSession } from '../fakes/fakeCamera';
import { createStorageRoot, openTestServices } from '../fakes/testServices';
import { readProjects } from './library';

/** Stands for the part of a recording that its `moov` box indexes. */
const INDEXED_MOVIE = readFileSync('test/fixtures/video/counter.mp4');
const FILE_TYPE_BOX = INDEXED_MOVIE.subarray(0, INDEXED_MOVIE.readUInt32BE(0));
const SAMPLE_BYTES = INDEXED_MOVIE.subarray(INDEXED_MOVIE.indexOf('mdat') + 4).subarray(0, 1000);

function createBoxHeader(type, byteCount) {
  const header = Buffer.alloc(8);
  header.writeUInt32BE(byteCount);
  header.write(type, 4);
  return header;
}

/** A size of 0 extends a box to the end of the file. */
const OPEN_MEDIA_BOX = Buffer.concat([createBoxHeader('wide', 8), createBoxHeader('mdat', 0), SAMPLE_BYTES]);

let rootDirectory;
beforeEach(() => {
  rootDirectory = createStorageRoot();
});
afterEach(() => jest.restoreAllMocks());

/** Starts a recording that writes `chunks` and never ends. */
async function terminateRecording(chunks, { grade = DEFAULT_CAMERA_SETTINGS.grade, encoding = null } = {}) {
  const services = await openTestServices({}, rootDirectory);
  const settings = { ...DEFAULT_CAMERA_SETTINGS, format: 'video', grade };
  const basePath = await new Promise((resolve) => {
    function recordVideo(path) {
      resolve(path);
      return new Promise(() => {});
    }
    const session = createFakeSession('video', { encoding, recordVideo });
    void recordCapture(services, session, settings, new AbortController().signal);
  });
  await writeFile(`${basePath}.mp4`, Buffer.concat(chunks));
}

async function launchApp(prepareServices?) {
  const services = await openTestServices({}, rootDirectory);
  prepareServices?.(services);
  await recoverCaptures(services);
  return {
    gallery: services.gallery,
    projects: Object.values(await readProjects(services)),
    captureDirectories: await listCaptureDirectories(services.fileSystem),
  };
}

test.each([
  ['samples outside any box, as on Android', SAMPLE_BYTES],
  ['an open mdat box, as on iOS', OPEN_MEDIA_BOX],
  ['a truncated moof box', createBoxHeader('moof', 4096)],
])('a recording that ends in %s is imported', async (_description, ending) => {
  await terminateRecording([INDEXED_MOVIE, ending]);
  expect(await launchApp()).toMatchObject({ projects: [{ project: { type: 'video' } }], captureDirectories: [] });
});

test('a recovered recording keeps its grade and its encoding', async () => {
  const grade = { ...DEFAULT_CAMERA_SETTINGS.grade, lookId: 'look' };
  await terminateRecording([INDEXED_MOVIE, OPEN_MEDIA_BOX], { grade, encoding: 'apple_log' });
  expect((await launchApp()).projects).toMatchObject([
    { project: { sourceEncoding: 'apple_log' }, history: { present: { lookId: 'look' } } },
  ]);
});

test.each([
  ['has no moov box yet', [FILE_TYPE_BOX, OPEN_MEDIA_BOX]],
  ['ends inside its moov box', [INDEXED_MOVIE.subarray(0, -100)]],
])('a recording that %s is discarded', async (_description, chunks) => {
  await terminateRecording(chunks);
  const { gallery, ...state } = await launchApp();
  expect(state).toEqual({ projects: [], captureDirectories: [] });
  expect(gallery.saveFile).not.toHaveBeenCalled();
});

describe('an indexed recording that the phone cannot open', () => {
  function rejectProbe({ videoCodec }) {
    jest.spyOn(videoCodec, 'probeMedia').mockRejectedValue(new Error('Invalid sample table'));
  }

  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    await terminateRecording([INDEXED_MOVIE, SAMPLE_BYTES]);
  });

  test('is moved to the gallery', async () => {
    const { gallery, ...state } = await launchApp(rejectProbe);
    expect(state).toEqual({ projects: [], captureDirectories: [] });
    expect(gallery.saveFile.mock.calls).toEqual([[expect.stringMatching(/\.mp4$/)]]);
  });

  test('is kept until the gallery accepts it', async () => {
    const firstLaunch = launchApp((services) => {
      rejectProbe(services);
      services.gallery.saveFile.mockRejectedValue(new Error('Permission denied'));
    });
    await expect(firstLaunch).rejects.toThrow('Permission denied');
    expect((await launchApp(rejectProbe)).gallery.saveFile).toHaveBeenCalledTimes(1);
  });
});

test('a recording that a full disk keeps from being imported waits for the next launch', async () => {
  await terminateRecording([INDEXED_MOVIE, SAMPLE_BYTES]);
  const fillDisk = ({ fileSystem }) => jest.spyOn(fileSystem, 'copyFile').mockRejectedValue(new Error('ENOSPC'));
  await expect(launchApp(fillDisk)).rejects.toThrow('ENOSPC');
  expect((await launchApp()).projects).toHaveLength(1);
});
