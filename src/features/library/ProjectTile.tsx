import { useIsFocused } from '@react-navigation/native';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import ImageIcon from 'lucide-react-native/icons/image';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Video from 'lucide-react-native/icons/video';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Project } from '../../domain/project';
import { ProjectThumbnail } from '../../editing/projects/ProjectThumbnail';
import { Badge } from '../../ui/Badge';
import { DurationBadge } from '../../ui/DurationBadge';
import { Text } from '../../ui/Text';
import { colors, layout, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export const TYPE_ICONS = { photo: ImageIcon, video: Video, timeline: Clapperboard, template: LayoutTemplate };

interface TileThumbnailProps {
  project: Project;
  /** The list also mounts tiles just off screen. Their thumbnails wait for the visible ones. */
  isVisible: boolean;
}

function TileThumbnail({ project, isVisible }: TileThumbnailProps) {
  // While the Editor covers the Library, its edits must not each render a thumbnail.
  const isFocused = useIsFocused();
  const [shownProject, setShownProject] = useState(project);
  if (isFocused && shownProject.updatedAt !== project.updatedAt) setShownProject(project);

  return <ProjectThumbnail project={shownProject} priority={isVisible ? 'thumbnail' : 'background'} />;
}

interface ProjectTileProps extends TileThumbnailProps {
  /** The tile's index in the selection, or -1. Undefined outside selection mode. */
  selectionIndex: number | undefined;
  onPress: () => void;
  onLongPress: () => void;
}

export function ProjectTile({ project, isVisible, selectionIndex, onPress, onLongPress }: ProjectTileProps) {
  const { t } = useTranslation();
  const isSelected = selectionIndex === undefined ? undefined : selectionIndex >= 0;
  const type = t(`library.types.${project.type}`);
  const date = t('library.editDate', { date: new Date(project.updatedAt) });
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={t('library.tileLabel', { name: project.name, type, date })}
      style={styles.tile}
      onPress={onPress}
      onLongPress={onLongPress}
    >
      <View style={[layout.centered, styles.thumbnail]}>
        <TileThumbnail key={project.id} project={project} isVisible={isVisible} />
        <Badge icon={TYPE_ICONS[project.type]} label={type} style={styles.badge} />
        {project.durationMs !== null && <DurationBadge durationMs={project.durationMs} />}
        {isSelected && <View style={[StyleSheet.absoluteFill, styles.selectedOutline]} />}
        {selectionIndex !== undefined && (
          <View style={[layout.centered, styles.checkbox, isSelected && styles.checkedBox]}>
            {isSelected && (
              <Text variant="readout" color="onAccent">
                {selectionIndex + 1}
              </Text>
            )}
          </View>
        )}
      </View>
      <Text variant="caption" color="textMuted" numberOfLines={1}>
        {date}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.xs, padding: spacing.xs, paddingBottom: spacing.sm },
  thumbnail: { aspectRatio: 1, overflow: 'hidden', borderRadius: radii.image, backgroundColor: colors.surface },
  badge: { position: 'absolute', left: spacing.xs, bottom: spacing.xs },
  selectedOutline: { borderWidth: 2, borderColor: colors.accent },
  checkbox: {
    position: 'absolute',
    top: 6,
    right: 6,
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: 2,
    borderRadius: 11,
    borderWidth: 1.5,
    borderColor: colors.text,
    backgroundColor: colors.scrim,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
});
