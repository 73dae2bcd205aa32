import { screen } from '@testing-library/react-native';
import { createPickedFile, openTestServices } from '../../../test/fakes/testServices';
import { pressControl, renderApp } from '../../../test/support/renderApp';
import { createCameraJpeg, createDng } from '../../../test/support/syntheticRaw';
import { importMedia } from '../../jobs/importMedia';

async function openPair() {
  const services = await openTestServices();
  await importMedia(services, createPickedFile('A.DNG', createDng()));
  await importMedia(services, createPickedFile('A.JPG', await createCameraJpeg()));
  await renderApp(services);
  await pressControl(/^A,/);
}

test('the switch of a pair selects its JPEG', async () => {
  await openPair();
  await pressControl('JPEG', 'radio');
  expect(await screen.findByRole('radio', { name: 'JPEG', checked: true })).toBeTruthy();
});

test('the white balance of a RAW shows its as-shot kelvin', async () => {
  await openPair();
  await pressControl('Adjust', 'tab');
  await pressControl('Color', 'tab');
  expect(await screen.findByRole('slider', { value: { text: '5000 K' } })).toBeTruthy();
});
