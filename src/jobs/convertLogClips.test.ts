import { importTestClip, importTestPhoto, openTestServices } from '../../test/fakes/testServices';
import { getStoredProject } from '../storage/projectRepository';
import { canBeLogClip, convertLogClips } from './convertLogClips';

let services;

beforeEach(async () => {
  services = await openTestServices();
});

async function convertProject({ id }) {
  await convertLogClips(services, [id], 'apple_log');
  const { logTo709, sourceOverride } = (await getStoredProject(services, id)).history.present;
  return { logTo709, encoding: sourceOverride.encoding };
}

test('a clip that declares no encoding is converted from the fallback', async () => {
  expect(await convertProject(await importTestClip(services))).toEqual({ logTo709: true, encoding: 'apple_log' });
});

test('a clip keeps the log encoding that it declares', async () => {
  const project = await importTestClip(services, 'gray_v_log.mp4');
  expect(await convertProject(project)).toEqual({ logTo709: true, encoding: null });
});

test('a photo stays as it is', async () => {
  expect(await convertProject(await importTestPhoto(services))).toEqual({ logTo709: false, encoding: null });
});

test('an HDR clip is not a log clip', () => {
  expect(canBeLogClip({ type: 'video', colorSpace: 'rec709', sourceEncoding: 'bt2100_hlg' })).toBe(false);
});
