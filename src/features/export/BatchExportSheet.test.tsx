import { fileURLToPath } from 'node:url';
import { screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'react-native';
import { createPickedFile, openTestServices } from '../../../test/fakes/testServices';
import { createSolidPng, getMaxDifference, getPixel, readImage } from '../../../test/support/images';
import { pressControl, renderApp } from '../../../test/support/renderApp';
import { parseEditStack } from '../../domain/editStack/editStack';
import { createHistory } from '../../domain/history';
import { importMedia } from '../../jobs/importMedia';
import { saveEditHistory } from '../../storage/projectRepository';

const DARK_GRAY = [40, 40, 40];

test('the preview of a batch without Pro items leaves them out', async () => {
  const services = await openTestServices();
  const { id } = await importMedia(services, createPickedFile('photo.png', await createSolidPng(DARK_GRAY)));
  const editStack = parseEditStack({ fx: [{ type: 'leak', params: { amount: 100 } }] });
  await saveEditHistory(services, id, createHistory(editStack));
  await renderApp(services);
  for (const name of ['Select', 'Select all', 'Export']) await pressControl(name);
  await screen.findByText('Color Grading Pro');
  await pressControl('Export without Pro items');

  const preview = await waitFor(() => within(screen.getByRole('img', { name: 'photo' })).UNSAFE_getByType(Image));
  const image = await readImage(fileURLToPath(preview.props.source.uri));
  expect(getMaxDifference(getPixel(image, image.width / 2, image.height / 2), DARK_GRAY)).toBeLessThanOrEqual(2);
});
