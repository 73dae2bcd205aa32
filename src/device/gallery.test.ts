import { createGallery } from './gallery';

test('an iOS item is copied from the decoded path of its original', async () => {
  const cameraRoll = {
    getPhotos: async () => ({ edges: [{ node: { image: { uri: 'ph://1', filename: 'a.heic' } } }], page_info: {} }),
    iosGetImageDataById: async () => ({ node: { image: { filepath: 'file:///media/my%20photo.heic#token' } } }),
  };
  const fileSystem = { copyFile: jest.fn() };
  const { items } = await createGallery(cameraRoll, async () => 'granted', fileSystem).getPage(undefined);
  await items[0].copyTo('/cache/file');
  expect(fileSystem.copyFile).toHaveBeenCalledWith('/media/my photo.heic', '/cache/file');
});

test('saving on iOS without access is refused with the permission error', async () => {
  await expect(createGallery({}, async () => 'denied', {}).saveFile('/cache/a.jpg')).rejects.toThrow(
    'galleryPermissionDenied',
  );
});
