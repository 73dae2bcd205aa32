import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { isPatchLayer } from '../../../domain/editStack/patchLayer';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { useEditSession } from '../../session/EditSession';
import { ButtonRow } from '../ButtonRow';

/** A button for each patch, which removes it. */
export function PatchList() {
  const { t } = useTranslation();
  const { editStack, applyChanges } = useEditSession();
  const patches = editStack.layers.filter(isPatchLayer);
  return (
    <ButtonRow>
      {patches.length === 0 && (
        <Text variant="label" color="textMuted">
          {t('eraser.hint')}
        </Text>
      )}
      {patches.map(({ id }, index) => (
        <Button
          key={id}
          isCompact
          icon={X}
          label={t('eraser.patch', { number: index + 1 })}
          aria-label={t('eraser.removePatch', { number: index + 1 })}
          onPress={() => applyChanges({ layers: editStack.layers.filter((layer) => layer.id !== id) })}
        />
      ))}
    </ButtonRow>
  );
}
