import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CAMERA_ENCODINGS } from '../../../domain/color/cameraEncodings';
import { Text } from '../../../ui/Text';
import { colors, layout, radii, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useEditSession } from '../../session/EditSession';
import { useSourceEncoding } from './useSourceEncoding';

/** Names an encoding that the file does not declare, in a corner of the canvas, so that a wrong one is seen and changed. */
export function EncodingButton() {
  const { t } = useTranslation();
  const { editStack, canvasOverlay } = useEditSession();
  const { requestEncoding } = useSourceEncoding();
  const { encoding } = editStack.sourceOverride;
  if (canvasOverlay || !editStack.logTo709 || encoding === null) return null;
  const { name } = CAMERA_ENCODINGS[encoding];
  return (
    <Touchable
      aria-label={`${t('video.encoding')}: ${name}`}
      style={[layout.centered, styles.corner]}
      onPress={requestEncoding}
    >
      <Text variant="caption" style={styles.name}>{`${name} ›`}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, right: spacing.sm },
  name: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
});
