import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useServices } from '../../context/services';
import { useLiveQuery } from '../../context/useLiveQuery';
import type { EditStack } from '../../domain/editStack/editStack';
import { getPresetGrade, type GradePreset, type PresetGrade } from '../../domain/editStack/gradePreset';
import type { SourceImage } from '../../render/frame';
import { deleteGradePreset, observeGradePresets, renameGradePreset } from '../../storage/gradePresetRepository';
import { useRenameDeleteMenu } from '../../ui/dialogs/useRenameDeleteMenu';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { GradedImage } from './GradedImage';
import { THUMBNAIL_MAX_EDGE, TILE_WIDTH } from './LookTile';

interface PresetStripProps {
  source: SourceImage;
  editStack: EditStack;
  isReadOnly?: boolean;
  onSelect: (grade: PresetGrade) => void;
}

/** The user's presets on their image. Holding one renames or deletes it, unless `isReadOnly`. */
export function PresetStrip({ source, editStack, isReadOnly = false, onSelect }: PresetStripProps) {
  const { t } = useTranslation();
  const services = useServices();
  const showRenameDeleteMenu = useRenameDeleteMenu();
  const presets = useLiveQuery(useMemo(() => observeGradePresets(services), [services])).value;
  const gradeJson = JSON.stringify(getPresetGrade(editStack));

  function showActions({ id, name }: GradePreset) {
    showRenameDeleteMenu({
      name,
      deleteMessage: t('shoot.presets.deleteMessage'),
      saveName: (text) => renameGradePreset(services, id, text),
      deleteItem: () => deleteGradePreset(services, id),
    });
  }

  return (
    <FlatList
      horizontal
      role="radiogroup"
      data={presets}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
      ListEmptyComponent={
        <Text color="textMuted" style={styles.hint}>
          {t('shoot.presets.empty')}
        </Text>
      }
      renderItem={({ item: preset }) => {
        const isSelected = JSON.stringify(preset.grade) === gradeJson;
        return (
          <Touchable
            role="radio"
            aria-checked={isSelected}
            style={styles.tile}
            onPress={() => onSelect(preset.grade)}
            onLongPress={isReadOnly ? undefined : () => showActions(preset)}
          >
            <GradedImage
              source={source}
              editStack={{ ...editStack, ...preset.grade }}
              maxEdge={THUMBNAIL_MAX_EDGE}
              style={styles.image}
            />
            <Text variant="caption" color={isSelected ? 'accent' : 'textMuted'} numberOfLines={1} style={styles.name}>
              {preset.name}
            </Text>
          </Touchable>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: spacing.md },
  hint: { maxWidth: 300, margin: spacing.lg },
  tile: { width: TILE_WIDTH, gap: spacing.xs, padding: spacing.xs },
  image: { aspectRatio: 1 },
  name: { textAlign: 'center' },
});
