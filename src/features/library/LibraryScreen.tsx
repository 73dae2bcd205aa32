import Box from 'lucide-react-native/icons/box';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../context/routes';
import { useServices } from '../../context/services';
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
import { ProjectGrid } from './ProjectGrid';
import { useLibraryRows } from './useLibraryRows';

export function LibraryScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useRootNavigation();
  const { showMenu } = useDialogs();
  const rows = useLibraryRows();
  const { runImport, progressBar } = useFileImport((file) => importMedia(services, file));
  const mediaSources = useMediaSources(runImport);

  const isEmpty = rows.value?.length === 0;
  const importAction = {
    label: t('importing.title'),
    icon: Plus,
    disabled: progressBar !== null,
    onPress: () => showMenu(t('importing.title'), mediaSources),
  };

  return (
    <Screen hasTabBar>
      <ScreenHeader title={t('tabs.library')}>
        <IconButton label={t('settings.title')} icon={Settings} onPress={() => navigation.navigate('Settings')} />
        <IconButton label={t('luts.title')} icon={Box} onPress={() => navigation.navigate('LutManager')} />
        {rows.value && !isEmpty && <IconButton color="accent" {...importAction} />}
      </ScreenHeader>
      {!rows.value && <PendingState result={rows} />}
      {isEmpty && (
        <EmptyState icon={Images} title={t('library.emptyTitle')} message={t('library.emptyMessage')}>
          <Button variant="primary" {...importAction} />
          <Button
            label={t('tabs.camera')}
            icon={Camera}
            onPress={() => navigation.navigate('Tabs', { screen: 'Camera' })}
          />
        </EmptyState>
      )}
      {rows.value && !isEmpty && <ProjectGrid rows={rows.value} onEndReached={rows.loadNextPage} />}
      {progressBar}
    </Screen>
  );
}
