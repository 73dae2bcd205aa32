import { FlashList } from '@shopify/flash-list';
import Images from 'lucide-react-native/icons/images';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/services';
import { useLiveQuery } from '../../context/useLiveQuery';
import { observeProjects } from '../../storage/projectRepository';
import { Button } from '../../ui/Button';
import { DurationBadge } from '../../ui/DurationBadge';
import { EmptyState } from '../../ui/EmptyState';
import { PendingState } from '../../ui/PendingState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { spacing } from '../../ui/theme';
import { PickerCell } from '../importing/PickerCell';
import { ProjectThumbnail } from './ProjectThumbnail';

const PAGE_SIZE = 60;
const COLUMN_COUNT = 3;

/** A full-screen picker of the Library's photos and videos. It closes with their ids, in the order of selection. */
export function ProjectPicker({ onClose }: { onClose: (projectIds: string[]) => void }) {
  const { t } = useTranslation();
  const services = useServices();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const projects = useLiveQuery(
    useMemo(() => observeProjects(services, limit, { hasOriginal: true }), [services, limit]),
  );
  const toggleProject = (id: string) =>
    setSelectedIds(selectedIds.includes(id) ? selectedIds.filter((other) => other !== id) : [...selectedIds, id]);

  return (
    <View role="dialog" aria-modal aria-label={t('organize.myProjects')} style={StyleSheet.absoluteFill}>
      <Screen>
        <ScreenHeader title={t('tabs.library')} onBack={() => onClose([])} />
        {projects.value ? (
          <FlashList
            data={projects.value}
            extraData={selectedIds}
            numColumns={COLUMN_COUNT}
            keyExtractor={({ id }) => id}
            onEndReached={projects.value.length === limit ? () => setLimit(limit + PAGE_SIZE) : undefined}
            ListEmptyComponent={
              <EmptyState icon={Images} title={t('library.emptyTitle')} message={t('library.emptyMessage')} />
            }
            renderItem={({ item }) => (
              <PickerCell
                label={item.name}
                selectionIndex={selectedIds.indexOf(item.id)}
                onToggle={() => toggleProject(item.id)}
              >
                <ProjectThumbnail key={item.id} project={item} />
                {item.durationMs !== null && <DurationBadge durationMs={item.durationMs} />}
              </PickerCell>
            )}
          />
        ) : (
          <PendingState result={projects} />
        )}
        {selectedIds.length > 0 && (
          <Button
            variant="primary"
            label={t('studio.addSelected', { total: selectedIds.length })}
            style={styles.confirmButton}
            onPress={() => onClose(selectedIds)}
          />
        )}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({ confirmButton: { margin: spacing.lg } });
