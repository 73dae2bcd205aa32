import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { NEUTRAL_EDIT_STACK } from '../../domain/editStack/editStack';
import { layout } from '../../ui/theme';
import { SceneCanvas, type SceneCanvasProps } from '../playback/SceneCanvas';
import { useEditSession } from '../session/EditSession';
import { applyLiveEdits } from './applyLiveEdits';
import { getCanvasGeometry, type CanvasLayout } from './canvasGeometry';
import { FITTED_VIEWPORT } from './viewport';

const FITTED_LAYOUT: CanvasLayout = { crop: NEUTRAL_EDIT_STACK.crop, viewport: FITTED_VIEWPORT, angle: 0 };

/** The canvas of an edit session on a template or a timeline: the player's scene under the open tool's overlay. */
export function CompositionCanvas({ scene, compositionSize, viewSize }: SceneCanvasProps) {
  const { liveStack, canvasOverlay } = useEditSession();
  const liveScene = useDerivedValue(() => applyLiveEdits(scene.get(), liveStack.get(), compositionSize));
  const geometry = useDerivedValue(() => getCanvasGeometry(FITTED_LAYOUT, compositionSize, viewSize));
  return (
    <View style={[layout.fill, layout.centered]}>
      <SceneCanvas scene={liveScene} compositionSize={compositionSize} viewSize={viewSize} />
      {canvasOverlay && (
        <View style={StyleSheet.absoluteFill}>{canvasOverlay.renderContent({ geometry, viewSize })}</View>
      )}
    </View>
  );
}
