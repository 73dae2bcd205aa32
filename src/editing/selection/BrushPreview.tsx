import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { colors, layout } from '../../ui/theme';
import type { BrushShape } from './paintSettings';

/** Shows the brush at its real size in the center of the canvas: its outline, and the core that it paints fully. */
export function BrushPreview({ shape }: { shape: SharedValue<BrushShape | null> }) {
  const outlineStyle = useAnimatedStyle(() => {
    const size = shape.get()?.size ?? 0;
    return { width: size, height: size, borderRadius: size / 2, opacity: size > 0 ? 1 : 0 };
  });
  const coreStyle = useAnimatedStyle(() => {
    const { size, softness } = shape.get() ?? { size: 0, softness: 0 };
    const coreSize = size * (1 - softness / 100);
    return { width: coreSize, height: coreSize, borderRadius: coreSize / 2 };
  });

  return (
    <View style={[StyleSheet.absoluteFill, layout.centered, styles.container]}>
      <Animated.View style={[layout.centered, styles.outline, outlineStyle]}>
        <Animated.View style={[styles.core, coreStyle]} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  outline: { borderWidth: 1, borderColor: colors.text, backgroundColor: colors.scrim },
  core: { backgroundColor: colors.text },
});
