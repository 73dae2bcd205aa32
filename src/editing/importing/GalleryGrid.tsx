import { FlashList } from '@shopify/flash-list';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import type { GalleryItem } from '../../services/Gallery';
import { EmptyState } from '../../ui/EmptyState';
import { PendingState } from '../../ui/PendingState';
import { Text } from '../../ui/Text';
import { colors, layout, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useGalleryItems } from './useGalleryItems';

const COLUMN_COUNT = 3;

interface GalleryGridProps {
  selectedItems: GalleryItem[];
  onToggle: (item: GalleryItem) => void;
}

export function GalleryGrid({ selectedItems, onToggle }: GalleryGridProps) {
  const { t } = useTranslation();
  const pages = useGalleryItems();
  if (!pages.value) return <PendingState result={pages} />;
  if (pages.value.items.length === 0) {
    return <EmptyState icon={Images} title={t('importing.emptyTitle')} message={t('importing.emptyMessage')} />;
  }
  return (
    <FlashList
      data={pages.value.items}
      extraData={selectedItems}
      numColumns={COLUMN_COUNT}
      keyExtractor={(item) => item.uri}
      onEndReached={pages.loadNextPage}
      renderItem={({ item }) => {
        const selectionIndex = selectedItems.indexOf(item);
        return (
          <Touchable
            role="checkbox"
            aria-label={item.name}
            aria-checked={selectionIndex >= 0}
            style={styles.cell}
            onPress={() => onToggle(item)}
          >
            <Image source={{ uri: item.uri }} resizeMethod="resize" style={layout.fill} />
            {selectionIndex >= 0 && (
              <View style={[StyleSheet.absoluteFill, styles.selection]}>
                <Text variant="readout" color="onAccent" style={styles.selectionNumber}>
                  {selectionIndex + 1}
                </Text>
              </View>
            )}
          </Touchable>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  cell: { aspectRatio: 1, margin: 1, backgroundColor: colors.surface },
  selection: { alignItems: 'flex-end', borderWidth: 2, borderColor: colors.accent },
  selectionNumber: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, backgroundColor: colors.accent },
});
