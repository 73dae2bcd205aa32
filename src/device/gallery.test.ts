import { createGallery } from './gallery';

test('saving on iOS without access is refused with the permission error', async () => {
  await expect(createGallery({}, async () => 'denied', {}).saveFile('/cache/a.jpg')).rejects.toThrow(
    'galleryPermissionDenied',
  );
});

test('a clip whose duration Android rounds to zero is still a video', async () => {
  const node = { id: '1', type: 'video/mp4', image: { uri: 'content://1', playableDuration: 0 } };
  const cameraRoll = { getPhotos: async () => ({ edges: [{ node }], page_info: {} }) };
  expect((await createGallery(cameraRoll).getPage()).items).toMatchObject([{ durationMs: 0 }]);
});
