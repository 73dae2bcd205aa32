import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, layout, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { ProjectAction } from './useProjectActions';

export function SelectionBar({ actions, projectIds }: { actions: ProjectAction[]; projectIds: string[] }) {
  const { showError } = useDialogs();
  const [isBusy, setIsBusy] = useState(false);

  async function startAction({ runAction }: ProjectAction) {
    setIsBusy(true);
    try {
      await runAction(projectIds);
    } catch (error) {
      showError(error);
    }
    setIsBusy(false);
  }

  return (
    <ScrollView
      horizontal
      role="toolbar"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {actions.map((action) => {
        const { label, icon, isDestructive, maxProjectCount = Infinity } = action;
        const color = isDestructive ? 'danger' : 'text';
        return (
          <Touchable
            key={label}
            disabled={isBusy || projectIds.length === 0 || projectIds.length > maxProjectCount}
            style={[layout.centered, styles.action]}
            onPress={() => void startAction(action)}
          >
            <Icon glyph={icon} color={color} />
            <Text variant="caption" color={color}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  action: { flexGrow: 1, gap: spacing.xs, padding: spacing.sm },
});
