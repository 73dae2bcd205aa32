import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useRootNavigation } from '../../context/routes';
import type { EditStack } from '../../domain/editStack/editStack';
import { USER_COLLECTION } from '../../domain/look';
import type { SourceImage } from '../../render/frame';
import { Button } from '../../ui/Button';
import { ChipRow } from '../../ui/ChipRow';
import { spacing } from '../../ui/theme';
import { useAssetSelection } from '../assets/useAssetSelection';
import { LookTile } from './LookTile';
import { useLooks } from './useLooks';

const ALL_COLLECTIONS = 'all';

interface LookPickerProps {
  source: SourceImage;
  /** Thumbnails show this edit with each look in place of its own. */
  editStack: EditStack;
  onSelect: (lookId: string | null) => void;
}

/** Collection chips above a strip of thumbnails of the user's image. */
export function LookPicker(props: LookPickerProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const looks = useLooks();
  const selectLook = useAssetSelection(props.onSelect);
  const [collection, setCollection] = useState(ALL_COLLECTIONS);

  const collectionLabels: Record<string, string> = t('looks.collections', { returnObjects: true });
  const collections = new Set([ALL_COLLECTIONS, USER_COLLECTION, ...looks.map((look) => look.collection)]);
  const visibleLooks = looks.filter((look) => collection === ALL_COLLECTIONS || look.collection === collection);
  const importButton = (
    <Button
      isCompact
      icon={Plus}
      label={t('luts.import')}
      style={styles.importButton}
      onPress={() => navigation.navigate('LutManager')}
    />
  );

  return (
    <>
      <ChipRow
        options={[...collections].map((value) => ({ value, label: collectionLabels[value] }))}
        selectedValue={collection}
        onSelect={setCollection}
      />
      <FlatList
        key={collection}
        horizontal
        role="radiogroup"
        aria-label={t('looks.title')}
        data={[null, ...visibleLooks]}
        keyExtractor={(look) => look?.id ?? 'none'}
        renderItem={({ item }) => <LookTile look={item} {...props} onSelect={selectLook} />}
        ListFooterComponent={collection === USER_COLLECTION ? importButton : null}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: spacing.md },
  importButton: { margin: spacing.lg },
});
