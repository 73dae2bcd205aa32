import { brightnessModelRunner } from '../../../test/fakes/brightnessModelRunner';
import { importTestClip, openTestServices } from '../../../test/fakes/testServices';
import { importGrayColumns } from '../../../test/support/editedPhoto';
import { parseEditStack } from '../../domain/editStack/editStack';
import { segmentClipSubjects } from './segmentClipSubjects';

/** Too long to be segmented beyond its trim. */
const LONG_DURATION_MS = 600_000;

const selectAllRunner = {
  ...brightnessModelRunner,
  runModel: async (_fileName, input) => new Float32Array(new Float32Array(input).length / 3).fill(1).buffer,
};

async function importClip(services, id, getCode) {
  const { mediaSource, editStack } = await importGrayColumns(services, getCode);
  return { id, source: mediaSource, editStack };
}

function createPart(source, id, inMs, subject?) {
  return { id, source, editStack: parseEditStack({ trim: { inMs, outMs: inMs + 100 }, subject }) };
}

function segmentClips(services, clips, allClips = clips) {
  return segmentClipSubjects(services, { clips, allClips });
}

async function importVideo(durationMs) {
  const services = await openTestServices({ modelRunner: selectAllRunner });
  return { services, source: { ...(await importTestClip(services)), durationMs } };
}

test('a clip without a subject gets an empty selection, and the next clip is still segmented', async () => {
  const services = await openTestServices();
  const clips = [
    await importClip(services, 'wall', () => 40),
    await importClip(services, 'person', (x) => (x < 20 ? 200 : 40)),
  ];
  expect(await segmentClips(services, clips)).toMatchObject({
    wall: { kind: 'brush', bitmapUri: null },
    person: { kind: 'subject', bitmapUri: expect.any(String) },
  });
});

test('a failure of the model is not stored as an empty selection', async () => {
  const services = await openTestServices({ modelRunner: { hasModel: async () => false } });
  const clips = [await importClip(services, 'wall', () => 40)];
  await expect(segmentClips(services, clips)).rejects.toMatchObject({ code: 'modelMissing' });
});

test('the parts of a split clip share one segmentation', async () => {
  const { services, source } = await importVideo(200);
  const clips = [createPart(source, 'first', 0), createPart(source, 'second', 100)];
  const { first, second } = await segmentClips(services, clips);
  expect(second).toMatchObject({ kind: 'subject', bitmapUri: first.bitmapUri });
});

test('a part reuses the stored segmentation of another part, without its paint', async () => {
  const { services, source } = await importVideo(200);
  const { first } = await segmentClips(services, [createPart(source, 'first', 0)]);
  const paintedPart = createPart(source, 'first', 0, { ...first, paintUri: 'edits/paint.png' });
  const newPart = createPart(source, 'second', 100);
  const { second } = await segmentClips(services, [newPart], [paintedPart, newPart]);
  expect(second).toMatchObject({ kind: 'subject', bitmapUri: first.bitmapUri, paintUri: null });
});

test('a stored segmentation of another range of a long clip is not reused', async () => {
  const { services, source } = await importVideo(LONG_DURATION_MS);
  const { first } = await segmentClips(services, [createPart(source, 'first', 0)]);
  const retrimmedPart = createPart(source, 'first', 1000, first);
  const newPart = createPart(source, 'second', 1000);
  const { second } = await segmentClips(services, [newPart], [retrimmedPart, newPart]);
  expect(second.bitmapUri).not.toBe(first.bitmapUri);
});
