import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findAsset, getAssets } from '../../../domain/asset';
import { FONT_CATEGORIES } from '../../../domain/layers/layerAssets';
import { ChipRow } from '../../../ui/ChipRow';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import { IconButton } from '../../../ui/IconButton';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { layout, spacing } from '../../../ui/theme';
import { AssetStrip } from '../../assets/AssetStrip';
import { FontTile } from './FontTile';

interface FontPickerProps {
  selectedId: string;
  onSelect: (fontId: string) => void;
}

function FontSearchSheet({ onClose, ...props }: FontPickerProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const fonts = getAssets('font').filter(({ name }) => name.toLowerCase().includes(query.trim().toLowerCase()));
  return (
    <Sheet title={t('text.searchFonts')} onClose={onClose}>
      <TextField autoFocus autoCorrect={false} label={t('common.name')} value={query} onChangeText={setQuery} />
      {fonts.length > 0 ? (
        <View style={styles.results}>
          <AssetStrip assets={fonts} renderTile={(font) => <FontTile {...props} font={font} />} />
        </View>
      ) : (
        <Text color="textMuted">{t('text.noFonts')}</Text>
      )}
    </Sheet>
  );
}

export function FontPicker({ selectedId, onSelect }: FontPickerProps) {
  const { t } = useTranslation();
  const { showDialog } = useDialogs();
  const [category, setCategory] = useState(findAsset(selectedId)?.category ?? FONT_CATEGORIES[0]);

  async function searchFonts() {
    const fontId = await showDialog<string | null>((close) => (
      <FontSearchSheet selectedId={selectedId} onSelect={close} onClose={() => close(null)} />
    ));
    const font = findAsset(fontId ?? null);
    if (!font) return;
    setCategory(font.category);
    onSelect(font.id);
  }

  return (
    <>
      <View style={styles.header}>
        <View style={layout.fill}>
          <ChipRow
            options={FONT_CATEGORIES.map((value) => ({ value, label: t(`text.fontCategories.${value}`) }))}
            selectedValue={category}
            onSelect={setCategory}
          />
        </View>
        <IconButton label={t('text.searchFonts')} icon={Search} onPress={() => void searchFonts()} />
      </View>
      <AssetStrip
        key={category}
        assets={getAssets('font').filter((font) => font.category === category)}
        renderTile={(font) => <FontTile font={font} selectedId={selectedId} onSelect={onSelect} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingRight: spacing.xs },
  results: { marginHorizontal: -spacing.lg },
});
