import { UNIT_RECT } from '../../src/domain/geometry';
import { encodeScene } from '../../src/render/videoSurface';
import { COLOR_CHART, createColorFrame } from '../support/renderColors';
import { runInWorkletRuntime } from './workletRuntime';

function encodeLogFrame(runWorklet) {
  const { source, size, ...frame } = createColorFrame(COLOR_CHART, { logTo709: true });
  const { image } = source;
  const output = new Uint8Array(4096);
  const getFrame = () => {
    'worklet';
    return image;
  };
  const appendFrame = (surface) => {
    'worklet';
    output.set(surface.makeImageSnapshot().encodeToBytes());
  };
  const videoSource = { sourceSize: size, storedSize: size, encoding: 'apple_log', rotationDegrees: 180, getFrame };
  const clip = { ...frame, source: videoSource, frameBounds: UNIT_RECT, visibleBounds: UNIT_RECT };
  runWorklet(encodeScene, { timeMs: 0, clips: [clip] }, size, appendFrame);
  return output;
}

test('a video frame encodes the same on a worklet runtime', () => {
  expect(encodeLogFrame(runInWorkletRuntime)).toEqual(encodeLogFrame((worklet, ...args) => worklet(...args)));
});
