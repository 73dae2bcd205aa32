import { importTestClip, openTestServices } from '../../../test/fakes/testServices';
import { importGrayColumns, loadFrame, renderMiddleRow } from '../../../test/support/editedPhoto';
import { AbortError } from '../../domain/async';
import { getReferencedPaths, NEUTRAL_EDIT_STACK, parseEditStack } from '../../domain/editStack/editStack';
import { PERSON_MODEL } from '../../domain/segmentation/models';
import { createSegmentedSelection } from './createSegmentedSelection';

test('a stored subject renders with a pixel-exact edge, without the model', async () => {
  const services = await openTestServices();
  const media = await importGrayColumns(services, (x) => (x < 20 ? 200 : 40));
  const selection = await createSegmentedSelection(services, media, 'subject');
  const masks = [{ ...selection, adjustments: { exposure: -1 } }];
  const row = renderMiddleRow(await loadFrame({ ...services, modelRunner: null }, media, { masks }));
  expect(row).toEqual([...Array(20).fill(146), ...Array(28).fill(40)]);
});

test.each([
  ['a photo without a subject', 'subject', 'noSubjectFound'],
  ['a model that is not installed', 'sky', 'modelMissing'],
])('%s is reported', async (_name, kind, code) => {
  const services = await openTestServices();
  await expect(
    createSegmentedSelection(services, await importGrayColumns(services, () => 40), kind),
  ).rejects.toMatchObject({ code });
});

test('a second selection of a kind shares the stored segmentation', async () => {
  const editStack = parseEditStack({ masks: [{ kind: 'sky', bitmapUri: 'edits/sky' }] });
  expect(await createSegmentedSelection({}, { editStack }, 'sky')).toMatchObject({ bitmapUri: 'edits/sky' });
});

test('an edit keeps the files of its selections', () => {
  const editStack = parseEditStack({ masks: [{ kind: 'sky', bitmapUri: 'edits/sky', paintUri: 'edits/paint' }] });
  expect(getReferencedPaths(editStack)).toEqual(['edits/sky', 'edits/paint']);
});

test('canceling the analysis of a clip closes its decoder', async () => {
  const services = await openTestServices();
  const media = { mediaSource: await importTestClip(services), editStack: NEUTRAL_EDIT_STACK };
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(createSegmentedSelection(services, media, 'subject', options)).rejects.toThrow(AbortError);
  expect(services.videoCodec.openHandles.size).toBe(0);
});

/** Segments a clip with a model that selects all of the samples at `foundIndexes`, and nothing of the others. */
async function segmentTestClip(foundIndexes) {
  const services = await openTestServices();
  let sampleIndex = 0;
  const runModel = async () =>
    new Float32Array(PERSON_MODEL.edge ** 2).fill(Number(foundIndexes.includes(sampleIndex++))).buffer;
  const media = { mediaSource: await importTestClip(services), editStack: NEUTRAL_EDIT_STACK };
  return createSegmentedSelection(
    { ...services, modelRunner: { ...services.modelRunner, runModel } },
    media,
    'subject',
  );
}

test('a clip has no subject if only isolated samples find one', async () => {
  await expect(segmentTestClip([0, 10, 20])).rejects.toMatchObject({ code: 'noSubjectFound' });
});

test('a clip has a subject if two consecutive samples find one', async () => {
  expect(await segmentTestClip([10, 11])).toMatchObject({ bitmapUri: expect.any(String) });
});
