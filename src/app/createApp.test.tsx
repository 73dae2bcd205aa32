import { screen } from '@testing-library/react-native';
import {
  createStorageRoot,
  createTestServices,
  importTestPhoto,
  openTestServices,
} from '../../test/fakes/testServices';
import { renderApp } from '../../test/support/renderApp';

// Evaluating the catalog of looks, fonts, overlays and templates fails this suite, whether at import or at launch.
jest.mock('../../assets/catalog.json', () => {
  throw new Error('Start-up loaded the asset catalog');
});

test('the Library appears without the asset catalog, a bundled file or a model', async () => {
  const rootDirectory = createStorageRoot();
  await importTestPhoto(await openTestServices({}, rootDirectory));
  const accessModel = jest.fn();
  const services = createTestServices({ modelRunner: { hasModel: accessModel, runModel: accessModel } }, rootDirectory);
  const readBundledBytes = jest.spyOn(services.fileSystem, 'readBundledBytes');
  await renderApp(services);
  await screen.findByRole('button', { name: /^photo,/ });
  expect(readBundledBytes).not.toHaveBeenCalled();
  expect(accessModel).not.toHaveBeenCalled();
});
