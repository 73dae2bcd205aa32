import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { importTestPhoto, openTestServices, reopenStorage } from '../../../test/fakes/testServices';
import { pressControl, renderApp } from '../../../test/support/renderApp';
import { getStoredProject } from '../../storage/projectRepository';

async function openEditor() {
  const services = await openTestServices();
  const project = await importTestPhoto(services);
  await renderApp(services);
  await pressControl(/^photo,/);
  return async () => (await getStoredProject(await reopenStorage(services), project.id)).history.present;
}

test('a screen reader can change a slider', async () => {
  const readStoredStack = await openEditor();
  await pressControl('Adjust', 'tab');
  fireEvent(screen.getByRole('slider', { name: 'Exposure' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await waitFor(async () => expect((await readStoredStack()).adjustments.exposure).toBe(0.5));
});

test('an edit is saved when the user leaves immediately', async () => {
  const readStoredStack = await openEditor();
  await pressControl('Meadow', 'radio');
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await waitFor(async () => expect((await readStoredStack()).lookId).toBe('film/meadow'));
});

test('Info shows the dimensions of the photo', async () => {
  await openEditor();
  for (const name of ['More', 'Info']) await pressControl(name);
  expect(await screen.findByText(/6 × 4/)).toBeOnTheScreen();
});
