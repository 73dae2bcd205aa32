import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Project } from '../../domain/project';
import { spacing } from '../../ui/theme';
import { FolderHeading } from './FolderHeading';
import type { LibraryRow } from './groupByFolder';
import { ProjectTile } from './ProjectTile';
import type { ProjectAction } from './useProjectActions';
import type { Selection } from './useSelection';

const MIN_TILE_WIDTH = 115;

interface ProjectGridProps {
  rows: LibraryRow[];
  selection: Selection;
  actions: ProjectAction[];
  onOpenProject: (project: Project) => void;
  onEndReached: () => void;
}

export function ProjectGrid({ rows, selection, actions, onOpenProject, onEndReached }: ProjectGridProps) {
  const columnCount = Math.floor(useWindowDimensions().width / MIN_TILE_WIDTH);
  const [visibleIds, setVisibleIds] = useState<string[]>([]);
  const { selectedIds, toggleProject } = selection;
  const orderedIds = selectedIds && [...selectedIds];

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
      onViewableItemsChanged={({ viewableItems }) => setVisibleIds(viewableItems.map(({ key }) => key))}
      onEndReached={onEndReached}
      contentContainerStyle={styles.grid}
      renderItem={({ item: row }) =>
        row.kind === 'folder' ? (
          <FolderHeading folder={row.folder} isEmpty={row.isEmpty} actions={actions} />
        ) : (
          <ProjectTile
            project={row.project}
            isVisible={visibleIds.includes(row.id)}
            selectionIndex={orderedIds?.indexOf(row.id)}
            onPress={() => (selectedIds ? toggleProject(row.id) : onOpenProject(row.project))}
            onLongPress={() => toggleProject(row.id)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ grid: { paddingHorizontal: spacing.md, paddingBottom: spacing.lg } });
