import { createFakeSession } from '../../../test/fakes/fakeCamera';
import { LiveCamera } from './LiveCamera';

function openCamera(dials) {
  const camera = new LiveCamera({}, createFakeSession());
  camera.setDials(dials);
  return camera;
}

const getAppliedControls = (camera) => camera.session.applyControls.mock.lastCall[0];

/** Meters a scene that is middle gray at ISO 400 and 1/100 s. Returns the remaining error in EV. */
function settleExposure(camera) {
  const getErrorEv = ({ iso, exposureSeconds }) => Math.log2((iso * exposureSeconds) / 4);
  for (let step = 0; step < 10; step++) camera.meterExposure(0.18 * 2 ** getErrorEv(camera.getExposure()));
  return getErrorEv(getAppliedControls(camera).exposure);
}

test('with ISO and shutter on Auto the phone meters', () => {
  expect(getAppliedControls(openCamera({ kelvin: 3200 }))).toEqual({ kelvin: 3200 });
});

test('a manual ISO keeps the metered brightness', () => {
  expect(getAppliedControls(openCamera({ iso: 400 })).exposure).toEqual({ iso: 400, exposureSeconds: 1 / 400 });
});

test.each([{ iso: 800 }, { exposureSeconds: 1 / 500 }])(
  'with only %o manual, the other dial finds middle gray',
  (dials) => {
    const camera = openCamera(dials);
    expect(Math.abs(settleExposure(camera))).toBeLessThan(0.15);
    expect(camera.getExposure()).toMatchObject(dials);
  },
);

test('exposure compensation moves the target of the dial on Auto', () => {
  expect(Math.abs(settleExposure(openCamera({ iso: 800, exposureBias: 1 })) - 1)).toBeLessThan(0.15);
});

test('dials follow the capabilities of the camera', () => {
  const camera = openCamera({ iso: 12_800, exposureSeconds: 1 / 50, focus: 0.5 });
  expect(getAppliedControls(camera)).toEqual({ exposure: { iso: 3200, exposureSeconds: 1 / 50 } });
});
