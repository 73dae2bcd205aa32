import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/services';
import { NEUTRAL_EDIT_STACK } from '../../domain/editStack/editStack';
import { toUserLook, type UserLut } from '../../domain/look';
import { GradedImage } from '../../editing/looks/GradedImage';
import type { SourceImage } from '../../render/frame';
import { deleteUserLut, renameUserLut } from '../../storage/userLutRepository';
import { useRenameDeleteMenu } from '../../ui/dialogs/useRenameDeleteMenu';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { layout, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const THUMBNAIL_MAX_EDGE = 216;

interface LutRowProps {
  userLut: UserLut;
  source: SourceImage;
  isSelected: boolean;
  onSelect: () => void;
}

export function LutRow({ userLut, source, isSelected, onSelect }: LutRowProps) {
  const { t } = useTranslation();
  const services = useServices();
  const showRenameDeleteMenu = useRenameDeleteMenu();
  const { id, name, size } = userLut;

  function showActions() {
    showRenameDeleteMenu({
      name,
      deleteMessage: t('luts.deleteMessage'),
      saveName: (text) => renameUserLut(services, id, text),
      deleteItem: () => deleteUserLut(services, id),
    });
  }

  return (
    <View style={[layout.row, layout.topRule, styles.row]}>
      <Touchable
        role="radio"
        aria-label={name}
        aria-checked={isSelected}
        style={[layout.row, styles.summary]}
        onPress={onSelect}
      >
        <GradedImage
          source={source}
          editStack={{ ...NEUTRAL_EDIT_STACK, lookId: toUserLook(userLut).id }}
          maxEdge={THUMBNAIL_MAX_EDGE}
          style={styles.thumbnail}
        />
        <View style={layout.fill}>
          <Text color={isSelected ? 'accent' : 'text'} numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" color="textMuted">
            {[userLut.packName, t('luts.size', { size })].filter(Boolean).join(' · ')}
          </Text>
        </View>
      </Touchable>
      <IconButton label={t('common.actionsFor', { name })} icon={Ellipsis} color="textMuted" onPress={showActions} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.sm },
  summary: { flex: 1, gap: spacing.md },
  thumbnail: { width: 72, height: 48 },
});
