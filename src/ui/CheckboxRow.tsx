import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { Icon } from './Icon';
import { Text } from './Text';
import { layout } from './theme';
import { Touchable } from './Touchable';

interface CheckboxRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function CheckboxRow({ label, value, onChange }: CheckboxRowProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      style={[layout.row, layout.topRule]}
      onPress={() => onChange(!value)}
    >
      <Text style={layout.fill}>{label}</Text>
      <Icon glyph={value ? SquareCheck : Square} color={value ? 'accent' : 'textMuted'} />
    </Touchable>
  );
}
