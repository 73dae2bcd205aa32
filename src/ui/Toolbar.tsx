import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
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

/** A scrolling row of actions. A chevron shows that it continues, since the screen's edge can fall between two actions. */
export function Toolbar({ actions }: { actions: ToolbarAction[] }) {
  const [viewWidth, setViewWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        role="toolbar"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        onLayout={({ nativeEvent }) => setViewWidth(nativeEvent.layout.width)}
        onContentSizeChange={(width) => setContentWidth(width)}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.x > 0)}
      >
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
      </ScrollView>
      {contentWidth > viewWidth + spacing.sm && !isScrolled && (
        <View style={[layout.centered, styles.overflowHint]}>
          <Icon glyph={ChevronRight} color="textMuted" size={18} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  action: { flexGrow: 1, minWidth: 60, minHeight: 56, gap: spacing.xs, paddingHorizontal: spacing.sm },
  overflowHint: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
});
