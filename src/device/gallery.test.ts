import { createGallery } from './gallery';

test('saving on iOS without access is refused with the permission error', async () => {
  await expect(createGallery({}, async () => 'denied', {}).saveFile('/cache/a.jpg')).rejects.toThrow(
    'galleryPermissionDenied',
  );
});
