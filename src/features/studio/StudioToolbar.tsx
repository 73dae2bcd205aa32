import { ScrollView, StyleSheet } from 'react-native';
import { Icon, type IconGlyph } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { layout, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useStudio } from './StudioSession';
import { useItemActions } from './useItemActions';
import { useTimelineActions } from './useTimelineActions';

interface ToolbarAction {
  label: string;
  icon: IconGlyph;
  onPress: () => void;
}

/** The actions of the selected item, or of the whole timeline while nothing is selected. */
export function StudioToolbar({ onAddClips }: { onAddClips: () => void }) {
  const { selectedItem, player } = useStudio();
  const timelineActions = useTimelineActions(onAddClips);
  const itemActions = useItemActions();
  const actions: ToolbarAction[] = selectedItem ? itemActions : timelineActions;

  function runAction({ onPress }: ToolbarAction) {
    player.pause();
    onPress();
  }

  return (
    <ScrollView
      key={selectedItem?.track}
      horizontal
      role="toolbar"
      showsHorizontalScrollIndicator={false}
      style={[layout.topRule, styles.toolbar]}
    >
      {actions.map((action) => (
        <Touchable key={action.label} style={[layout.centered, styles.action]} onPress={() => runAction(action)}>
          <Icon glyph={action.icon} />
          <Text variant="caption" color="textMuted">
            {action.label}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexGrow: 0, flexShrink: 0 },
  action: { minWidth: 60, minHeight: 56, gap: spacing.xs, paddingHorizontal: spacing.sm },
});
