import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useRootNavigation } from '../../context/routes';
import { useServices } from '../../context/services';
import type { Project } from '../../domain/project';
import { deleteProjects } from '../../storage/projectRepository';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import type { LibraryRow } from './groupByFolder';
import { ProjectTile } from './ProjectTile';

const MIN_TILE_WIDTH = 115;

export function ProjectGrid({ rows, onEndReached }: { rows: LibraryRow[]; onEndReached: () => void }) {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useRootNavigation();
  const { requestConfirmation, showError } = useDialogs();
  const columnCount = Math.floor(useWindowDimensions().width / MIN_TILE_WIDTH);

  async function confirmDeletion(project: Project) {
    const isConfirmed = await requestConfirmation({
      title: t('library.deleteTitle', { name: project.name }),
      message: t('library.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteProjects(services, [project.id]);
  }

  return (
    <FlashList
      data={rows}
      numColumns={columnCount}
      keyExtractor={(row) => row.id}
      getItemType={(row) => row.kind}
      overrideItemLayout={(itemLayout, row) => {
        itemLayout.span = row.kind === 'folder' ? columnCount : 1;
      }}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      contentContainerStyle={styles.grid}
      renderItem={({ item: row }) =>
        row.kind === 'folder' ? (
          <Text role="heading" variant="title" style={styles.folderName}>
            {row.folder.name}
          </Text>
        ) : (
          <ProjectTile
            project={row.project}
            onPress={() => navigation.navigate('Editor', { projectId: row.id })}
            onLongPress={() => void confirmDeletion(row.project).catch(showError)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
  folderName: { padding: spacing.xs, paddingTop: spacing.lg },
});
