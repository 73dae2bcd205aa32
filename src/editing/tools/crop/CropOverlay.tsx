import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { transformPoint, transformRect } from '../../../domain/affineTransform';
import { fitCrop, type Crop } from '../../../domain/editStack/crop';
import { dragCrop, findCropHandle, type CropHandle } from '../../../domain/editStack/cropEditing';
import type { Point } from '../../../domain/geometry';
import { layout } from '../../../ui/theme';
import type { CanvasOverlayProps } from '../../canvas/CanvasOverlay';
import { PIXEL_RATIO, PixelCanvas, recordPixelPicture } from '../../canvas/PixelCanvas';
import { useEditSession } from '../../session/EditSession';
import { drawCropFrame } from './drawCropFrame';

/** How far inside the rectangle a touch still takes its edge, in points. */
const HANDLE_TOLERANCE = { x: 0, y: 0, width: 28, height: 28 };

interface DragStart {
  crop: Crop;
  handle: CropHandle;
  point: Point;
}

/** The crop's rectangle on the whole source. Dragging an edge or a corner resizes it, and dragging inside moves it. */
export function CropOverlay({ geometry, viewSize, keepsRatio }: CanvasOverlayProps & { keepsRatio: boolean }) {
  const { t } = useTranslation();
  const { liveStack, thumbnailSource, applyChanges } = useEditSession();
  const { sourceSize } = thumbnailSource;
  const dragStart = useSharedValue<DragStart | null>(null);

  const drag = usePanGesture({
    minDistance: 1,
    maxPointers: 1,
    onBegin: ({ x, y }) => {
      'worklet';
      const { viewToFrame } = geometry.get();
      const crop = fitCrop(sourceSize, liveStack.get().crop);
      const point = transformPoint(viewToFrame, { x, y });
      dragStart.set({ crop, point, handle: findCropHandle(crop, point, transformRect(viewToFrame, HANDLE_TOLERANCE)) });
    },
    onUpdate: ({ x, y }) => {
      'worklet';
      const start = dragStart.get();
      if (!start) return;
      const point = transformPoint(geometry.get().viewToFrame, { x, y });
      const translation = { x: point.x - start.point.x, y: point.y - start.point.y };
      const crop = dragCrop(sourceSize, start.crop, { handle: start.handle, translation, keepsRatio });
      liveStack.set({ ...liveStack.get(), crop });
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(applyChanges, { crop: liveStack.get().crop });
    },
  });

  const picture = useDerivedValue(() => {
    const { x, y, w, h } = fitCrop(sourceSize, liveStack.get().crop);
    const rect = transformRect(geometry.get().frameToView, { x, y, width: w, height: h });
    return recordPixelPicture(viewSize, (canvas) => {
      canvas.scale(PIXEL_RATIO, PIXEL_RATIO);
      drawCropFrame(canvas, rect);
    });
  });

  return (
    <GestureDetector gesture={drag}>
      <View accessible role="img" aria-label={t('crop.frame')} style={layout.fill}>
        <PixelCanvas picture={picture} />
      </View>
    </GestureDetector>
  );
}
