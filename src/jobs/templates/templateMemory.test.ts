import { createPickedFile, openTestServices } from '../../../test/fakes/testServices';
import { createSolidPng } from '../../../test/support/images';
import { trackDecoding } from '../../../test/support/trackDecoding';
import { createProjectComposition } from '../../domain/projectComposition';
import { getStoredProject } from '../../storage/projectRepository';
import { loadProjectClips } from '../createTimeline';
import { importMedia } from '../importMedia';
import { getProjectThumbnail } from '../projectThumbnail';
import { SceneReader } from '../video/SceneReader';
import { createTemplateProject } from './createTemplateProject';

async function createContactSheet() {
  const services = await openTestServices();
  const { id } = await importMedia(
    services,
    createPickedFile('photo.png', await createSolidPng([9, 9, 9], 1500, 1000)),
  );
  const clips = await loadProjectClips(services, [id, id, id]);
  const project = await createTemplateProject(services, { id: 'contactSheet/index_print_4x5', name: 'Sheet' }, clips);
  return { project, ...trackDecoding(services) };
}

test('a still of a template opens one original at a time', async () => {
  const { services, project, usage } = await createContactSheet();
  await getProjectThumbnail(services, project);
  expect(usage.peakReaderCount).toBe(1);
});

test('the player decodes each photo at about the size of its slot', async () => {
  const { services, project, usage } = await createContactSheet();
  const { history } = await getStoredProject(services, project.id);
  const composition = {
    ...createProjectComposition(project, history.present),
    motion: { durationMs: 1, frameRate: 1 },
  };
  await new SceneReader(services, { stillMaxEdge: 1200 }).readScene(composition, 0);
  expect(usage.decodedByteCount).toBe(3 * 300 * 200 * 4);
});
