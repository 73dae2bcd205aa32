import { screen } from '@testing-library/react-native';
import { importTestPhoto, openTestServices } from '../../../test/fakes/testServices';
import { pressControl, renderApp } from '../../../test/support/renderApp';

async function openSheetForTwoPhotos(actionName) {
  const services = await openTestServices();
  for (const name of ['a.png', 'b.png']) await importTestPhoto(services, name);
  await renderApp(services);
  for (const name of ['Select', 'Select all', actionName]) await pressControl(name);
}

test('applying a look to a selection offers one undo', async () => {
  await openSheetForTwoPhotos('Apply look');
  await pressControl('Meadow', 'radio');
  await pressControl('Apply to 2 projects');
  expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('matching a selection offers one undo', async () => {
  await openSheetForTwoPhotos('Match set');
  await pressControl('Match to a');
  expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('exporting a selection reports the saved count', async () => {
  await openSheetForTwoPhotos('Export');
  await pressControl('Save 2 to Photos');
  expect(await screen.findByText('Saved 2 of 2 to Photos')).toBeOnTheScreen();
});
