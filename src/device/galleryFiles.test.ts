import { createMediaStoreFileLister, createPhotoKitFileLister } from './galleryFiles';

const RAW = { kind: 'original', name: 'a.CR3', isRaw: true };
const EDITED = { kind: 'edited', name: 'FullSizeRender.jpg', isRaw: false };

async function listAssetFiles(resources) {
  const library = { listResources: async () => resources, copyResource: jest.fn() };
  return { library, files: await createPhotoKitFileLister(library)('ph://A/L0/001', 'a.HEIC') };
}

test('a RAW+JPEG asset provides both files, the JPEG first', async () => {
  const { files } = await listAssetFiles([RAW, { kind: 'alternate', name: 'a.JPG', isRaw: false }]);
  expect(files.map(({ name }) => name)).toEqual(['a.JPG', 'a.CR3']);
});

test('an edited RAW asset provides the RAW file', async () => {
  const { files } = await listAssetFiles([RAW, EDITED]);
  expect(files.map(({ name }) => name)).toEqual(['a.CR3']);
});

test('an edited photo is copied from its edited resource', async () => {
  const { library, files } = await listAssetFiles([{ kind: 'original', name: 'a.HEIC', isRaw: false }, EDITED]);
  await files[0].copyTo('/cache/file');
  expect(library.copyResource).toHaveBeenCalledWith('A/L0/001', 'edited', '/cache/file');
});

test('a deleted asset still provides a file, so that the import reports it by name', async () => {
  const { files } = await listAssetFiles([]);
  expect(files.map(({ name }) => name)).toEqual(['a.HEIC']);
});

test('an Android item is copied from its content URI', async () => {
  const fileSystem = { copyFile: jest.fn() };
  const [file] = await createMediaStoreFileLister(fileSystem)('content://media/1', 'a.jpg');
  await file.copyTo('/cache/file');
  expect(fileSystem.copyFile).toHaveBeenCalledWith('content://media/1', '/cache/file');
});
