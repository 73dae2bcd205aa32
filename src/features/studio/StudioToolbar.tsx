import { Toolbar, type ToolbarAction } from '../../ui/Toolbar';
import { useStudio } from './StudioSession';
import { useItemActions } from './useItemActions';
import { useTimelineActions } from './useTimelineActions';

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
    <Toolbar
      key={selectedItem?.track}
      actions={actions.map((action) => ({ ...action, onPress: () => runAction(action) }))}
    />
  );
}
