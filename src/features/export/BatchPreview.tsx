import { FlatList, StyleSheet, View } from 'react-native';
import { createBatchComposition, type BatchSettings } from '../../domain/batchExport';
import type { EditStack } from '../../domain/editStack/editStack';
import { scaleSize, UNIT_RECT } from '../../domain/geometry';
import type { Project } from '../../domain/project';
import { getPremiumItems } from '../../domain/tier';
import { ProjectThumbnail } from '../../editing/projects/ProjectThumbnail';
import { colors, layout, spacing } from '../../ui/theme';

const FRAME_HEIGHT = 120;

export interface BatchItem {
  project: Project;
  editStack: EditStack;
}

function BatchFrame({ project, editStack, settings }: BatchItem & { settings: BatchSettings }) {
  const { size, clips, backgroundColor } = createBatchComposition(project, editStack, settings);
  const frameSize = scaleSize(size, FRAME_HEIGHT / size.height);
  const bounds = project.sourceUri === '' ? UNIT_RECT : clips[0].bounds;
  const pictureSize = { width: frameSize.width * bounds.width, height: frameSize.height * bounds.height };
  const omitsPremiumItems = settings.omitsPremiumItems && getPremiumItems([editStack]).length > 0;
  return (
    <View accessible role="img" aria-label={project.name} style={[layout.centered, frameSize, { backgroundColor }]}>
      <View style={[layout.centered, styles.picture, pictureSize]}>
        <ProjectThumbnail project={project} omitsPremiumItems={omitsPremiumItems} />
      </View>
    </View>
  );
}

/** Shows the items of a batch in export order, cropped or bordered as they will be saved. */
export function BatchPreview({ items, settings }: { items: BatchItem[]; settings: BatchSettings }) {
  return (
    <FlatList
      horizontal
      data={items}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
      keyExtractor={({ project }) => project.id}
      renderItem={({ item }) => <BatchFrame {...item} settings={settings} />}
    />
  );
}

const styles = StyleSheet.create({ strip: { gap: spacing.sm }, picture: { backgroundColor: colors.control } });
