import { listFiles } from '../../test/fakes/nodeFileSystem';
import { importTestClip, openTestServices } from '../../test/fakes/testServices';
import { createVideoComposition } from '../domain/composition';
import { parseEditStack } from '../domain/editStack/editStack';
import { DEFAULT_VIDEO_EXPORT_SETTINGS } from '../domain/video/videoExport';
import { createVideoExportTask } from './exportVideo';

async function createTask(services, settings = {}) {
  const composition = createVideoComposition(
    await importTestClip(services),
    parseEditStack({ trim: { inMs: 1000, outMs: 1100 } }),
  );
  return createVideoExportTask(services, {
    name: 'clip',
    composition,
    settings: { ...DEFAULT_VIDEO_EXPORT_SETTINGS, ...settings },
    tier: 'pro',
  });
}

async function listLeftovers({ fileSystem, videoCodec }) {
  return [...(await listFiles(fileSystem.cacheDirectory)), ...videoCodec.openHandles];
}

test('an export holds the trimmed frames and sound of the same length', async () => {
  const services = await openTestServices();
  const { path } = await (await createTask(services)).renderFile({});
  expect(JSON.parse(await services.fileSystem.readText(path))).toEqual({
    frameCodes: [30, 31, 32],
    audioDurationMs: 100,
  });
});

test('a cancelled export leaves no file and no open codec', async () => {
  const services = await openTestServices();
  const controller = new AbortController();
  const task = await createTask(services);
  await expect(task.renderFile({ signal: controller.signal, onProgress: () => controller.abort() })).rejects.toThrow(
    'aborted',
  );
  expect(await listLeftovers(services)).toEqual([]);
});

test('a failed export leaves nothing behind and can be retried', async () => {
  const services = await openTestServices();
  const task = await createTask(services);
  jest.spyOn(services.videoCodec, 'openFrameReader').mockRejectedValueOnce(new Error('interrupted'));
  await expect(task.renderFile({})).rejects.toThrow('interrupted');
  expect(await listLeftovers(services)).toEqual([]);
  await expect(task.renderFile({})).resolves.toMatchObject({ mimeType: 'video/mp4' });
});

test('a format that the phone cannot encode is refused', async () => {
  const task = await createTask(await openTestServices(), { codec: 'hevc' });
  await expect(task.renderFile({})).rejects.toThrow('encoderUnsupported');
});
