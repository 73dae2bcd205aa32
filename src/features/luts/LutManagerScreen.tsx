import Box from 'lucide-react-native/icons/box';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import type { ScreenProps } from '../../context/routes';
import { useServices } from '../../context/services';
import { useAsync } from '../../context/useAsync';
import { useUserLuts } from '../../context/useUserLuts';
import { useFileImport } from '../../editing/importing/useFileImport';
import { expandLutPacks } from '../../jobs/expandLutPacks';
import { importLut } from '../../jobs/importLut';
import { loadSampleFrame } from '../../jobs/renderPreview';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { EmptyState } from '../../ui/EmptyState';
import { PendingState } from '../../ui/PendingState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { spacing } from '../../ui/theme';
import { LutPreview } from './LutPreview';
import { LutRow } from './LutRow';

export function LutManagerScreen({ navigation }: ScreenProps<'LutManager'>) {
  const { t } = useTranslation();
  const services = useServices();
  const { showError } = useDialogs();
  const userLuts = useUserLuts();
  const sampleFrame = useAsync(useCallback(() => loadSampleFrame(services), [services]));
  const { runImport, progressBar } = useFileImport((file) => importLut(services, file));
  const [selectedId, setSelectedId] = useState<string>();

  async function pickLuts() {
    const importedLuts = await runImport(
      await expandLutPacks(services.fileSystem, await services.documentPicker.pickFiles()),
    );
    setSelectedId(importedLuts.at(-1)?.id ?? selectedId);
  }

  function renderContent() {
    const source = sampleFrame.value;
    if (!userLuts.value) return <PendingState result={userLuts} />;
    if (!source) return <PendingState result={sampleFrame} />;
    const selectedLut = userLuts.value.find(({ id }) => id === selectedId) ?? userLuts.value.at(0);
    if (!selectedLut) return <EmptyState icon={Box} title={t('luts.emptyTitle')} message={t('luts.emptyMessage')} />;
    return (
      <>
        <LutPreview source={source} userLut={selectedLut} />
        <FlatList
          data={userLuts.value}
          renderItem={({ item }) => (
            <LutRow
              userLut={item}
              source={source}
              isSelected={item === selectedLut}
              onSelect={() => setSelectedId(item.id)}
            />
          )}
        />
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('luts.title')} onBack={() => navigation.goBack()} />
      {renderContent()}
      {progressBar ?? (
        <Button
          variant="primary"
          icon={Plus}
          label={t('luts.import')}
          style={styles.importButton}
          onPress={() => void pickLuts().catch(showError)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ importButton: { margin: spacing.lg } });
