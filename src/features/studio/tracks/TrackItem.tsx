import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useCompetingGestures, useTapGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getEndMs } from '../../../domain/composition';
import { TRACKS, type TimelineItem } from '../../../domain/timeline/timelineItems';
import { formatTimecode } from '../../../domain/video/frameRate';
import { colors, radii } from '../../../ui/theme';
import { useStudio } from '../StudioSession';
import { ItemContent } from './ItemContent';
import { RULER_HEIGHT, TRACK_HEIGHT, TRACK_STYLES, type TimelineWindow } from './trackStyles';
import { useItemDrag } from './useItemDrag';

/** The touch area of a handle, which lies outside the item so that it never covers a short one. */
const HANDLE_AREA_WIDTH = 32;

export function TrackItem({ item, timelineWindow }: { item: TimelineItem; timelineWindow: TimelineWindow }) {
  const { t } = useTranslation();
  const { composition, selectedItem, selectItem } = useStudio();
  const { pointsPerMs } = timelineWindow;
  const isSelected = item === selectedItem;
  const toggleSelection = () => selectItem(isSelected ? undefined : item.id);
  const { gesture: moveGesture, offsetMs: moveOffsetMs } = useItemDrag(item, 'whole', pointsPerMs);
  const { gesture: startGesture, offsetMs: startOffsetMs } = useItemDrag(item, 'start', pointsPerMs);
  const { gesture: endGesture, offsetMs: endOffsetMs } = useItemDrag(item, 'end', pointsPerMs);
  const bodyGesture = useCompetingGestures(
    moveGesture,
    useTapGesture({ runOnJS: true, maxDistance: 8, onActivate: toggleSelection }),
  );

  const { startMs } = item;
  const endMs = getEndMs(item);
  const margin = isSelected ? HANDLE_AREA_WIDTH : 0;
  const boundsStyle = useAnimatedStyle(() => ({
    left: (startMs + moveOffsetMs.get() + startOffsetMs.get()) * pointsPerMs - margin,
    width: (endMs + endOffsetMs.get() - startMs - startOffsetMs.get()) * pointsPerMs + 2 * margin,
    zIndex: isSelected || moveOffsetMs.get() !== 0 ? 1 : 0,
  }));
  const [start, end] = [startMs, endMs].map((timeMs) => formatTimecode(timeMs, composition.motion.frameRate));

  return (
    <Animated.View
      style={[styles.item, { top: RULER_HEIGHT + TRACKS.indexOf(item.track) * TRACK_HEIGHT }, boundsStyle]}
    >
      {isSelected && (
        <GestureDetector gesture={startGesture}>
          <View aria-label={t('video.trim.inMs')} style={[styles.handleArea, styles.startHandleArea]}>
            <View style={styles.handle} />
          </View>
        </GestureDetector>
      )}
      <GestureDetector gesture={bodyGesture}>
        <View
          accessible
          role="checkbox"
          aria-checked={isSelected}
          aria-label={t('studio.itemLabel', { track: t(`studio.tracks.${item.track}`), start, end })}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={toggleSelection}
          style={[styles.body, { backgroundColor: TRACK_STYLES[item.track].backgroundColor }]}
        >
          <ItemContent item={item} timelineWindow={timelineWindow} />
          <View style={[StyleSheet.absoluteFill, styles.outline, isSelected && styles.selectedOutline]} />
        </View>
      </GestureDetector>
      {isSelected && (
        <GestureDetector gesture={endGesture}>
          <View aria-label={t('video.trim.outMs')} style={styles.handleArea}>
            <View style={styles.handle} />
          </View>
        </GestureDetector>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  item: { position: 'absolute', flexDirection: 'row', height: TRACK_HEIGHT, paddingVertical: 2 },
  body: { flex: 1, overflow: 'hidden', borderRadius: radii.image },
  outline: { borderLeftWidth: 1, borderRightWidth: 1, borderColor: colors.background },
  selectedOutline: { borderWidth: 2, borderColor: colors.text },
  handleArea: { width: HANDLE_AREA_WIDTH },
  startHandleArea: { alignItems: 'flex-end' },
  handle: { flex: 1, width: 12, borderRadius: radii.image, backgroundColor: colors.text },
});
