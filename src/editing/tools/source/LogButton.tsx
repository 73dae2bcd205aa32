import { useTranslation } from 'react-i18next';
import { isHdrEncoding } from '../../../domain/color/cameraEncodings';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { useEditSession } from '../../session/EditSession';
import { useSourceEncoding } from './useSourceEncoding';

/** Switches Log→709, and asks for an encoding that neither the file nor an earlier choice gives. */
export function LogButton() {
  const { t } = useTranslation();
  const { editStack, applyChanges } = useEditSession();
  const { encoding, inferEncoding } = useSourceEncoding();
  if (isHdrEncoding(encoding)) {
    return (
      <Text variant="label" color="textMuted">
        {t('video.hdrTo709')}
      </Text>
    );
  }
  const isConverting = editStack.logTo709 && encoding !== 'srgb';
  return (
    <Button
      isCompact
      role="switch"
      aria-checked={isConverting}
      variant={isConverting ? 'primary' : 'secondary'}
      label={t('video.logTo709')}
      onPress={encoding === 'srgb' ? inferEncoding : () => applyChanges({ logTo709: !isConverting })}
    />
  );
}
