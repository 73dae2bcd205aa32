import { StyleSheet, TextInput, type TextStyle } from 'react-native';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import { MAX_FONT_SCALE } from './Text';
import { colors, typography } from './theme';

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

interface LiveTextProps {
  text: DerivedValue<string>;
  /** The text as of the latest React render. */
  renderedText: string;
  style: TextStyle;
}

/** A readout that the UI thread updates without a React commit, which only a `TextInput` allows. */
export function LiveText({ text, renderedText, style }: LiveTextProps) {
  const animatedProps = useAnimatedProps(() => ({ text: text.get(), defaultValue: text.get() }));
  return (
    <AnimatedTextInput
      aria-hidden
      readOnly
      tabIndex={-1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      defaultValue={renderedText}
      animatedProps={animatedProps}
      style={[styles.text, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { ...typography.readout, padding: 0, color: colors.text, pointerEvents: 'none' },
});
