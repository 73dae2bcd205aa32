import type { SkImage } from '@shopify/react-native-skia';
import { scheduleOnRN } from 'react-native-worklets';
import {
  readFrameSample,
  renderViewfinder,
  type FrameSample,
  type ViewfinderState,
} from '../../render/viewfinder/renderViewfinder';
import type { CameraFrame } from '../../services/Camera';

/** Longer than a sensor takes to apply a new exposure, so that metering sees the result of its last step. */
const SAMPLE_INTERVAL_FRAMES = 8;

/** Returns the worklet that renders each camera frame. Both listeners are called on the JavaScript thread. */
export function createFrameCallback(
  state: ViewfinderState,
  onImage: (image: SkImage) => void,
  onSample: (sample: FrameSample) => void,
): (frame: CameraFrame) => void {
  return (frame) => {
    'worklet';
    scheduleOnRN(onImage, renderViewfinder(frame, state));
    if (frame.index % SAMPLE_INTERVAL_FRAMES === 0) scheduleOnRN(onSample, readFrameSample(frame, state));
  };
}
