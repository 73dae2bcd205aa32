import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EditStack } from '../../domain/editStack/editStack';
import type { Look } from '../../domain/look';
import type { SourceImage } from '../../render/frame';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, layout, radii } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { BuiltinLookImage } from './BuiltinLookImage';
import { GradedImage } from './GradedImage';

export const TILE_WIDTH = 76;
export const THUMBNAIL_MAX_EDGE = 288;

interface LookTileProps {
  /** Null is the tile that removes the look. */
  look: Look | null;
  source: SourceImage;
  editStack: EditStack;
  isFavorite?: boolean;
  /** Leaves the thumbnail empty, so that a tile beyond the screen does not delay the visible ones. */
  isDeferred?: boolean;
  onSelect: (lookId: string | null) => void;
  onLongPress?: () => void;
}

export function LookTile({ look, source, editStack, isFavorite, isDeferred, onSelect, onLongPress }: LookTileProps) {
  const { t } = useTranslation();
  const lookId = look?.id ?? null;
  const name = look?.name ?? t('looks.none');
  const isSelected = lookId === editStack.lookId;
  const imageProps = {
    source,
    editStack: { ...editStack, lookId, lookStrength: 100, fx: [] },
    maxEdge: THUMBNAIL_MAX_EDGE,
    style: styles.image,
  };
  const thumbnail =
    look?.source === 'builtin' ? (
      <BuiltinLookImage lookId={look.id} {...imageProps} />
    ) : (
      <GradedImage {...imageProps} />
    );
  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      style={styles.tile}
      onPress={() => onSelect(lookId)}
      onLongPress={onLongPress}
    >
      <View style={[styles.outline, isSelected && styles.selectedOutline]}>
        {isDeferred ? <View style={styles.image} /> : thumbnail}
      </View>
      <View style={[layout.centered, styles.caption]}>
        {isFavorite && <Icon glyph={Star} color="textMuted" size={10} />}
        <Text variant="caption" color={isSelected ? 'accent' : 'textMuted'} numberOfLines={1} style={styles.name}>
          {name}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { width: TILE_WIDTH, gap: 2 },
  outline: { padding: 2, borderWidth: 1.5, borderColor: 'transparent', borderRadius: radii.control },
  selectedOutline: { borderColor: colors.accent },
  image: { aspectRatio: 1, backgroundColor: colors.surface },
  caption: { flexDirection: 'row', gap: 2 },
  name: { flexShrink: 1 },
});
