import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ChangeDot } from '../../ui/ChangeDot';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { layout, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useEditSession } from '../session/EditSession';
import type { Tool } from './Tool';

interface ToolRailProps {
  tools: readonly Tool[];
  selectedTool: Tool;
  onSelect: (tool: Tool) => void;
}

export function ToolRail({ tools, selectedTool, onSelect }: ToolRailProps) {
  const { t } = useTranslation();
  const { editStack } = useEditSession();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={[layout.topRule, styles.rail]}
      contentContainerStyle={styles.content}
    >
      {tools.map((tool) => {
        const color = tool === selectedTool ? 'accent' : 'textMuted';
        const hasChanges = tool.hasChanges(editStack);
        return (
          <Touchable
            key={tool.labelKey}
            role="tab"
            aria-selected={tool === selectedTool}
            accessibilityHint={hasChanges ? t('editor.hasChanges') : undefined}
            style={[layout.centered, styles.tool]}
            onPress={() => onSelect(tool)}
          >
            <View>
              <Icon glyph={tool.icon} color={color} />
              {hasChanges && <ChangeDot />}
            </View>
            <Text variant="caption" color={color}>
              {t(tool.labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xs },
  tool: { minWidth: 66, minHeight: 56, gap: spacing.xs, paddingHorizontal: spacing.sm },
});
