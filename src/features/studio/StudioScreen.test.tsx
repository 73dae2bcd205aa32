import { screen, waitFor } from '@testing-library/react-native';
import { importTestClip, openTestServices, reopenStorage } from '../../../test/fakes/testServices';
import { pressControl, renderApp } from '../../../test/support/renderApp';
import { UserError } from '../../domain/userError';
import { createTimeline, loadProjectClips } from '../../jobs/createTimeline';
import { getStoredProject } from '../../storage/projectRepository';

async function openStudio(clipCount, overrides?) {
  const services = await openTestServices(overrides);
  const { id } = await importTestClip(services);
  const timeline = await createTimeline(
    services,
    { name: 'reel', folderId: null },
    await loadProjectClips(services, Array(clipCount).fill(id)),
  );
  await renderApp(services);
  await pressControl(/^reel,/);
  return { services, timelineId: timeline.id };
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
  expect(await screen.findByText('The catalog needs a connection')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('Log→709 converts every clip of the timeline after one choice', async () => {
  const { services, timelineId } = await openStudio(2);
  await pressControl('Log→709');
  await pressControl('Apple Log', 'radio');
  await waitFor(async () => {
    const { clips } = (await getStoredProject(await reopenStorage(services), timelineId)).history.present;
    const expectedClip = { editStack: { logTo709: true, sourceOverride: { encoding: 'apple_log' } } };
    expect(clips).toMatchObject([expectedClip, expectedClip]);
  });
});
