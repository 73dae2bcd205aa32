import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getContainScale, scaleSize, type Size } from '../../domain/geometry';
import { layout } from '../../ui/theme';

const PHOTO_ASPECT = { width: 3, height: 4 };
const VIDEO_ASPECT = { width: 9, height: 16 };
const MIN_OVERLAY_WIDTH = 248;

function getOverlaySize(aspect: Size, viewSize: Size): Size {
  const pictureSize = scaleSize(aspect, getContainScale(aspect, viewSize));
  const { width, height } = pictureSize.width >= MIN_OVERLAY_WIDTH ? pictureSize : viewSize;
  return { width, height };
}

/** Lays `children` out over the letterboxed picture, or over the whole stage if the picture is too narrow for them. */
export function PictureOverlay({ isVideo, children }: { isVideo: boolean; children: ReactNode }) {
  const aspect = isVideo ? VIDEO_ASPECT : PHOTO_ASPECT;
  const [viewSize, setViewSize] = useState<Size>();
  return (
    <View
      style={[StyleSheet.absoluteFill, layout.centered, styles.overlay]}
      onLayout={({ nativeEvent }) => setViewSize(nativeEvent.layout)}
    >
      <View style={[viewSize ? getOverlaySize(aspect, viewSize) : StyleSheet.absoluteFill, styles.overlay]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: 'box-none' } });
