import { FAKE_MEDIA_INFO } from '../../../test/fakes/fakeVideoCodec';
import { importTestClip, openTestServices } from '../../../test/fakes/testServices';
import { getVideoProxy } from './createProxy';

test.each([
  [0, { width: 720, height: 1280 }],
  [90, { width: 1280, height: 720 }],
])(
  'a vertical proxy that the encoder stores with a rotation of %i° is read with it',
  async (rotationDegrees, storedSize) => {
    const services = await openTestServices();
    const source = { ...(await importTestClip(services)), width: 1080, height: 1920, durationMs: 30 };
    services.videoCodec.probeMedia = async () => ({ video: { ...FAKE_MEDIA_INFO.video, rotationDegrees } });
    expect(await getVideoProxy(services, source)).toMatchObject({ storedSize, rotationDegrees });
  },
);
