import path from 'node:path';
import { DEFAULT_CAMERA_SETTINGS } from '../../src/domain/camera/cameraSettings';
import { createMask } from '../../src/domain/editStack/mask';
import { createSelection } from '../../src/domain/editStack/selection';
import { recordStep } from '../../src/domain/history';
import { applyLook } from '../../src/jobs/applyLook';
import { AssetStore } from '../../src/jobs/assets/AssetStore';
import { recordCapture } from '../../src/jobs/capture/recordCapture';
import { saveCapture } from '../../src/jobs/capture/saveCapture';
import { importLut } from '../../src/jobs/importLut';
import { importMedia } from '../../src/jobs/importMedia';
import { runExportQueue } from '../../src/jobs/runExportQueue';
import { storeStroke } from '../../src/jobs/selection/refineSelection';
import { enqueueExportJobs } from '../../src/storage/exportJobRepository';
import { deleteProjects, getProjectIds, saveEditHistory } from '../../src/storage/projectRepository';
import { deleteUserLut, observeUserLuts } from '../../src/storage/userLutRepository';
import { createFakeSession } from '../fakes/fakeCamera';
import { readLiveQuery } from '../fakes/testServices';
import { createColumnStroke } from '../support/editedPhoto';
import { PREMIUM_LOOK, STARTER_LOOK } from '../support/looks';
import { ignoreFullDisk } from './injectFault';
import { readProjects } from './library';

function pickFixture({ fileSystem }, fixturePath) {
  return {
    name: path.basename(fixturePath),
    copyTo: (destinationPath) => fileSystem.copyFile(`test/fixtures/${fixturePath}`, destinationPath),
  };
}

/** A capture is acknowledged once it is recorded. If saving it then fails, the next launch must finish. */
async function captureFixture(services, format, fixturePath) {
  const writeFile = (basePath) => pickFixture(services, fixturePath).copyTo(basePath + path.extname(fixturePath));
  const session = createFakeSession(format, { capturePhoto: writeFile, recordVideo: writeFile });
  const directory = await recordCapture(
    services,
    session,
    { ...DEFAULT_CAMERA_SETTINGS, format },
    new AbortController().signal,
  );
  await saveCapture(services, directory).catch(ignoreFullDisk);
}

async function editPhoto(services, changes) {
  const { project, history } = (await readProjects(services)).photo;
  await saveEditHistory(services, project.id, recordStep(history, changes));
}

async function brushPhoto(services) {
  const { project } = (await readProjects(services)).photo;
  const selection = createSelection({ kind: 'brush' });
  const paintUri = await storeStroke(services, project, selection, createColumnStroke(24, { radiusFraction: 0.2 }));
  await editPhoto(services, { masks: [createMask({ ...selection, paintUri, adjustments: { exposure: -1 } })] });
}

function downloadLook({ fileSystem }) {
  const fetchAsset = (_asset, destinationPath) => fileSystem.copyFile(`assets/${STARTER_LOOK.path}`, destinationPath);
  return new AssetStore(fileSystem, fetchAsset, () => [PREMIUM_LOOK]).ensureAvailable(PREMIUM_LOOK.id);
}

async function exportProject(services, name) {
  const { project } = (await readProjects(services))[name];
  await enqueueExportJobs(services, [project], { preset: 'original', border: 'none', omitsPremiumItems: false });
  await runExportQueue(services, { tier: 'pro', describeError: String });
}

/** Each runs on a Library that holds the projects `photo` and `clip` and one imported LUT. */
export const OPERATIONS = {
  'importing a photo': (services) => importMedia(services, pickFixture(services, 'portrait_astronaut.jpg')),
  'importing a clip': (services) => importMedia(services, pickFixture(services, 'video/gray_steps.mp4')),
  'importing a LUT': (services) => importLut(services, pickFixture(services, 'warm.cube')),
  'capturing a photo': (services) => captureFixture(services, 'jpeg', 'portrait_astronaut.jpg'),
  'capturing a clip': (services) => captureFixture(services, 'video', 'video/gray_steps.mp4'),
  'an edit': (services) => editPhoto(services, { lookId: STARTER_LOOK.id }),
  'a brush stroke': brushPhoto,
  'a batch apply': async (services) =>
    applyLook(services, await getProjectIds(services, {}), { lookId: STARTER_LOOK.id }),
  'a download': downloadLook,
  'exporting a photo': (services) => exportProject(services, 'photo'),
  'exporting a clip': (services) => exportProject(services, 'clip'),
  'deleting projects': async (services) => deleteProjects(services, await getProjectIds(services, {})),
  'deleting a LUT': async (services) => deleteUserLut(services, (await readLiveQuery(observeUserLuts(services)))[0].id),
};
