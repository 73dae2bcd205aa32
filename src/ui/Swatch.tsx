import { StyleSheet, View } from 'react-native';
import { ChangeDot } from './ChangeDot';
import { colors, layout } from './theme';
import { Touchable } from './Touchable';

interface SwatchProps {
  label: string;
  color: string;
  isSelected: boolean;
  hasChanges?: boolean;
  onPress: () => void;
}

/** A radio button that is a dot of `color`. */
export function Swatch({ label, color, isSelected, hasChanges, onPress }: SwatchProps) {
  return (
    <Touchable role="radio" aria-label={label} aria-checked={isSelected} style={layout.centered} onPress={onPress}>
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.dot, { backgroundColor: color }]} />
        {hasChanges && <ChangeDot />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 3, borderWidth: 2, borderRadius: 15, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.text },
  dot: { width: 20, height: 20, borderRadius: 10 },
});
