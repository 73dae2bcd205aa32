import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TimelineItem } from '../../../domain/timeline/timelineItems';
import { Badge } from '../../../ui/Badge';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { useStudio } from '../StudioSession';
import { ClipFrames } from './ClipFrames';
import type { TimelineWindow } from './trackStyles';
import { Waveform } from './Waveform';

/** A clip's filmstrip, a sound's name over its waveform, or a title's text. */
export function ItemContent({ item, timelineWindow }: { item: TimelineItem; timelineWindow: TimelineWindow }) {
  const { t } = useTranslation();
  const { clips, layers, timeline } = useStudio().editStack;
  const clip = clips.find(({ id }) => id === item.id);
  if (clip) {
    return (
      <>
        <ClipFrames clip={clip} timing={item} timelineWindow={timelineWindow} />
        {clip.transition && clip !== clips[0] && (
          <Badge icon={Flame} label={t(`studio.transitions.${clip.transition.type}`)} style={styles.transition} />
        )}
      </>
    );
  }
  const audioItem = timeline.audioItems.find(({ id }) => id === item.id);
  const layer = layers.find(({ id }) => id === item.id);
  return (
    <>
      {audioItem && <Waveform item={audioItem} timelineWindow={timelineWindow} />}
      <Text variant="caption" numberOfLines={1} selectable={false} style={styles.name}>
        {layer?.kind === 'text' ? layer.text : audioItem?.name}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  transition: { alignSelf: 'flex-start', margin: 2 },
  name: { paddingHorizontal: spacing.sm, paddingTop: 2 },
});
