import { createActor, waitFor } from 'xstate';
import { createTestServices } from '../../../test/fakes/testServices';
import { createExportMachine } from './exportMachine';

const FILE = { path: '/cache/photo.jpg', mimeType: 'image/jpeg', byteCount: 1000 };

function startExport({ destination = 'gallery', estimatedByteCount = 1000, renderFile = async () => FILE } = {}) {
  const services = createTestServices();
  const actor = createActor(createExportMachine(services)).start();
  actor.send({ type: 'start', destination, task: { estimatedByteCount, renderFile } });
  return { services, actor, waitForState: (name) => waitFor(actor, (state) => state.matches(name)) };
}

test('the gallery destination saves the rendered file', async () => {
  const { services, waitForState } = startExport();
  await waitForState('done');
  expect(services.gallery.saveFile).toHaveBeenCalledWith(FILE.path);
});

test('the share destination shares the rendered file', async () => {
  const { services, waitForState } = startExport({ destination: 'share' });
  await waitForState('done');
  expect(services.shareSheet.shareFile).toHaveBeenCalledWith(FILE.path, FILE.mimeType);
});

test('with low space, rendering waits until the user accepts the warning', async () => {
  const renderFile = jest.fn(async () => FILE);
  const task = { estimatedByteCount: 1e12, renderFile };
  const { actor, waitForState } = startExport(task);
  await waitForState('lowSpace');
  expect(renderFile).not.toHaveBeenCalled();
  actor.send({ type: 'ignoreLowSpace', task });
  expect(renderFile).toHaveBeenCalled();
});

test('cancelling aborts the render', async () => {
  const renderFile = jest.fn(() => new Promise(() => {}));
  const { actor, waitForState } = startExport({ renderFile });
  await waitForState('rendering');
  actor.send({ type: 'cancel' });
  expect(renderFile.mock.lastCall[0].signal.aborted).toBe(true);
});

test('a failed render keeps its error', async () => {
  const { waitForState } = startExport({ renderFile: () => Promise.reject(new Error('disk full')) });
  expect((await waitForState('failed')).context.error.message).toBe('disk full');
});
