import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestServices, importTestPhoto, openTestServices } from '../../../test/fakes/testServices';
import { pressControl, renderApp } from '../../../test/support/renderApp';

async function selectOnlyProject() {
  const services = await openTestServices();
  await importTestPhoto(services);
  await renderApp(services);
  fireEvent(await screen.findByRole('button', { name: /^photo,/ }), 'longPress');
}

test('a confirmed deletion removes the project', async () => {
  await selectOnlyProject();
  await pressControl('Delete');
  await pressControl('Delete');
  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});

test('a cancelled deletion keeps the project', async () => {
  await selectOnlyProject();
  await pressControl('Delete');
  await pressControl('Cancel');
  expect(await screen.findByRole('checkbox', { name: /^photo,/ })).toBeOnTheScreen();
});

test('Duplicate adds a second tile', async () => {
  await selectOnlyProject();
  await pressControl('Duplicate');
  await waitFor(() => expect(screen.getAllByRole('button', { name: /^photo,/ })).toHaveLength(2));
});

test('the Video filter hides a photo', async () => {
  await selectOnlyProject();
  await pressControl('Filter by type');
  await pressControl('Video');
  expect(await screen.findByText('Nothing of this type')).toBeOnTheScreen();
});

test('denied gallery access offers Settings', async () => {
  await renderApp(createTestServices({ gallery: { requestReadAccess: async () => 'denied' } }));
  await pressControl('Import');
  await pressControl('Photo library');
  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});
