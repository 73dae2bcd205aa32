import { strFromU8 } from 'fflate';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import type { ScreenProps } from '../../context/routes';
import { useServices } from '../../context/services';
import { useAsync } from '../../context/useAsync';
import { LICENSES_PATH, type License } from '../../domain/license';
import type { FileSystem } from '../../services/FileSystem';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { PendingState } from '../../ui/PendingState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { spacing } from '../../ui/theme';
import { SettingRow } from './SettingRow';

async function loadLicenses(fileSystem: FileSystem): Promise<License[]> {
  return JSON.parse(strFromU8(new Uint8Array(await fileSystem.readBundledBytes(LICENSES_PATH)))) as License[];
}

export function LicensesScreen({ navigation }: ScreenProps<'Licenses'>) {
  const { t } = useTranslation();
  const { fileSystem } = useServices();
  const { showMessage } = useDialogs();
  const licenses = useAsync(useCallback(() => loadLicenses(fileSystem), [fileSystem]));
  return (
    <Screen>
      <ScreenHeader title={t('settings.licenses')} onBack={() => navigation.goBack()} />
      {licenses.value ? (
        <FlatList
          data={licenses.value}
          keyExtractor={({ name }) => name}
          renderItem={({ item: { name, identifier, text } }) => (
            <SettingRow label={name} value={identifier} onPress={() => void showMessage(name, text)} />
          )}
          contentContainerStyle={styles.list}
        />
      ) : (
        <PendingState result={licenses} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { padding: spacing.lg } });
