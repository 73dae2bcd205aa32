import { screen } from '@testing-library/react-native';
import { importTestClip, openTestServices } from '../../../test/fakes/testServices';
import { pressControl, renderApp } from '../../../test/support/renderApp';
import { UserError } from '../../domain/userError';
import { createTimeline, loadProjectClips } from '../../jobs/createTimeline';

async function openStudio(clipCount, overrides?) {
  const services = await openTestServices(overrides);
  const { id } = await importTestClip(services);
  await createTimeline(
    services,
    { name: 'reel', folderId: null },
    await loadProjectClips(services, Array(clipCount).fill(id)),
  );
  await renderApp(services);
  await pressControl(/^reel,/);
}

test('a fourth clip opens the Paywall', async () => {
  await openStudio(3);
  await pressControl('Add clips');
  await pressControl('My projects');
  await pressControl('clip', 'checkbox');
  await pressControl('Add 1');
  expect(await screen.findByText('A free timeline holds up to 3 clips.')).toBeOnTheScreen();
});

test('the music picker offers a retry while the server is unreachable', async () => {
  await openStudio(1, { musicCatalog: { searchTracks: () => Promise.reject(new UserError('serverUnavailable')) } });
  await pressControl('Music');
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
