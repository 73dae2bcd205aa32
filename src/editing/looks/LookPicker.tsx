import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRootNavigation } from '../../context/routes';
import { useServices } from '../../context/services';
import type { PresetGrade } from '../../domain/editStack/gradePreset';
import { PACK_PREFIX, USER_COLLECTION, type Look } from '../../domain/look';
import { recordRecentLook } from '../../storage/lookLists';
import { Button } from '../../ui/Button';
import { ChipRow } from '../../ui/ChipRow';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useAssetSelection } from '../assets/useAssetSelection';
import { LookStrip, type LookSelectionProps } from './LookStrip';
import { PresetStrip } from './PresetStrip';
import { useCollectionDownload } from './useCollectionDownload';
import { useLookList } from './useLookList';
import { useLooks } from './useLooks';

const PRESET_COLLECTION = 'presets';

function getLookCollection(look: Look | undefined): string {
  return look && (look.premium || look.source === 'user') ? look.collection : 'starter';
}

function EmptyHint({ text }: { text: string }) {
  return (
    <Text color="textMuted" style={styles.footer}>
      {text}
    </Text>
  );
}

interface LookPickerProps extends LookSelectionProps {
  /** Adds the Presets collection. */
  onSelectPreset?: (grade: PresetGrade) => void;
  /** The edits that a preset replaces, if they are not `editStack`. */
  presetStack?: LookSelectionProps['editStack'];
}

/** Collection chips above a strip of thumbnails of the user's image. */
export function LookPicker({ onSelect, onSelectPreset, presetStack, ...props }: LookPickerProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const services = useServices();
  const { showError } = useDialogs();
  const looks = useLooks();
  const findLooks = (ids: string[]) => ids.flatMap((id) => looks.find((look) => look.id === id) ?? []);
  const favorites = findLooks(useLookList('favoriteLookIds'));
  const recent = findLooks(useLookList('recentLookIds'));
  const [chosenCollection, setCollection] = useState<string>();
  const collection = chosenCollection ?? getLookCollection(looks.find(({ id }) => id === props.editStack.lookId));
  useCollectionDownload(collection);

  const selectLook = useAssetSelection((lookId: string | null) => {
    setCollection((current) => current ?? collection);
    onSelect(lookId);
    // Recording would reorder the recent looks while the user compares them.
    if (lookId !== null && collection !== 'recent') recordRecentLook(services, lookId).catch(showError);
  });

  const smartCollections: Partial<Record<string, Look[]>> = {
    starter: looks.filter((look) => !look.premium),
    favorites,
    recent,
  };
  const collections = new Set([
    ...Object.keys(smartCollections),
    ...(onSelectPreset ? [PRESET_COLLECTION] : []),
    USER_COLLECTION,
    ...looks.filter((look) => look.source === 'user').map((look) => look.collection),
    ...looks.map((look) => look.collection),
  ]);
  const labels: Partial<Record<string, string>> = {
    ...t('looks.collections', { returnObjects: true }),
    [PRESET_COLLECTION]: t('shoot.presets.title'),
  };
  const footers: Partial<Record<string, ReactElement>> = {
    favorites: favorites.length === 0 ? <EmptyHint text={t('looks.noFavorites')} /> : undefined,
    recent: recent.length === 0 ? <EmptyHint text={t('looks.noRecents')} /> : undefined,
    [USER_COLLECTION]: (
      <Button
        isCompact
        icon={Plus}
        label={t('luts.import')}
        style={styles.footer}
        onPress={() => navigation.navigate('LutManager')}
      />
    ),
  };

  return (
    <>
      <ChipRow
        options={[...collections].map((value) => ({ value, label: labels[value] ?? value.slice(PACK_PREFIX.length) }))}
        selectedValue={collection}
        onSelect={setCollection}
      />
      {collection === PRESET_COLLECTION && onSelectPreset ? (
        <PresetStrip {...props} editStack={presetStack ?? props.editStack} onSelect={onSelectPreset} />
      ) : (
        <LookStrip
          key={collection}
          {...props}
          looks={smartCollections[collection] ?? looks.filter((look) => look.collection === collection)}
          footer={footers[collection]}
          onSelect={selectLook}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ footer: { maxWidth: 220, margin: spacing.lg } });
