import type { LucideIcon } from 'lucide-react-native';
import { colors, type ColorName } from './theme';

/** An icon from `lucide-react-native/icons/<name>`. Importing the package root would bundle every icon. */
export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  color?: ColorName;
  size?: number;
}

export function Icon({ glyph: Glyph, color = 'text', size = 22 }: IconProps) {
  return <Glyph color={colors[color]} size={size} strokeWidth={1.6} />;
}
