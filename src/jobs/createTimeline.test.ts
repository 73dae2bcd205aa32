import { listFiles } from '../../test/fakes/nodeFileSystem';
import { importInvertingLut, importTestClip, openTestServices } from '../../test/fakes/testServices';
import { createTimelineStack } from '../../test/support/timelines';
import { getUserLookId } from '../domain/look';
import { createTimelineComposition } from '../domain/timeline/timelineComposition';
import { DEFAULT_VIDEO_EXPORT_SETTINGS as settings } from '../domain/video/videoExport';
import { deleteProjects } from '../storage/projectRepository';
import { applyLook } from './applyLook';
import { createTimeline, loadProjectClips } from './createTimeline';
import { createVideoExportTask } from './exportVideo';

let services, clipProject;

beforeEach(async () => {
  services = await openTestServices();
  clipProject = await importTestClip(services);
});

async function exportFrameCodes(clipFields, stackFields?, tier = 'pro') {
  const composition = createTimelineComposition(createTimelineStack(clipProject, clipFields, stackFields));
  const { path } = await createVideoExportTask(services, { name: 'reel', composition, settings, tier }).renderFile({});
  return JSON.parse(await services.fileSystem.readText(path)).frameCodes;
}

test('a timeline keeps the original of a deleted project until it is deleted itself', async () => {
  const timeline = await createTimeline(
    services,
    { name: 'reel', folderId: null },
    await loadProjectClips(services, [clipProject.id]),
  );
  await deleteProjects(services, [clipProject.id]);
  expect(await listFiles(services.fileSystem.documentsDirectory)).toContain(clipProject.sourceUri);
  await deleteProjects(services, [timeline.id]);
  expect(await listFiles(services.fileSystem.documentsDirectory)).toEqual(['database-version']);
});

test('a cut neither repeats nor drops a frame', async () => {
  expect(await exportFrameCodes([{ trim: { inMs: 1000, outMs: 1100 } }, { trim: { inMs: 500, outMs: 600 } }])).toEqual([
    30, 31, 32, 15, 16, 17,
  ]);
});

test('the look of the timeline covers its clips', async () => {
  const lookId = getUserLookId((await importInvertingLut(services)).id);
  expect(await exportFrameCodes([{ trim: { inMs: 1000, outMs: 1100 } }], { lookId })).toEqual([225, 224, 223]);
});

test('a free user cannot export a fourth clip', async () => {
  await expect(exportFrameCodes([{}, {}, {}, {}], {}, 'free')).rejects.toThrow('clipLimitExceeded');
});

test('an unedited log clip joins a timeline converted', async () => {
  const { id } = await importTestClip(services, 'gray_v_log.mp4');
  const [clip] = await loadProjectClips(services, [id]);
  expect(clip.editStack.logTo709).toBe(true);
});

test('a log clip that was graded without the conversion keeps its grade', async () => {
  const { id } = await importTestClip(services, 'gray_v_log.mp4');
  await applyLook(services, [id], { lookId: 'film/meadow' });
  const [clip] = await loadProjectClips(services, [id]);
  expect(clip.editStack.logTo709).toBe(false);
});
