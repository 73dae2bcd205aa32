import type { SkImage } from '@shopify/react-native-skia';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { createCaptureStack } from '../../domain/camera/cameraSettings';
import { measureLuminance } from '../../domain/camera/metering';
import { ObservableValue } from '../../domain/ObservableValue';
import { useRenderResources } from '../../editing/canvas/useRenderResources';
import type { LiveCamera } from '../../jobs/capture/LiveCamera';
import type { FrameSample } from '../../render/viewfinder/renderViewfinder';
import { createFrameCallback } from './frameCallback';
import { useCameraSettings } from './useCameraSettings';

export interface ViewfinderFeed {
  image: SharedValue<SkImage | null>;
  /** Changes several times a second, so no component subscribes to it for long. */
  sample: ObservableValue<FrameSample | null>;
  /** Shows a look strength during a drag, without a React commit. */
  previewStrength: (lookStrength: number) => void;
}

function replaceImage(image: SharedValue<SkImage | null>, nextImage: SkImage | null): void {
  'worklet';
  const previousImage = image.get();
  image.set(nextImage);
  previousImage?.dispose();
}

/** Renders the frames of `camera` with the current settings, and meters them. */
export function useViewfinder(camera: LiveCamera | undefined): ViewfinderFeed {
  const [{ grade, monitoring }] = useCameraSettings();
  const encoding = camera?.session.frameEncoding ?? null;
  const editStack = useMemo(() => createCaptureStack(grade, encoding), [grade, encoding]);
  const resources = useRenderResources(editStack);
  const image = useSharedValue<SkImage | null>(null);
  const [sample] = useState(() => new ObservableValue<FrameSample | null>(null));

  const previewStrength = useCallback(
    (lookStrength: number) => {
      function showImage(nextImage: SkImage) {
        scheduleOnUI(replaceImage, image, nextImage);
      }
      function handleSample(nextSample: FrameSample) {
        sample.setValue(nextSample);
        camera?.meterExposure(measureLuminance(new Uint8Array(nextSample.pixels)));
      }
      const state = { editStack: { ...editStack, lookStrength }, resources, encoding, monitoring };
      camera?.session.setFrameCallback(createFrameCallback(state, showImage, handleSample));
    },
    [camera, editStack, resources, encoding, monitoring, image, sample],
  );

  useEffect(() => previewStrength(editStack.lookStrength), [previewStrength, editStack]);
  useEffect(() => () => scheduleOnUI(replaceImage, image, null), [image]);

  return { image, sample, previewStrength };
}
