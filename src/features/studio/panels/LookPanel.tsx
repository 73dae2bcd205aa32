import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useServices } from '../../../context/services';
import { useAsync } from '../../../context/useAsync';
import { getPasteChanges } from '../../../domain/editStack/copiedLook';
import { LookPicker } from '../../../editing/looks/LookPicker';
import { STRENGTH_RANGE } from '../../../editing/tools/looks/looksTool';
import { THUMBNAIL_SOURCE_MAX_EDGE } from '../../../jobs/openProject';
import { loadSourceImage } from '../../../jobs/sourceReader';
import { PendingState } from '../../../ui/PendingState';
import { Slider } from '../../../ui/slider/Slider';
import { spacing } from '../../../ui/theme';
import { useStudio } from '../StudioSession';

/** The one look that covers every clip, on top of its own grade. A preset replaces both. */
export function LookPanel() {
  const { t } = useTranslation();
  const services = useServices();
  const { editStack, scene, editTimeline } = useStudio();
  const { lookId, lookStrength } = editStack;
  const [{ source, editStack: clipStack }] = editStack.clips;
  const { inMs } = clipStack.trim;
  const image = useAsync(
    useCallback(() => loadSourceImage(services, source, THUMBNAIL_SOURCE_MAX_EDGE, inMs), [services, source, inMs]),
  );

  function previewStrength(strength: number) {
    'worklet';
    const clips = scene.get().clips.map(({ resources, ...clip }) => ({
      ...clip,
      resources: { ...resources, sharedLook: resources.sharedLook && { ...resources.sharedLook, strength } },
    }));
    scene.set({ ...scene.get(), clips });
  }

  if (!image.value) return <PendingState result={image} />;
  return (
    <ScrollView>
      <LookPicker
        source={image.value}
        onSelectPreset={(grade) => editTimeline((stack) => getPasteChanges(stack, grade))}
        presetStack={clipStack}
        editStack={{ ...clipStack, lookId }}
        onSelect={(selectedId) => editTimeline(() => ({ lookId: selectedId, lookStrength: STRENGTH_RANGE.max }))}
      />
      {lookId !== null && (
        <View style={styles.strength}>
          <Slider
            label={t('looks.strength')}
            range={STRENGTH_RANGE}
            value={lookStrength}
            onDrag={previewStrength}
            onCommit={(strength) => editTimeline(() => ({ lookStrength: strength }))}
          />
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ strength: { padding: spacing.lg } });
