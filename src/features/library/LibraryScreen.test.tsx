import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import {
  createPickedFile,
  createTestServices,
  importTestPhoto,
  openTestServices,
} from '../../../test/fakes/testServices';
import { createCubeText } from '../../../test/support/cubeText';
import { pressControl, renderApp } from '../../../test/support/renderApp';
import { applyLook } from '../../jobs/applyLook';
import { getProjectThumbnail } from '../../jobs/projectThumbnail';

async function selectOnlyProject() {
  const services = await openTestServices();
  await importTestPhoto(services);
  await renderApp(services);
  fireEvent(await screen.findByRole('button', { name: /^photo,/ }), 'longPress');
}

async function selectAllPhotos(names) {
  const services = await openTestServices();
  for (const name of names) await importTestPhoto(services, `${name}.png`);
  await renderApp(services);
  await pressControl('Select');
  await pressControl('Select all');
}

test('Select all numbers the projects in the order of their import', async () => {
  await selectAllPhotos(['first', 'second']);
  expect(await screen.findByRole('checkbox', { name: /^first,/, checked: true })).toHaveTextContent(/^1\D/);
  expect(screen.getByRole('checkbox', { name: /^second,/ })).toHaveTextContent(/^2\D/);
});

test('a selection above the clip limit is kept behind the Paywall', async () => {
  await selectAllPhotos(['a', 'b', 'c', 'd']);
  await pressControl('Timeline');
  await pressControl('Close');
  expect(await screen.findByText('4 selected')).toBeOnTheScreen();
});

test('a .cube file among the imported files is directed to the LUT manager', async () => {
  const pickFiles = async () => [createPickedFile('Teal.CUBE', createCubeText(2))];
  await renderApp(createTestServices({ documentPicker: { pickFiles } }));
  await pressControl('Import');
  await pressControl('Files');
  expect(await screen.findByText(/Import it in the LUT manager/)).toBeOnTheScreen();
});

test('an edited project shows its earlier thumbnail while the new one renders', async () => {
  const services = await openTestServices();
  const project = await importTestPhoto(services);
  const earlierPath = await getProjectThumbnail(services, project);
  await applyLook(services, [project.id], { lookId: 'film/meadow' });
  await renderApp({ ...services, imageCodec: { ...services.imageCodec, openReader: () => new Promise(() => {}) } });
  await waitFor(() => expect(screen.UNSAFE_getByType(Image).props.source).toEqual({ uri: `file://${earlierPath}` }));
});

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
