import { useIsFocused } from '@react-navigation/native';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import ImageIcon from 'lucide-react-native/icons/image';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Video from 'lucide-react-native/icons/video';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useServices } from '../../context/services';
import { useAsync } from '../../context/useAsync';
import type { Project } from '../../domain/project';
import { getProjectThumbnail } from '../../jobs/projectThumbnail';
import { Badge } from '../../ui/Badge';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, layout, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const TYPE_ICONS = { photo: ImageIcon, video: Video, timeline: Clapperboard, template: LayoutTemplate };

function ProjectThumbnail({ project }: { project: Project }) {
  const services = useServices();
  // While the Editor covers the Library, its edits must not each render a thumbnail.
  const isFocused = useIsFocused();
  const [shownProject, setShownProject] = useState(project);
  if (isFocused && shownProject.updatedAt !== project.updatedAt) setShownProject(project);

  const loadUri = useCallback(
    async (signal: AbortSignal) =>
      services.fileSystem.getDisplayUri(await getProjectThumbnail(services, shownProject, signal)),
    [services, shownProject],
  );
  const { value: uri, error } = useAsync(loadUri);
  if (error) return <Icon glyph={TriangleAlert} color="textMuted" />;
  return uri !== undefined && <Image source={{ uri }} style={StyleSheet.absoluteFill} />;
}

interface ProjectTileProps {
  project: Project;
  onPress: () => void;
  onLongPress: () => void;
}

export function ProjectTile({ project, onPress, onLongPress }: ProjectTileProps) {
  const { t } = useTranslation();
  const type = t(`library.types.${project.type}`);
  const date = t('library.editDate', { date: new Date(project.updatedAt) });
  return (
    <Touchable
      aria-label={t('library.tileLabel', { name: project.name, type, date })}
      style={styles.tile}
      onPress={onPress}
      onLongPress={onLongPress}
    >
      <View style={[layout.centered, styles.thumbnail]}>
        <ProjectThumbnail key={project.id} project={project} />
        <Badge icon={TYPE_ICONS[project.type]} label={type} style={styles.badge} />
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
});
