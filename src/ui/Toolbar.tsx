import { StyleSheet } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { ScrollRow } from './ScrollRow';
import { Text } from './Text';
import { colors, layout, spacing } from './theme';
import { Touchable } from './Touchable';

export interface ToolbarAction {
  label: string;
  icon: IconGlyph;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A scrolling row of actions. */
export function Toolbar({ actions }: { actions: ToolbarAction[] }) {
  return (
    <ScrollRow role="toolbar" endPadding={spacing.sm} style={styles.bar} contentContainerStyle={styles.content}>
      {actions.map(({ label, icon, isDestructive, disabled, onPress }) => {
        const color = isDestructive ? 'danger' : 'text';
        return (
          <Touchable key={label} disabled={disabled} style={[layout.centered, styles.action]} onPress={onPress}>
            <Icon glyph={icon} color={color} />
            <Text variant="caption" color={color}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollRow>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  action: { flexGrow: 1, minWidth: 60, minHeight: 56, gap: spacing.xs, paddingHorizontal: spacing.sm },
});
