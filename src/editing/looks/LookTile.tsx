import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EditStack } from '../../domain/editStack/editStack';
import type { Look } from '../../domain/look';
import type { SourceImage } from '../../render/frame';
import { Text } from '../../ui/Text';
import { colors, radii } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { BuiltinLookImage } from './BuiltinLookImage';
import { GradedImage } from './GradedImage';

const TILE_WIDTH = 76;
const THUMBNAIL_MAX_EDGE = 288;

interface LookTileProps {
  /** Null is the tile that removes the look. */
  look: Look | null;
  source: SourceImage;
  editStack: EditStack;
  onSelect: (lookId: string | null) => void;
}

export function LookTile({ look, source, editStack, onSelect }: LookTileProps) {
  const { t } = useTranslation();
  const lookId = look?.id ?? null;
  const name = look?.name ?? t('looks.none');
  const isSelected = lookId === editStack.lookId;
  const imageProps = {
    source,
    editStack: { ...editStack, lookId, lookStrength: 100 },
    maxEdge: THUMBNAIL_MAX_EDGE,
    style: styles.image,
  };
  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      style={styles.tile}
      onPress={() => onSelect(lookId)}
    >
      <View style={[styles.outline, isSelected && styles.selectedOutline]}>
        {look?.source === 'builtin' ? (
          <BuiltinLookImage lookId={look.id} {...imageProps} />
        ) : (
          <GradedImage {...imageProps} />
        )}
      </View>
      <Text variant="caption" color={isSelected ? 'accent' : 'textMuted'} numberOfLines={1} style={styles.name}>
        {name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { width: TILE_WIDTH, gap: 2 },
  outline: { padding: 2, borderWidth: 1.5, borderColor: 'transparent', borderRadius: radii.control },
  selectedOutline: { borderColor: colors.accent },
  image: { aspectRatio: 1 },
  name: { textAlign: 'center' },
});
