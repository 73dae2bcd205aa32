import { screen, waitFor } from '@testing-library/react-native';
import { importTestPhoto, openTestServices } from '../../../test/fakes/testServices';
import { pressControl, renderApp } from '../../../test/support/renderApp';
import { parseEditStack } from '../../domain/editStack/editStack';
import { createHistory } from '../../domain/history';
import { UserError } from '../../domain/userError';
import { saveEditHistory } from '../../storage/projectRepository';

async function openExportSheet(editStack = {}) {
  const services = await openTestServices();
  const { id } = await importTestPhoto(services);
  await saveEditHistory(services, id, createHistory(parseEditStack(editStack)));
  await renderApp(services);
  await pressControl(/^photo,/);
  await pressControl('Export');
  return services;
}

test('the sheet omits a format that the device cannot encode', async () => {
  await openExportSheet();
  expect(await screen.findByRole('radio', { name: 'PNG' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'HEIC' })).toBeNull();
});

test('a denied gallery permission is explained', async () => {
  const services = await openExportSheet();
  services.gallery.saveFile.mockRejectedValue(new UserError('galleryPermissionDenied'));
  await pressControl('Save to Photos');
  expect(await screen.findByText(/Allow access to your photos/)).toBeOnTheScreen();
});

test('a format chosen during the low-space warning is the one exported', async () => {
  const { fileSystem, gallery } = await openExportSheet();
  jest.spyOn(fileSystem, 'getFreeByteCount').mockResolvedValue(0);
  await pressControl('PNG', 'radio');
  await pressControl('Save to Photos');
  await pressControl('JPEG', 'radio');
  await pressControl('Export anyway');
  await screen.findByText('Saved to your photo library');
  expect(gallery.saveFile).toHaveBeenCalledWith(expect.stringMatching(/\.jpg$/));
});

test('an export without Pro items names what it leaves out', async () => {
  await openExportSheet({ fx: [{ type: 'halation' }] });
  await screen.findByText('Color Grading Pro');
  await pressControl('Export without Pro items');
  expect(await screen.findByText('This export leaves out Halation.')).toBeOnTheScreen();
});

test.each([
  ['Cancel', 1],
  ['Stop export', 0],
])('closing the sheet during a render and choosing %s leaves %i running', async (answer, expectedCount) => {
  const { fileSystem } = await openExportSheet();
  await screen.findByRole('button', { name: 'Save to Photos' });
  jest.spyOn(fileSystem, 'createDirectory').mockReturnValue(new Promise(() => {}));
  await pressControl('Save to Photos');
  await waitFor(() => expect(fileSystem.createDirectory).toHaveBeenCalled());
  await pressControl('Close');
  await screen.findByText('Stop this export?');
  await pressControl(answer);
  expect(screen.queryAllByText('Exporting')).toHaveLength(expectedCount);
});
