import { Icon, type IconGlyph } from './Icon';
import { layout, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon: IconGlyph;
  color?: ColorName;
}

export function IconButton({ label, icon, color, style, ...props }: IconButtonProps) {
  return (
    <Touchable aria-label={label} style={[layout.centered, style]} {...props}>
      <Icon glyph={icon} color={color} />
    </Touchable>
  );
}
