import { listFiles } from '../../../test/fakes/nodeFileSystem';
import { createPickedFile, openTestServices, readLiveQuery } from '../../../test/fakes/testServices';
import { createCameraJpeg, createDng, createJpegXlDng, DNG_SIZE } from '../../../test/support/syntheticRaw';
import { NEUTRAL_EDIT_STACK, parseEditStack } from '../../domain/editStack/editStack';
import { selectRawSource } from '../../storage/originalRepository';
import { deleteProjects, getStoredProject, observeProjects, saveEditHistory } from '../../storage/projectRepository';
import { importMedia } from '../importMedia';
import { loadSourceImage } from '../sourceReader';

let services;
beforeEach(async () => {
  services = await openTestServices();
});

function importRaw(name = 'IMG_1.DNG', options = {}) {
  return importMedia(services, createPickedFile(name, createDng(options)));
}

async function importJpeg() {
  return importMedia(services, createPickedFile('img_1.jpg', await createCameraJpeg()));
}

async function listStoredFiles() {
  const { cacheDirectory, documentsDirectory } = services.fileSystem;
  return [...(await listFiles(cacheDirectory)), ...(await listFiles(`${documentsDirectory}/originals`))];
}

test.each([
  ['RAW', importRaw, importJpeg],
  ['JPEG', importJpeg, importRaw],
])(
  'one exposure becomes one project that edits the RAW when its %s is first',
  async (_name, importFirst, importSecond) => {
    await importFirst();
    await importSecond();
    expect(await readLiveQuery(observeProjects(services, 10))).toMatchObject([
      {
        ...DNG_SIZE,
        sourceUri: expect.stringMatching(/\.jpeg$/),
        rawUri: expect.stringMatching(/\.dng$/),
        raw: { isSelected: true },
      },
    ]);
  },
);

test('files of one name with different capture times stay separate', async () => {
  const rawProject = await importRaw('IMG_1.DNG', { captureDate: '2020:01:01 00:00:00' });
  expect((await importJpeg()).id).not.toBe(rawProject.id);
});

test('frames of a burst within one second stay separate', async () => {
  const rawProject = await importRaw('IMG_2.DNG');
  expect((await importJpeg()).id).not.toBe(rawProject.id);
});

test('a graded JPEG stays selected when its RAW arrives', async () => {
  const { id } = await importJpeg();
  const present = parseEditStack({ adjustments: { exposure: 1 } });
  await saveEditHistory(services, id, { present, undoSteps: [NEUTRAL_EDIT_STACK], redoSteps: [] });
  expect(await importRaw()).toMatchObject({ id, width: 6, raw: { isSelected: false } });
});

test('switching a pair to its JPEG decodes the JPEG at its own size', async () => {
  await importRaw();
  const { id } = await importJpeg();
  await selectRawSource(services, id, false);
  const { project } = await getStoredProject(services, id);
  expect((await loadSourceImage(services, project, 2048)).image.width()).toBe(6);
});

test('deleting a pair deletes both originals and the cached decode', async () => {
  await importRaw();
  const project = await importJpeg();
  await loadSourceImage(services, project, 2048);
  await deleteProjects(services, [project.id]);
  expect(await listStoredFiles()).toEqual([]);
});

test('a second load for editing does not decode the RAW again', async () => {
  const project = await importRaw();
  await loadSourceImage(services, project, 2048);
  const rawDecoder = { openReader: jest.fn() };
  await loadSourceImage({ ...services, rawDecoder }, project, 2048);
  expect(rawDecoder.openReader).not.toHaveBeenCalled();
});

test('a RAW that is one stop darker than its embedded JPEG gets a gain of 2', async () => {
  const { raw } = await importRaw('IMG_1.DNG', { embeddedJpeg: await createCameraJpeg(118) });
  expect(raw.gain).toBeCloseTo(2, 1);
});

test('a RAW with a damaged preview is imported', async () => {
  const imageCodec = { openReader: () => Promise.reject(new Error('Corrupt JPEG data')) };
  const file = createPickedFile('IMG_1.DNG', createDng({ embeddedJpeg: await createCameraJpeg() }));
  expect(await importMedia({ ...services, imageCodec }, file)).toMatchObject(DNG_SIZE);
});

test('a truncated RAW is refused and leaves nothing behind', async () => {
  const file = createPickedFile('IMG_1.DNG', createDng().subarray(0, 5000));
  await expect(importMedia(services, file)).rejects.toMatchObject({ code: 'fileTruncated' });
  expect(await listStoredFiles()).toEqual([]);
});

test('the error for an unreadable RAW names its variant and camera', async () => {
  await expect(importMedia(services, createPickedFile('IMG_1.DNG', await createJpegXlDng()))).rejects.toMatchObject({
    code: 'rawUnsupported',
    params: { variant: 'JPEG XL DNG, Acme R100' },
  });
});
