import { screen } from '@testing-library/react-native';
import { importTestPhoto, openTestServices } from '../../../test/fakes/testServices';
import { pressControl, renderApp } from '../../../test/support/renderApp';
import { getAssets } from '../../domain/asset';

test('choosing a template and a photo opens the template editor', async () => {
  const services = await openTestServices();
  await importTestPhoto(services);
  await renderApp(services);
  await pressControl(/^Templates/, /tab|button/);
  await pressControl(new RegExp(`^${getAssets('template').find((asset) => asset.templateFormat === '9:16').name}`));
  await pressControl('My projects');
  await pressControl('photo', 'checkbox');
  await pressControl('Add 1');
  expect(await screen.findByRole('button', { name: 'Replace' })).toBeOnTheScreen();
});
