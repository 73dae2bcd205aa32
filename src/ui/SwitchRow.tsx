import { StyleSheet, Switch, View } from 'react-native';
import { Text } from './Text';
import { colors, layout, MIN_TOUCH_SIZE } from './theme';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, value, onChange }: SwitchRowProps) {
  return (
    <View style={[layout.row, styles.row]}>
      <Text style={layout.fill}>{label}</Text>
      <Switch
        // React Native does not map `aria-label` on a Switch.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        thumbColor={colors.text}
        trackColor={{ false: colors.track, true: colors.accent }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { minHeight: MIN_TOUCH_SIZE } });
