import { FlashList } from '@shopify/flash-list';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import type { GalleryItem } from '../../services/Gallery';
import { DurationBadge } from '../../ui/DurationBadge';
import { EmptyState } from '../../ui/EmptyState';
import { PendingState } from '../../ui/PendingState';
import { layout } from '../../ui/theme';
import { PICKER_COLUMN_COUNT, PickerCell } from './PickerCell';
import { useGalleryItems } from './useGalleryItems';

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
      numColumns={PICKER_COLUMN_COUNT}
      keyExtractor={(item) => item.uri}
      onEndReached={pages.loadNextPage}
      renderItem={({ item }) => (
        <PickerCell label={item.name} selectionIndex={selectedItems.indexOf(item)} onToggle={() => onToggle(item)}>
          <Image source={{ uri: item.uri }} resizeMethod="resize" style={layout.fill} />
          {item.durationMs !== undefined && <DurationBadge durationMs={item.durationMs} />}
        </PickerCell>
      )}
    />
  );
}
