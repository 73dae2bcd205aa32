import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/services';
import { NEUTRAL_EDIT_STACK } from '../../domain/editStack/editStack';
import { toUserLook, type UserLut } from '../../domain/look';
import { GradedImage } from '../../editing/looks/GradedImage';
import type { SourceImage } from '../../render/frame';
import { deleteUserLut, renameUserLut } from '../../storage/userLutRepository';
import { useDialogs } from '../../ui/dialogs/useDialogs';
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
  const { showMenu, requestName, requestConfirmation } = useDialogs();
  const { id, name, size } = userLut;

  function requestNewName() {
    requestName({
      title: t('luts.renameTitle'),
      initialName: name,
      saveName: (text) => renameUserLut(services, id, text),
    });
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('luts.deleteTitle', { name }),
      message: t('luts.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteUserLut(services, id);
  }

  function showActions() {
    showMenu(name, [
      { label: t('common.rename'), icon: Pencil, onSelect: requestNewName },
      { label: t('common.delete'), icon: Trash, isDestructive: true, onSelect: confirmDeletion },
    ]);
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
            {t('luts.size', { size })}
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
