import Images from 'lucide-react-native/icons/images';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { useServices } from '../../context/services';
import { useAsync } from '../../context/useAsync';
import type { GalleryItem } from '../../services/Gallery';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { PendingState } from '../../ui/PendingState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { spacing } from '../../ui/theme';
import { GalleryGrid } from './GalleryGrid';

/** A full-screen picker of the phone's gallery. It closes with the chosen items, in the order of selection. */
export function GalleryPicker({ onClose }: { onClose: (items: GalleryItem[]) => void }) {
  const { t } = useTranslation();
  const { gallery } = useServices();
  const access = useAsync(useCallback(() => gallery.requestReadAccess(), [gallery]));
  const [selectedItems, setSelectedItems] = useState<GalleryItem[]>([]);
  const openSettings = () => void Linking.openSettings();

  function toggleItem(item: GalleryItem) {
    setSelectedItems((items) => (items.includes(item) ? items.filter((other) => other !== item) : [...items, item]));
  }

  return (
    <View role="dialog" aria-modal aria-label={t('importing.gallery')} style={StyleSheet.absoluteFill}>
      <Screen>
        <ScreenHeader title={t('importing.gallery')} onBack={() => onClose([])}>
          {access.value === 'limited' && (
            <Button isCompact variant="plain" label={t('importing.allowMore')} onPress={openSettings} />
          )}
        </ScreenHeader>
        {access.value === undefined && <PendingState result={access} />}
        {access.value === 'denied' && (
          <EmptyState icon={Images} title={t('importing.accessTitle')} message={t('errors.galleryPermissionDenied')}>
            <Button variant="primary" label={t('common.openSettings')} onPress={openSettings} />
            <Button label={t('common.retry')} onPress={access.retry} />
          </EmptyState>
        )}
        {(access.value === 'granted' || access.value === 'limited') && (
          <GalleryGrid selectedItems={selectedItems} onToggle={toggleItem} />
        )}
        {selectedItems.length > 0 && (
          <Button
            variant="primary"
            label={t('importing.confirm', { count: selectedItems.length })}
            style={styles.confirmButton}
            onPress={() => onClose(selectedItems)}
          />
        )}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({ confirmButton: { margin: spacing.lg } });
