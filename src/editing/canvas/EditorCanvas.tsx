import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { getCroppedSize, type Crop } from '../../domain/editStack/crop';
import { NEUTRAL_EDIT_STACK } from '../../domain/editStack/editStack';
import { isPatchLayer } from '../../domain/editStack/patchLayer';
import { scaleSize, type Size } from '../../domain/geometry';
import type { MediaSource } from '../../domain/project';
import type { SourceImage } from '../../render/frame';
import { runInFrameScope } from '../../render/renderContext';
import type { Scene } from '../../render/scene';
import { resolveSource } from '../../render/videoSource';
import { layout } from '../../ui/theme';
import { useEditSession } from '../session/EditSession';
import { getCanvasGeometry, getWholeSourceLayout, type CanvasLayout } from './canvasGeometry';
import { CanvasLabel } from './CanvasLabel';
import { drawViewport } from './drawViewport';
import { PIXEL_RATIO, PixelCanvas, recordPixelPicture } from './PixelCanvas';
import { useCanvasGesture } from './useCanvasGesture';
import { useDetailRegion } from './useDetailRegion';
import { FITTED_VIEWPORT, type Viewport } from './viewport';

export interface EditorCanvasProps {
  mediaSource: MediaSource;
  /** The whole source at about screen resolution. */
  preview: SourceImage;
  /** For a clip, the player's current scene, whose frame replaces `preview`. */
  scene?: SharedValue<Scene>;
  viewSize: Size;
  /** Called when the unzoomed image is swiped: with 1 toward the next item, and -1 toward the previous one. */
  onSwipe?: (offset: number) => void;
}

/** Shows the session's live edit, zoomable to real pixels, under the open tool's overlay. Holding it shows the original. */
export function EditorCanvas({ mediaSource, preview, scene, viewSize, onSwipe }: EditorCanvasProps) {
  const { t } = useTranslation();
  const { editStack, liveStack, pinnedOperations, resources, canvasOverlay } = useEditSession();
  const viewport = useSharedValue(FITTED_VIEWPORT);
  const [settledViewport, setSettledViewport] = useState(FITTED_VIEWPORT);
  const [showsOriginal, setShowsOriginal] = useState(false);
  const { sourceSize } = preview;
  const showsWholeSource = canvasOverlay?.showsWholeSource ?? false;
  const highlight = canvasOverlay?.highlight;
  const pixelSize = scaleSize(viewSize, PIXEL_RATIO);
  const detailRegion = useDetailRegion({ mediaSource, preview, editStack, viewport: settledViewport, pixelSize });
  const detail = showsWholeSource ? null : detailRegion;
  const gesture = useCanvasGesture({
    viewport,
    frameSize: getCroppedSize(sourceSize, editStack.crop),
    viewSize,
    overlay: canvasOverlay,
    onViewportSettled: setSettledViewport,
    onHoldChange: setShowsOriginal,
    onSwipe,
  });

  function getLayout(crop: Crop, userViewport: Viewport): CanvasLayout {
    'worklet';
    return showsWholeSource
      ? getWholeSourceLayout(crop, sourceSize, viewSize)
      : { crop, viewport: userViewport, angle: 0 };
  }

  const geometry = useDerivedValue(() =>
    getCanvasGeometry(getLayout(liveStack.get().crop, viewport.get()), sourceSize, viewSize),
  );
  const timeMs = useDerivedValue(() => scene?.get().timeMs ?? 0);
  const picture = useDerivedValue(() => {
    const { crop, ...view } = getLayout(liveStack.get().crop, viewport.get());
    const shownStack = { ...(showsOriginal ? NEUTRAL_EDIT_STACK : liveStack.get()), crop };
    // Effects that move pixels would put the highlight beside the finger.
    if (highlight) shownStack.fx = [];
    // Overlays and text are positioned in the cropped frame, which the whole source does not show.
    if (showsWholeSource) shownStack.layers = shownStack.layers.filter(isPatchLayer);
    const clip = scene?.get().clips.at(0);
    return recordPixelPicture(viewSize, (canvas) =>
      runInFrameScope(() => {
        const source = (clip && resolveSource(clip.source)) ?? preview;
        const frame = {
          source,
          time: clip?.time,
          editStack: shownStack,
          resources,
          highlight: highlight && { selectionId: highlight.selectionId, strokes: highlight.strokes?.get() ?? [] },
          pinnedOperations: pinnedOperations.get(),
        };
        drawViewport(canvas, { ...view, frame, detail, pixelSize });
      }),
    );
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={layout.fill}>
        <View
          accessible
          role="img"
          aria-label={t('editor.canvas')}
          accessibilityHint={t('editor.canvasHint')}
          style={layout.fill}
        >
          <PixelCanvas picture={picture} />
          {showsOriginal && <CanvasLabel text={t('editor.original')} />}
        </View>
        {canvasOverlay && (
          <View style={StyleSheet.absoluteFill}>{canvasOverlay.renderContent({ geometry, viewSize, timeMs })}</View>
        )}
      </View>
    </GestureDetector>
  );
}
