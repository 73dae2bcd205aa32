import { screen } from '@testing-library/react-native';
import { importTestPhoto, openTestServices } from '../../../test/fakes/testServices';
import { pressControl, renderApp } from '../../../test/support/renderApp';
import { UserError } from '../../domain/userError';

async function openExportSheet() {
  const services = await openTestServices();
  await importTestPhoto(services);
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
