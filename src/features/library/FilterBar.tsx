import Check from 'lucide-react-native/icons/check';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Images from 'lucide-react-native/icons/images';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/services';
import { PROJECT_TYPES, type Folder, type ProjectFilter } from '../../domain/project';
import { createFolder } from '../../storage/folderRepository';
import { ChipRow } from '../../ui/ChipRow';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { layout, spacing } from '../../ui/theme';
import { TYPE_ICONS } from './ProjectTile';

const ALL_FOLDERS = 'all';

interface FilterBarProps {
  folders: Folder[];
  filter: ProjectFilter;
  onChange: (filter: ProjectFilter) => void;
}

/** Narrows the grid to one Folder or one type of project, and creates Folders. */
export function FilterBar({ folders, filter, onChange }: FilterBarProps) {
  const { t } = useTranslation();
  const services = useServices();
  const { showMenu, requestName } = useDialogs();

  function requestFolderName() {
    requestName({ title: t('organize.newFolder'), initialName: '', saveName: (name) => createFolder(services, name) });
  }

  function chooseType() {
    showMenu(
      t('organize.filter'),
      [undefined, ...PROJECT_TYPES].map((type) => ({
        label: type ? t(`library.types.${type}`) : t('organize.allTypes'),
        icon: type ? TYPE_ICONS[type] : Images,
        children: type === filter.type && <Icon glyph={Check} color="accent" />,
        onSelect: () => onChange({ ...filter, type }),
      })),
    );
  }

  return (
    <View style={styles.bar}>
      <View style={layout.fill}>
        <ChipRow
          options={[
            { value: ALL_FOLDERS, label: t('organize.allProjects') },
            ...folders.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          selectedValue={filter.folderId ?? ALL_FOLDERS}
          onSelect={(value) => onChange({ ...filter, folderId: value === ALL_FOLDERS ? undefined : value })}
        />
      </View>
      <IconButton label={t('organize.newFolder')} icon={FolderPlus} color="textMuted" onPress={requestFolderName} />
      <IconButton
        label={t('organize.filter')}
        icon={filter.type ? TYPE_ICONS[filter.type] : ListFilter}
        color={filter.type ? 'accent' : 'textMuted'}
        onPress={chooseType}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row', paddingRight: spacing.sm } });
