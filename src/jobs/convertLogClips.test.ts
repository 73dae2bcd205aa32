import { importTestClip, importTestPhoto, openTestServices } from '../../test/fakes/testServices';
import { canBeLogClip } from '../domain/video/logConversion';
import { getStoredProject } from '../storage/projectRepository';
import { convertLogProjects, loadLogClips, planLogConversion } from './convertLogClips';
import { saveEncodingChoice } from './encodingChoices';

let services;

beforeEach(async () => {
  services = await openTestServices();
});

/** Resolves with the conversion of the first of `projects`. */
async function convertProjects(projects, requestEncoding = async () => 'apple_log') {
  const projectIds = projects.map(({ id }) => id);
  const clips = await loadLogClips(services, projectIds);
  await convertLogProjects(services, await planLogConversion(services, clips, requestEncoding));
  const { logTo709, sourceOverride } = (await getStoredProject(services, projectIds[0])).history.present;
  return { logTo709, encoding: sourceOverride.encoding };
}

test('a clip that declares no encoding is converted from the chosen one', async () => {
  expect(await convertProjects([await importTestClip(services)])).toEqual({ logTo709: true, encoding: 'apple_log' });
});

test('a clip keeps the log encoding that it declares', async () => {
  const project = await importTestClip(services, 'gray_v_log.mp4');
  expect(await convertProjects([project])).toEqual({ logTo709: true, encoding: null });
});

test('a photo stays as it is', async () => {
  expect(await convertProjects([await importTestPhoto(services)])).toEqual({ logTo709: false, encoding: null });
});

test('a clip for which the user chooses sRGB stays as it is', async () => {
  const project = await importTestClip(services);
  expect(await convertProjects([project], async () => 'srgb')).toEqual({ logTo709: false, encoding: null });
});

test('clips of one recording format share one request', async () => {
  const requestEncoding = jest.fn(async () => 'apple_log');
  await convertProjects([await importTestClip(services), await importTestClip(services)], requestEncoding);
  expect(requestEncoding).toHaveBeenCalledTimes(1);
});

test.each([
  ['the same format', () => ({}), 'dji_d_log'],
  ['the other orientation', ({ width, height }) => ({ width: height, height: width }), 'dji_d_log'],
  ['another size', ({ width }) => ({ width: width * 2 }), 'apple_log'],
  ['another frame rate', ({ video }) => ({ video: { ...video, frameRate: 50 } }), 'apple_log'],
])('an earlier choice counts only for its recording format: %s', async (_name, getFields, expectedEncoding) => {
  const project = await importTestClip(services);
  await saveEncodingChoice(services, { ...project, ...getFields(project) }, 'dji_d_log');
  expect((await convertProjects([project])).encoding).toBe(expectedEncoding);
});

test('a converted clip keeps its encoding when it is selected with an unconverted one', async () => {
  const project = await importTestClip(services);
  await convertProjects([project], async () => 'dji_d_log');
  expect((await convertProjects([project, await importTestClip(services)])).encoding).toBe('dji_d_log');
});

test('converting converted clips again replaces their encoding', async () => {
  const project = await importTestClip(services);
  await saveEncodingChoice(services, project, 'dji_d_log');
  await convertProjects([project]);
  expect((await convertProjects([project])).encoding).toBe('apple_log');
});

test('an HDR clip is not a log clip', () => {
  expect(canBeLogClip({ video: {}, colorSpace: 'rec709', sourceEncoding: 'bt2100_hlg' })).toBe(false);
});
