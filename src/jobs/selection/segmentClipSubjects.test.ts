import { openTestServices } from '../../../test/fakes/testServices';
import { importGrayColumns } from '../../../test/support/editedPhoto';
import { segmentClipSubjects } from './segmentClipSubjects';

async function importClip(services, id, getCode) {
  const { mediaSource, editStack } = await importGrayColumns(services, getCode);
  return { id, source: mediaSource, editStack };
}

test('a clip without a subject gets an empty selection, and the next clip is still segmented', async () => {
  const services = await openTestServices();
  const clips = [
    await importClip(services, 'wall', () => 40),
    await importClip(services, 'person', (x) => (x < 20 ? 200 : 40)),
  ];
  expect(await segmentClipSubjects(services, clips)).toMatchObject({
    wall: { kind: 'brush', bitmapUri: null },
    person: { kind: 'subject', bitmapUri: expect.any(String) },
  });
});

test('a failure of the model is not stored as an empty selection', async () => {
  const services = await openTestServices({ modelRunner: { hasModel: async () => false } });
  const clips = [await importClip(services, 'wall', () => 40)];
  await expect(segmentClipSubjects(services, clips)).rejects.toMatchObject({ code: 'modelMissing' });
});
