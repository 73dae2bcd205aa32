import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import Box from 'lucide-react-native/icons/box';
import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Images from 'lucide-react-native/icons/images';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation, type TabRoutes } from '../../context/routes';
import { useServices } from '../../context/services';
import type { ProjectFilter } from '../../domain/project';
import { useFileImport } from '../../editing/importing/useFileImport';
import { useMediaSources } from '../../editing/importing/useMediaSources';
import { importMedia } from '../../jobs/importMedia';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { PendingState } from '../../ui/PendingState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { BatchEditBar } from './BatchEditBar';
import { ExportQueueBar } from './ExportQueueBar';
import { FilterBar } from './FilterBar';
import { ProjectGrid } from './ProjectGrid';
import { SelectionBar } from './SelectionBar';
import { SelectionHeader } from './SelectionHeader';
import { useLibraryRows } from './useLibraryRows';
import { useNewTimeline } from './useNewTimeline';
import { useProjectActions } from './useProjectActions';
import { useSelection } from './useSelection';

export function LibraryScreen({ route, navigation: tabNavigation }: BottomTabScreenProps<TabRoutes, 'Library'>) {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useRootNavigation();
  const { showMenu } = useDialogs();
  const [requestedFilter, setFilter] = useState<ProjectFilter>({});
  const { folders, filter, ...rows } = useLibraryRows(requestedFilter);
  const selection = useSelection();
  const { selectedIds, endSelection } = selection;
  const openNewTimeline = useNewTimeline(filter.folderId ?? null);
  const actions = useProjectActions(folders, openNewTimeline, endSelection);
  const { runImport, progressBar } = useFileImport((file) => importMedia(services, file, filter.folderId));
  const mediaSources = useMediaSources(runImport);

  const batch = route.params?.batch;
  // A selection must not outlast its filter, or an action would reach projects that are no longer shown.
  useEffect(endSelection, [endSelection, batch, filter]);

  const isEmpty = rows.value?.length === 0 && !filter.type;
  const importAction = {
    label: t('importing.title'),
    icon: Plus,
    disabled: progressBar !== null,
    onPress: () =>
      showMenu(t('importing.title'), [
        ...mediaSources,
        { label: t('studio.newTimeline'), icon: Clapperboard, onSelect: () => openNewTimeline([]) },
      ]),
  };

  function renderContent() {
    if (!rows.value) return <PendingState result={rows} />;
    if (isEmpty) {
      return (
        <EmptyState icon={Images} title={t('library.emptyTitle')} message={t('library.emptyMessage')}>
          <Button variant="primary" {...importAction} />
          <Button
            label={t('tabs.camera')}
            icon={Camera}
            onPress={() => navigation.navigate('Tabs', { screen: 'Camera' })}
          />
        </EmptyState>
      );
    }
    if (rows.value.length === 0) {
      return (
        <EmptyState icon={ListFilter} title={t('organize.noMatchTitle')} message={t('organize.noMatchMessage')}>
          <Button label={t('organize.showAll')} onPress={() => setFilter({})} />
        </EmptyState>
      );
    }
    return (
      <ProjectGrid
        key={JSON.stringify(filter)}
        rows={rows.value}
        selection={selection}
        actions={actions}
        onOpenProject={({ id, type }) => {
          if (type === 'timeline') navigation.navigate('Studio', { projectId: id });
          else if (type === 'template') navigation.navigate('TemplateEditor', { projectId: id });
          else navigation.navigate('Editor', { projectId: id, filter });
        }}
        onEndReached={rows.loadNextPage}
      />
    );
  }

  return (
    <Screen hasTabBar>
      {selectedIds ? (
        <SelectionHeader selection={selection} filter={filter} />
      ) : (
        <ScreenHeader title={t('tabs.library')}>
          {rows.value && !isEmpty && (
            <IconButton label={t('organize.select')} icon={CircleCheck} onPress={() => selection.selectProjects([])} />
          )}
          <IconButton label={t('settings.title')} icon={Settings} onPress={() => navigation.navigate('Settings')} />
          <IconButton label={t('luts.title')} icon={Box} onPress={() => navigation.navigate('LutManager')} />
          {rows.value && !isEmpty && <IconButton color="accent" {...importAction} />}
        </ScreenHeader>
      )}
      {rows.value && !isEmpty && <FilterBar folders={folders} filter={filter} onChange={setFilter} />}
      {renderContent()}
      {progressBar}
      <ExportQueueBar />
      {selectedIds && <SelectionBar actions={actions} projectIds={[...selectedIds]} />}
      {batch && !selectedIds && (
        <BatchEditBar {...batch} onClose={() => tabNavigation.setParams({ batch: undefined })} />
      )}
    </Screen>
  );
}
