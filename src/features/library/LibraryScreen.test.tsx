import { fireEvent, screen } from '@testing-library/react-native';
import { createTestServices, importTestPhoto, openTestServices } from '../../../test/fakes/testServices';
import { pressControl, renderApp } from '../../../test/support/renderApp';

async function requestDeletion() {
  const services = await openTestServices();
  await importTestPhoto(services);
  await renderApp(services);
  fireEvent(await screen.findByRole('button', { name: /^photo,/ }), 'longPress');
}

test('a confirmed deletion removes the project', async () => {
  await requestDeletion();
  await pressControl('Delete');
  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});

test('a cancelled deletion keeps the project', async () => {
  await requestDeletion();
  await pressControl('Cancel');
  expect(await screen.findByRole('button', { name: /^photo,/ })).toBeOnTheScreen();
});

test('denied gallery access offers Settings', async () => {
  await renderApp(createTestServices({ gallery: { requestReadAccess: async () => 'denied' } }));
  await pressControl('Import');
  await pressControl('Photo library');
  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});
