import { act, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/fakes/testServices';
import { createFakeUsbCamera } from '../../../test/fakes/usbCamera';
import { pressControl, renderApp } from '../../../test/support/renderApp';
import { createCameraJpeg, createDng, createJpegXlDng } from '../../../test/support/syntheticRaw';
import { createCameraBrowser } from '../../device/externalCamera';

async function openCameraPicker(card) {
  const camera = createFakeUsbCamera(card);
  const services = createTestServices();
  await renderApp({ ...services, externalCamera: createCameraBrowser(camera, services.fileSystem) });
  await pressControl('Import');
  await pressControl('USB camera');
  return camera;
}

test('a RAW and its JPEG are one cell', async () => {
  await openCameraPicker({ 'A.JPG': await createCameraJpeg(), 'A.DNG': createDng(), 'B.DNG': createDng() });
  expect(await screen.findAllByRole('checkbox')).toHaveLength(2);
});

test('unplugging replaces the grid with instructions', async () => {
  const camera = await openCameraPicker({ 'A.DNG': createDng() });
  await pressControl('A.DNG', 'checkbox');
  act(() => camera.disconnectCable());
  expect(screen.getByRole('heading', { name: 'Connect your camera' })).toBeTruthy();
});

test('the embedded JPEG of an unreadable RAW is offered and then labelled', async () => {
  await openCameraPicker({ 'A.DNG': await createJpegXlDng() });
  await pressControl('Select all');
  await pressControl('Import 1 item');
  await pressControl('Use embedded JPEG');
  await pressControl(/^A,/);
  expect(await screen.findByText('Embedded JPEG')).toBeTruthy();
});
