import { readScanPixels } from '../../src/device/camera/readScanPixels';
import { FRAMING_GUIDES, MONITORING_AIDS } from '../../src/domain/camera/cameraSettings';
import { formatDialValue } from '../../src/domain/camera/dials';
import { readFrameSample, renderViewfinder } from '../../src/render/viewfinder/renderViewfinder';
import { COLOR_CHART } from '../support/renderColors';
import { createCameraFrame, createViewfinderState } from '../support/viewfinder';
import { runInWorkletRuntime } from './workletRuntime';

const frame = { ...createCameraFrame(COLOR_CHART, 18), rotationDegrees: 90, isMirrored: true };
const state = createViewfinderState({ aids: MONITORING_AIDS, guides: FRAMING_GUIDES }, { fx: [{ type: 'grain' }] });

test('the viewfinder is the same on a worklet runtime', () => {
  expect([...runInWorkletRuntime(renderViewfinder, frame, state).readPixels()]).toEqual([
    ...renderViewfinder(frame, state).readPixels(),
  ]);
});

test('a frame sample is the same on a worklet runtime', () => {
  const { pixels } = runInWorkletRuntime(readFrameSample, frame, state);
  expect([...new Uint8Array(pixels)]).toEqual([...new Uint8Array(readFrameSample(frame, state).pixels)]);
});

test('the pixels for the QR scanner are read on a worklet runtime', () => {
  const { buffer } = runInWorkletRuntime(readScanPixels, frame.image);
  expect([...new Uint8Array(buffer)]).toEqual([...frame.image.readPixels()]);
});

test('a dial value is formatted on a worklet runtime', () => {
  expect(runInWorkletRuntime(formatDialValue, 'exposureSeconds', 1 / 250)).toBe('1/250');
});
