import { FilterMode, MipmapMode, type SkImage } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePinchGesture, useSimultaneousGestures, useTapGesture } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { toSensorPoint } from '../../domain/camera/frameOrientation';
import { getContainScale, scaleSize, type Point, type Rect, type Size } from '../../domain/geometry';
import { PIXEL_RATIO, PixelCanvas, recordPixelPicture } from '../../editing/canvas/PixelCanvas';
import { logRejectedRequest, type LiveCamera } from '../../jobs/capture/LiveCamera';
import { colors, layout, radii } from '../../ui/theme';
import type { ViewfinderFeed } from './useViewfinder';

const RETICLE_SIZE = 64;
const RETICLE_DURATION_MS = 1500;
const MAX_TAP_DISTANCE = 20;

interface ViewfinderProps {
  camera: LiveCamera | undefined;
  feed: ViewfinderFeed;
  viewSize: Size;
}

function getImageRect(image: SkImage, viewSize: Size): Rect {
  'worklet';
  const imageSize = { width: image.width(), height: image.height() };
  const { width, height } = scaleSize(imageSize, getContainScale(imageSize, viewSize));
  return { x: (viewSize.width - width) / 2, y: (viewSize.height - height) / 2, width, height };
}

/** The whole live image. A tap focuses and a pinch zooms. */
export function Viewfinder({ camera, feed: { image, sample }, viewSize }: ViewfinderProps) {
  const { t } = useTranslation();
  const [reticle, setReticle] = useState<Point | null>(null);

  const picture = useDerivedValue(() => {
    const currentImage = image.get();
    return recordPixelPicture(viewSize, (canvas) => {
      if (!currentImage) return;
      const sourceRect = { x: 0, y: 0, width: currentImage.width(), height: currentImage.height() };
      const destinationRect = getImageRect(currentImage, scaleSize(viewSize, PIXEL_RATIO));
      canvas.drawImageRectOptions(currentImage, sourceRect, destinationRect, FilterMode.Linear, MipmapMode.None);
    });
  });

  useEffect(() => {
    const timeout = setTimeout(() => setReticle(null), RETICLE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [reticle]);

  function focusAt(viewPoint: Point, imageRect: Rect) {
    const point = {
      x: (viewPoint.x - imageRect.x) / imageRect.width,
      y: (viewPoint.y - imageRect.y) / imageRect.height,
    };
    const orientation = sample.getValue();
    if (!camera || !orientation || Math.min(point.x, point.y) < 0 || Math.max(point.x, point.y) > 1) return;
    setReticle(viewPoint);
    camera.session.focusAt(toSensorPoint(point, orientation)).catch(logRejectedRequest);
  }

  function scaleZoom(factor: number) {
    camera?.setZoom(camera.zoom.getValue() * factor);
  }

  const tap = useTapGesture({
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      const currentImage = image.get();
      if (currentImage) scheduleOnRN(focusAt, { x, y }, getImageRect(currentImage, viewSize));
    },
  });
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      'worklet';
      scheduleOnRN(scaleZoom, scaleChange);
    },
  });

  return (
    <GestureDetector gesture={useSimultaneousGestures(tap, pinch)}>
      <View accessible role="img" aria-label={t('camera.viewfinder')} style={[layout.fill, !camera && styles.paused]}>
        <PixelCanvas picture={picture} />
        {reticle && <View style={[styles.reticle, { left: reticle.x, top: reticle.y }]} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  paused: { opacity: 0.3 },
  reticle: {
    position: 'absolute',
    width: RETICLE_SIZE,
    height: RETICLE_SIZE,
    margin: -RETICLE_SIZE / 2,
    borderWidth: 1.5,
    borderRadius: radii.image,
    borderColor: colors.accent,
  },
});
