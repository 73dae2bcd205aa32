import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { importInvertingLut, importTestPhoto, openTestServices } from '../../../test/fakes/testServices';
import { pressControl, renderApp } from '../../../test/support/renderApp';
import { getAssets } from '../../domain/asset';
import { getUserLookId } from '../../domain/look';
import { applyLook } from '../../jobs/applyLook';
import { AssetStore } from '../../jobs/assets/AssetStore';

async function openPicker() {
  const services = await openTestServices();
  await importTestPhoto(services);
  await renderApp(services);
  await pressControl(/^photo,/);
}

afterEach(() => jest.restoreAllMocks());

test('holding a look adds it to Favorites', async () => {
  await openPicker();
  fireEvent(await screen.findByRole('radio', { name: 'Harbor' }), 'longPress');
  await pressControl('Favorites', 'tab');
  expect(await screen.findByRole('radio', { name: 'Harbor' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Meadow' })).toBeNull();
});

test('an applied look appears under Recent', async () => {
  await openPicker();
  await pressControl('Harbor', 'radio');
  await pressControl('Recent', 'tab');
  expect(await screen.findByRole('radio', { name: 'Harbor' })).toBeChecked();
});

test('the picker opens on the collection of an imported LUT in use', async () => {
  const services = await openTestServices();
  const [project, userLut] = [await importTestPhoto(services), await importInvertingLut(services)];
  await applyLook(services, [project.id], { lookId: getUserLookId(userLut.id) });
  await renderApp(services);
  await pressControl(/^photo,/);
  expect(await screen.findByRole('radio', { name: 'Invert' })).toBeChecked();
});

test('opening a collection requests all of its LUTs', async () => {
  const ensureAvailable = jest.spyOn(AssetStore.prototype, 'ensureAvailable').mockResolvedValue();
  await openPicker();
  await pressControl('Moody', 'tab');
  const expectedIds = getAssets('look')
    .filter((look) => look.category === 'moody')
    .map((look) => look.id);
  await waitFor(() => expect(ensureAvailable.mock.calls.flat()).toEqual(expect.arrayContaining(expectedIds)));
});
