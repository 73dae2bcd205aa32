import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { transformRect } from '../../domain/affineTransform';
import { isGraphicLayer } from '../../domain/editStack/layer';
import { UNIT_RECT } from '../../domain/geometry';
import type { SnapTargets } from '../../domain/layers/snapping';
import { layout } from '../../ui/theme';
import type { CanvasOverlayProps } from '../canvas/CanvasOverlay';
import { PIXEL_RATIO, PixelCanvas, recordPixelPicture } from '../canvas/PixelCanvas';
import { useEditSession } from '../session/EditSession';
import { drawLayerGuides } from './drawLayerGuides';
import { useLayerGesture, type LayerGestureOptions } from './useLayerGesture';

/** Covers the canvas with the layer gestures and their guides. */
export function LayerHandles({ viewSize, ...options }: CanvasOverlayProps & LayerGestureOptions) {
  const { t } = useTranslation();
  const { liveStack, resources } = useEditSession();
  const snapTargets = useSharedValue<SnapTargets>({});
  const gesture = useLayerGesture(options, snapTargets);
  const { geometry, selectedId } = options;

  const picture = useDerivedValue(() => {
    const layer = liveStack
      .get()
      .layers.filter(isGraphicLayer)
      .find(({ id }) => id === selectedId);
    const frameRect = transformRect(geometry.get().frameToView, UNIT_RECT);
    return recordPixelPicture(viewSize, (canvas) => {
      canvas.scale(PIXEL_RATIO, PIXEL_RATIO);
      if (layer) drawLayerGuides(canvas, { layer, resources, snapTargets: snapTargets.get(), frameRect });
    });
  });

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={t('layers.canvasHint')} style={layout.fill}>
        <PixelCanvas picture={picture} />
      </View>
    </GestureDetector>
  );
}
