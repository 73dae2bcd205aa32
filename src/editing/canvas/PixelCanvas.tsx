import { Canvas, Picture, Skia, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';
import { PixelRatio, StyleSheet } from 'react-native';
import { useAnimatedReaction, type DerivedValue } from 'react-native-reanimated';
import type { Size } from '../../domain/geometry';

export const PIXEL_RATIO = PixelRatio.get();

/** Records what `draw` draws, in device pixels, for a `PixelCanvas` of `viewSize` points. */
export function recordPixelPicture(viewSize: Size, draw: (canvas: SkCanvas) => void): SkPicture {
  'worklet';
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording(Skia.XYWHRect(0, 0, viewSize.width, viewSize.height));
  canvas.scale(1 / PIXEL_RATIO, 1 / PIXEL_RATIO);
  draw(canvas);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** Fills its parent with the latest `picture`, and disposes each one that is replaced. */
export function PixelCanvas({ picture }: { picture: DerivedValue<SkPicture> }) {
  useAnimatedReaction(
    () => picture.get(),
    (current, previous) => {
      if (previous !== current) previous?.dispose();
    },
  );
  // The default on iOS, Display P3, would also convert the texels of LUTs.
  return (
    <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
      <Picture picture={picture} />
    </Canvas>
  );
}
