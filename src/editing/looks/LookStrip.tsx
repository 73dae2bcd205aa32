import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useServices } from '../../context/services';
import type { EditStack } from '../../domain/editStack/editStack';
import type { Look } from '../../domain/look';
import type { SourceImage } from '../../render/frame';
import { toggleFavoriteLook } from '../../storage/lookLists';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { spacing } from '../../ui/theme';
import { LookTile, TILE_WIDTH } from './LookTile';
import { useLookList } from './useLookList';

const INITIAL_THUMBNAIL_COUNT = 5;
const LOOKAHEAD_COUNT = 3;

export interface LookSelectionProps {
  source: SourceImage;
  /** Thumbnails show this edit with each look in place of its own. */
  editStack: EditStack;
  onSelect: (lookId: string | null) => void;
}

interface LookStripProps extends LookSelectionProps {
  looks: Look[];
  footer?: ReactElement;
}

/** The tile for no look, followed by `looks`. A thumbnail is rendered only when it is about to become visible. */
export function LookStrip({ looks, footer, ...tileProps }: LookStripProps) {
  const { t } = useTranslation();
  const services = useServices();
  const { showError } = useDialogs();
  const favoriteIds = useLookList('favoriteLookIds');
  const [thumbnailCount, setThumbnailCount] = useState(INITIAL_THUMBNAIL_COUNT);

  const extendThumbnails = useCallback(({ viewableItems }: { viewableItems: { index?: number | null }[] }) => {
    const lastIndex = viewableItems.at(-1)?.index ?? 0;
    setThumbnailCount((count) => Math.max(count, lastIndex + 1 + LOOKAHEAD_COUNT));
  }, []);

  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={t('looks.title')}
      data={[null, ...looks]}
      keyExtractor={(look) => look?.id ?? 'none'}
      renderItem={({ item: look, index }) => (
        <LookTile
          {...tileProps}
          look={look}
          isFavorite={look !== null && favoriteIds.includes(look.id)}
          isDeferred={index >= thumbnailCount}
          onLongPress={look ? () => void toggleFavoriteLook(services, look.id).catch(showError) : undefined}
        />
      )}
      getItemLayout={(_looks, index) => ({ index, length: TILE_WIDTH, offset: spacing.md + index * TILE_WIDTH })}
      onViewableItemsChanged={extendThumbnails}
      ListFooterComponent={footer}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    />
  );
}

const styles = StyleSheet.create({ strip: { paddingHorizontal: spacing.md } });
