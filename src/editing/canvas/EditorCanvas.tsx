import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { getCroppedSize } from '../../domain/editStack/crop';
import { NEUTRAL_EDIT_STACK } from '../../domain/editStack/editStack';
import { scaleSize, type Size } from '../../domain/geometry';
import type { MediaSource } from '../../domain/project';
import type { SourceImage } from '../../render/frame';
import { Text } from '../../ui/Text';
import { colors, layout, radii, spacing } from '../../ui/theme';
import { useEditSession } from '../session/EditSession';
import { drawViewport } from './drawViewport';
import { PIXEL_RATIO, PixelCanvas, recordPixelPicture } from './PixelCanvas';
import { useCanvasGesture } from './useCanvasGesture';
import { useDetailRegion } from './useDetailRegion';
import { useRenderResources } from './useRenderResources';
import { FITTED_VIEWPORT } from './viewport';

interface EditorCanvasProps {
  mediaSource: MediaSource;
  /** The whole source at about screen resolution. */
  preview: SourceImage;
  viewSize: Size;
}

/** Shows the session's live edit, zoomable to real pixels. Holding it shows the original. */
export function EditorCanvas({ mediaSource, preview, viewSize }: EditorCanvasProps) {
  const { t } = useTranslation();
  const { editStack, liveStack, pinnedOperations } = useEditSession();
  const resources = useRenderResources(editStack);
  const viewport = useSharedValue(FITTED_VIEWPORT);
  const [settledViewport, setSettledViewport] = useState(FITTED_VIEWPORT);
  const [showsOriginal, setShowsOriginal] = useState(false);
  const pixelSize = scaleSize(viewSize, PIXEL_RATIO);
  const detail = useDetailRegion({ mediaSource, preview, editStack, viewport: settledViewport, pixelSize });
  const gesture = useCanvasGesture({
    viewport,
    frameSize: getCroppedSize(mediaSource, editStack.crop),
    viewSize,
    onViewportSettled: setSettledViewport,
    onHoldChange: setShowsOriginal,
  });

  const picture = useDerivedValue(() => {
    const shownStack = showsOriginal ? { ...NEUTRAL_EDIT_STACK, crop: liveStack.get().crop } : liveStack.get();
    const frame = { source: preview, editStack: shownStack, resources, pinnedOperations: pinnedOperations.get() };
    return recordPixelPicture(viewSize, (canvas) =>
      drawViewport(canvas, { frame, detail, viewport: viewport.get(), pixelSize }),
    );
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('editor.canvas')}
        accessibilityHint={t('editor.canvasHint')}
        style={layout.fill}
      >
        <PixelCanvas picture={picture} />
        {showsOriginal && (
          <Text variant="label" style={styles.originalLabel}>
            {t('editor.original')}
          </Text>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  originalLabel: {
    alignSelf: 'center',
    marginTop: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.scrim,
  },
});
