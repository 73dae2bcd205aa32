import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, typography, type ColorName } from './theme';

/** Large system text is honored up to the size at which tool panels still leave room for the image. */
export const MAX_FONT_SCALE = 1.5;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
