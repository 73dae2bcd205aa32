import { Skia } from '@shopify/react-native-skia';
import { createCameraFrame } from '../../../test/support/viewfinder';
import { createFrameStream } from './frameStream';

function startStream(onFrame, scanPixels?) {
  jest.spyOn(Skia.Image, 'MakeImageFromNativeBuffer').mockReturnValue(createCameraFrame([[10, 20, 30]]).image);
  const setOnFrameCallback = jest.fn();
  const native = {
    factory: { createFrameOutput: () => ({}) },
    runtimeProvider: { createRuntimeForThread: () => ({ setOnFrameCallback }) },
  };
  createFrameStream(native, 'photo').setCallback(onFrame, scanPixels);
  const buffer = { release: jest.fn() };
  const frame = { orientation: 'up', getNativeBuffer: () => buffer, dispose: jest.fn() };
  return { buffer, frame, processFrame: setOnFrameCallback.mock.lastCall[1] };
}

test('a frame and its buffer are released when rendering fails', () => {
  const { buffer, frame, processFrame } = startStream(() => {
    throw new Error('Rendering failed');
  });
  expect(() => processFrame(frame)).toThrow('Rendering failed');
  expect(buffer.release).toHaveBeenCalledTimes(1);
  expect(frame.dispose).toHaveBeenCalledTimes(1);
});

test('the QR scanner receives the pixels of a frame', async () => {
  const pixels = await new Promise((resolve) => {
    const { frame, processFrame } = startStream(jest.fn(), resolve);
    processFrame(frame);
  });
  expect([...new Uint8Array(pixels.buffer)]).toEqual([10, 20, 30, 255]);
});
