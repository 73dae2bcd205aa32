import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { getEndMs } from '../../../domain/composition';
import { TRACKS } from '../../../domain/timeline/timelineItems';
import { Badge } from '../../../ui/Badge';
import { colors, layout, spacing } from '../../../ui/theme';
import { useStudio } from '../StudioSession';
import { Ruler } from './Ruler';
import { TrackItem } from './TrackItem';
import { RULER_HEIGHT, TRACK_HEIGHT, TRACK_STYLES } from './trackStyles';
import { useTimelineScroll } from './useTimelineScroll';

export function TrackArea({ width }: { width: number }) {
  const { t } = useTranslation();
  const { items } = useStudio();
  const { gesture, contentStyle, timelineWindow } = useTimelineScroll(width);
  const visibleItems = items.filter(
    (item) => item.startMs < timelineWindow.endMs && getEndMs(item) > timelineWindow.startMs,
  );
  // Touches reach only children inside their parent, so the content is as wide as the window's end.
  const contentLayout = {
    width: timelineWindow.endMs * timelineWindow.pointsPerMs,
    transformOrigin: `${width / 2}px 0px`,
  };

  return (
    <GestureDetector gesture={gesture}>
      <View role="group" aria-label={t('library.types.timeline')} style={styles.area}>
        {TRACKS.map((track) => (
          <View key={track} style={[layout.topRule, styles.lane]}>
            <Badge icon={TRACK_STYLES[track].icon} label={t(`studio.tracks.${track}`)} />
          </View>
        ))}
        <Animated.View style={[styles.content, contentLayout, contentStyle]}>
          <Ruler timelineWindow={timelineWindow} />
          {visibleItems.map((item) => (
            <TrackItem key={item.id} item={item} timelineWindow={timelineWindow} />
          ))}
        </Animated.View>
        <View style={[styles.playhead, { left: width / 2 - 1 }]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, paddingTop: RULER_HEIGHT, overflow: 'hidden' },
  lane: { height: TRACK_HEIGHT, alignItems: 'flex-start', justifyContent: 'center', paddingLeft: spacing.lg },
  content: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
});
