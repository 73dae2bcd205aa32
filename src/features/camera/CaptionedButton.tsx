import { Icon, type IconGlyph } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/theme';
import { Touchable, type TouchableProps } from '../../ui/Touchable';

interface CaptionedButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconGlyph;
  caption: string;
  isHighlighted: boolean;
}

export function CaptionedButton({ icon, caption, isHighlighted, style, ...props }: CaptionedButtonProps) {
  return (
    <Touchable aria-label={caption} style={[layout.centered, style]} {...props}>
      <Icon glyph={icon} color={isHighlighted ? 'accent' : 'text'} size={20} />
      <Text variant="caption" color={isHighlighted ? 'accent' : 'textMuted'} numberOfLines={1}>
        {caption}
      </Text>
    </Touchable>
  );
}
