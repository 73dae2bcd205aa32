import { screen } from '@testing-library/react-native';
import { importTestPhoto, openTestServices } from '../../../test/fakes/testServices';
import { pressControl, renderApp } from '../../../test/support/renderApp';

async function openSheetForTwoPhotos(actionName) {
  const services = await openTestServices();
  for (const name of ['a.png', 'b.png']) await importTestPhoto(services, name);
  await renderApp(services);
  for (const name of ['Select', 'Select all', actionName]) await pressControl(name);
  return services;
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

test('exporting a batch edit closes its bar', async () => {
  await openSheetForTwoPhotos('Match set');
  await pressControl('Match to a');
  await screen.findByRole('button', { name: 'Undo' });
  for (const name of ['Export', 'Save 2 to Photos']) await pressControl(name);
  await screen.findByText('Saved 2 of 2 to Photos');
  expect(screen.queryByRole('button', { name: 'Export' })).toBeNull();
});

test('with low space, a batch waits until the user accepts the warning', async () => {
  const { fileSystem, gallery } = await openSheetForTwoPhotos('Export');
  jest.spyOn(fileSystem, 'getFreeByteCount').mockResolvedValue(0);
  await pressControl('Save 2 to Photos');
  await screen.findByText(/^Storage is low/);
  expect(gallery.saveFile).not.toHaveBeenCalled();
  await pressControl('Export anyway');
  expect(await screen.findByText('Saved 2 of 2 to Photos')).toBeOnTheScreen();
});
