import { createPickedFile, importTestPhoto, openTestServices } from '../../../test/fakes/testServices';
import { createDng } from '../../../test/support/syntheticRaw';
import { createI18n } from '../../i18n/createI18n';
import { importMedia } from '../../jobs/importMedia';
import { getInfoRows } from './getInfoRows';

function getValuesByLabel(project) {
  return Object.fromEntries(getInfoRows(createI18n(['en']).t, 'en', project).map(({ label, value }) => [label, value]));
}

test('a RAW project shows what the camera recorded', async () => {
  const project = await importMedia(await openTestServices(), createPickedFile('A.DNG', createDng()));
  expect(getValuesByLabel(project)).toMatchObject({
    Taken: expect.stringContaining('May 17, 2024'),
    Camera: 'Acme R100',
    Lens: 'Prime 35',
    Exposure: '35 mm · f/2.8 · 1/250 s · ISO 400',
    Dimensions: expect.stringContaining('96 × 64'),
    Format: 'DNG',
    Encoding: 'RAW, scene-linear',
  });
});

test('a photo without EXIF has no empty rows', async () => {
  const project = await importTestPhoto(await openTestServices());
  expect(Object.keys(getValuesByLabel(project))).toEqual(['Name', 'Dimensions', 'Format', 'Encoding']);
});

test('a log source shows the name of its encoding', async () => {
  const project = await importTestPhoto(await openTestServices());
  expect(getValuesByLabel({ ...project, sourceEncoding: 'apple_log' }).Encoding).toBe('Apple Log');
});
