import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ASPECT_RATIOS, TIMELINE_FRAME_RATES, type Timeline } from '../../../domain/editStack/timeline';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { spacing } from '../../../ui/theme';
import { useStudio } from '../StudioSession';

export function FormatPanel() {
  const { t } = useTranslation();
  const { editStack, editTimeline } = useStudio();
  const changeFormat = (fields: Partial<Timeline>) =>
    editTimeline(({ timeline }) => ({ timeline: { ...timeline, ...fields } }));
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <SegmentedControl
        label={t('studio.aspectRatio')}
        options={ASPECT_RATIOS.map((value) => ({ value, label: value }))}
        selectedValue={editStack.timeline.aspectRatio}
        onSelect={(aspectRatio) => changeFormat({ aspectRatio })}
      />
      <SegmentedControl
        label={t('studio.frameRate')}
        options={TIMELINE_FRAME_RATES.map((value) => ({ value, label: String(value) }))}
        selectedValue={editStack.timeline.frameRate}
        onSelect={(frameRate) => changeFormat({ frameRate })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, padding: spacing.lg } });
