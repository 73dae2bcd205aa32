import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { getContainScale, scaleSize, type Size } from '../../domain/geometry';
import { drawScene, type Scene } from '../../render/scene';
import { PIXEL_RATIO, PixelCanvas, recordPixelPicture } from '../canvas/PixelCanvas';

export interface SceneCanvasProps {
  scene: DerivedValue<Scene>;
  compositionSize: Size;
  /** The space inside which the composition is fitted. */
  viewSize: Size;
}

export function SceneCanvas({ scene, compositionSize, viewSize }: SceneCanvasProps) {
  const { t } = useTranslation();
  const size = scaleSize(compositionSize, getContainScale(compositionSize, viewSize));
  const picture = useDerivedValue(() =>
    recordPixelPicture(size, (canvas) => drawScene(canvas, scene.get(), scaleSize(size, PIXEL_RATIO))),
  );
  return (
    <View accessible role="img" aria-label={t('editor.canvas')} style={[styles.frame, size]}>
      <PixelCanvas picture={picture} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { backgroundColor: 'black' } });
