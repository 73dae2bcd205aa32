import { View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { transformPoint } from '../../domain/affineTransform';
import type { Point } from '../../domain/geometry';
import { layout } from '../../ui/theme';
import { CanvasLabel } from './CanvasLabel';
import type { CanvasOverlayProps } from './CanvasOverlay';

interface SourcePointPickerProps extends CanvasOverlayProps {
  hint: string;
  /** Receives fractions of the source. */
  onPick: (point: Point) => void;
}

/** An overlay that reports a tap on the image. Taps beside the image are ignored. */
export function SourcePointPicker({ geometry, hint, onPick }: SourcePointPickerProps) {
  const tap = useTapGesture({
    onActivate: ({ x, y }) => {
      'worklet';
      const { viewToFrame, viewToSource } = geometry.get();
      const framePoint = transformPoint(viewToFrame, { x, y });
      const isOnImage = [framePoint.x, framePoint.y].every((fraction) => fraction >= 0 && fraction <= 1);
      if (isOnImage) scheduleOnRN(onPick, transformPoint(viewToSource, { x, y }));
    },
  });
  return (
    <GestureDetector gesture={tap}>
      <View collapsable={false} style={layout.fill}>
        <CanvasLabel text={hint} />
      </View>
    </GestureDetector>
  );
}
