import { readFileSync } from 'node:fs';
import { FAKE_MEDIA_INFO } from '../../../test/fakes/fakeVideoCodec';
import { createPickedFile, importTestClip, openTestServices } from '../../../test/fakes/testServices';
import { importMedia } from '../importMedia';

test('the encoding is detected from the metadata of the file', async () => {
  expect(await importTestClip(await openTestServices(), 'gray_v_log.mp4')).toMatchObject({
    type: 'video',
    colorSpace: 'log',
    sourceEncoding: 'panasonic_v_log',
  });
});

test('a truncated clip is refused', async () => {
  const bytes = readFileSync('test/fixtures/video/counter.mp4');
  const file = createPickedFile('clip.mp4', bytes.subarray(0, bytes.length / 2));
  await expect(importMedia(await openTestServices(), file)).rejects.toThrow('fileTruncated');
});

test('a codec that the phone cannot decode is named', async () => {
  const services = await openTestServices();
  jest
    .spyOn(services.videoCodec, 'probeMedia')
    .mockResolvedValue({ ...FAKE_MEDIA_INFO, video: { ...FAKE_MEDIA_INFO.video, codec: 'apch', isDecodable: false } });
  await expect(importTestClip(services)).rejects.toMatchObject({
    code: 'codecUnsupported',
    params: { codec: 'ProRes' },
  });
});
