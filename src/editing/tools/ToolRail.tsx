import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { ChangeDot } from '../../ui/ChangeDot';
import { Icon } from '../../ui/Icon';
import { ScrollRow } from '../../ui/ScrollRow';
import { Text } from '../../ui/Text';
import { layout, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useEditSession } from '../session/EditSession';
import type { Tool } from './Tool';

const MIN_TOOL_WIDTH = 66;

interface ToolRailProps {
  tools: readonly Tool[];
  selectedTool: Tool;
  onSelect: (tool: Tool) => void;
}

export function ToolRail({ tools, selectedTool, onSelect }: ToolRailProps) {
  const { t } = useTranslation();
  const { editStack } = useEditSession();
  const scrollView = useRef<ScrollView>(null);

  // The rail can mount with a tool open that lies beyond its right edge.
  function revealSelectedTool({ nativeEvent }: LayoutChangeEvent) {
    const toolCenterX = (tools.indexOf(selectedTool) + 0.5) * MIN_TOOL_WIDTH;
    scrollView.current?.scrollTo({ x: Math.max(0, toolCenterX - nativeEvent.layout.width / 2), animated: false });
  }

  return (
    <ScrollRow
      ref={scrollView}
      role="tablist"
      endPadding={spacing.md}
      style={layout.topRule}
      contentContainerStyle={styles.content}
      onLayout={revealSelectedTool}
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
    </ScrollRow>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xs },
  tool: { minWidth: MIN_TOOL_WIDTH, minHeight: 56, gap: spacing.xs, paddingHorizontal: spacing.sm },
});
