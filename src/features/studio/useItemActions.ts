import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Flame from 'lucide-react-native/icons/flame';
import Pencil from 'lucide-react-native/icons/pencil';
import Scan from 'lucide-react-native/icons/scan';
import Scissors from 'lucide-react-native/icons/scissors';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import { useTranslation } from 'react-i18next';
import { getEndMs } from '../../domain/composition';
import { duplicateItem, reorderClip, splitItem } from '../../domain/timeline/timelineEditing';
import { replaceItem } from '../../domain/timeline/timelineItems';
import { snapToFrame } from '../../domain/video/frameRate';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { useStudio, type StudioMode } from './StudioSession';

export function useItemActions() {
  const { t } = useTranslation();
  const { showMessage } = useDialogs();
  const { editStack, selectedItem: item, player, playheadMs, selectItem, setMode, editTimeline } = useStudio();
  if (!item) return [];

  const clipIndex = editStack.clips.findIndex(({ id }) => id === item.id);
  const isClip = clipIndex >= 0;
  const hasLevels = !isClip || editStack.clips[clipIndex].source.video?.hasAudio;
  const moveClip = (offset: number) => editTimeline((stack) => reorderClip(stack, item.id, clipIndex + offset));

  /** Brings the item under the playhead first, so that the canvas shows what is being changed. */
  const showItemIn = (mode: StudioMode) => {
    if (playheadMs.get() < item.startMs || playheadMs.get() >= getEndMs(item)) {
      const middleMs = (item.startMs + getEndMs(item)) / 2;
      playheadMs.set(middleMs);
      player.seekTo(middleMs);
    }
    setMode(mode);
  };

  const splitAtPlayhead = () => {
    const changes = splitItem(editStack, item, snapToFrame(playheadMs.get(), editStack.timeline.frameRate));
    if (changes) editTimeline(() => changes);
    else void showMessage(t('studio.split'), t('studio.splitHint'));
  };

  return [
    { label: t('studio.done'), icon: Check, onPress: () => selectItem(undefined) },
    isClip && { label: t('editor.gradeClip'), icon: SlidersHorizontal, onPress: () => setMode('grade') },
    item.track === 'text' && { label: t('studio.editText'), icon: Pencil, onPress: () => showItemIn('text') },
    { label: t('studio.split'), icon: Scissors, onPress: splitAtPlayhead },
    clipIndex > 0 && { label: t('studio.panels.transition'), icon: Flame, onPress: () => setMode('transition') },
    isClip && { label: t('studio.panels.framing'), icon: Scan, onPress: () => showItemIn('framing') },
    hasLevels && { label: t('studio.panels.levels'), icon: TriangleRight, onPress: () => setMode('levels') },
    { label: t('common.delete'), icon: Trash, onPress: () => editTimeline((stack) => replaceItem(stack, item, [])) },
    {
      label: t('organize.duplicate'),
      icon: CopyPlus,
      onPress: () => editTimeline((stack) => duplicateItem(stack, item)),
    },
    clipIndex > 0 && { label: t('studio.moveEarlier'), icon: ArrowLeft, onPress: () => moveClip(-1) },
    isClip &&
      clipIndex < editStack.clips.length - 1 && {
        label: t('studio.moveLater'),
        icon: ArrowRight,
        onPress: () => moveClip(1),
      },
  ].filter((action) => typeof action === 'object');
}
