import { Skia } from '@shopify/react-native-skia';
import { createCubeText } from '../../../test/support/cubeText';
import { createLookResources } from '../../../test/support/renderColors';
import { createCameraFrame, createViewfinderState } from '../../../test/support/viewfinder';
import { FRAMING_GUIDES } from '../../domain/camera/cameraSettings';
import { renderViewfinder } from './renderViewfinder';

/** A canvas belongs to its surface or recorder, and a rectangle is four numbers. Neither has anything to dispose. */
const NON_OWNING_TYPES = ['Canvas', 'Rect'];

/** Returns a function that counts the Skia objects that are created from now on and not disposed. */
function trackLiveObjects() {
  const liveObjects = new Set();
  const BaseHostObject = Object.getPrototypeOf(Object.getPrototypeOf(Skia.Paint().constructor));
  const TrackedHost = new Proxy(Object.getPrototypeOf(BaseHostObject), {
    construct(...args) {
      const object = Reflect.construct(...args);
      liveObjects.add(object);
      return object;
    },
  });
  Object.setPrototypeOf(BaseHostObject, TrackedHost);
  const { dispose } = BaseHostObject.prototype;
  BaseHostObject.prototype.dispose = function () {
    liveObjects.delete(this);
    dispose.call(this);
  };
  return () => [...liveObjects].filter((object) => !NON_OWNING_TYPES.includes(object.__typename__)).length;
}

const countLiveObjects = trackLiveObjects();
const frame = createCameraFrame([[200, 100, 50]]);

test('the count of live Skia objects is constant over 2,000 frames and 200 look changes', async () => {
  const looks = await Promise.all([2, 3].map((size) => createLookResources(createCubeText(size))));
  const monitoring = { aids: ['peaking', 'zebras', 'falseColor'], guides: FRAMING_GUIDES };
  const liveCounts = new Set();
  for (let lookIndex = 0; lookIndex < 200; lookIndex++) {
    const state = {
      ...createViewfinderState(monitoring, { lookId: `look${lookIndex}` }),
      resources: looks[lookIndex % 2],
    };
    for (let frameIndex = 0; frameIndex < 10; frameIndex++) renderViewfinder(frame, state).dispose();
    liveCounts.add(countLiveObjects());
  }
  expect(countLiveObjects()).toBeGreaterThan(0);
  expect(liveCounts.size).toBe(1);
});

// The histogram is too slow on a CPU for thousands of frames.
test('a frame with the histogram leaves no Skia object behind', () => {
  const state = createViewfinderState({ aids: ['histogram'] });
  renderViewfinder(frame, state).dispose();
  const countAfterCompiling = countLiveObjects();
  renderViewfinder(frame, state).dispose();
  expect(countLiveObjects()).toBe(countAfterCompiling);
});
