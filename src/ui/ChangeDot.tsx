import { StyleSheet, View } from 'react-native';
import { colors } from './theme';

/** Marks, at the top right of its parent, a tool or group that has changes. */
export function ChangeDot() {
  return <View style={styles.dot} />;
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: -1,
    right: -7,
    width: 5,
    height: 5,
    borderRadius: 3,
    backgroundColor: colors.accent,
  },
});
