import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SnapshotFrom } from 'xstate';
import { Text } from '../../ui/Text';
import { colors, layout, radii } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { captureMachine } from './captureMachine';

const RING_SIZE = 68;
const DISC_SIZE = 54;

interface ShutterButtonProps {
  state: SnapshotFrom<typeof captureMachine>;
  isVideo: boolean;
  /** Undefined while there is no camera. */
  onPress: (() => void) | undefined;
}

export function ShutterButton({ state, isVideo, onPress }: ShutterButtonProps) {
  const { t } = useTranslation();
  const isRecording = state.matches({ capturing: 'recording' });
  const isCountingDown = state.matches('countingDown');

  function getLabel(): string {
    if (isCountingDown) return t('common.cancel');
    if (isRecording) return t('camera.stopRecording');
    return t(isVideo ? 'camera.startRecording' : 'camera.takePhoto');
  }

  return (
    <Touchable
      aria-label={getLabel()}
      disabled={!onPress || (state.matches('capturing') && !isRecording)}
      style={[layout.centered, styles.ring]}
      onPress={onPress}
    >
      <View style={[layout.centered, styles.disc, isVideo && styles.videoDisc, isRecording && styles.stopSquare]}>
        {isCountingDown && (
          <Text aria-live="assertive" variant="heading" color="canvas">
            {state.context.countdownSeconds}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, borderRadius: RING_SIZE / 2, borderWidth: 3, borderColor: colors.text },
  disc: { width: DISC_SIZE, height: DISC_SIZE, borderRadius: DISC_SIZE / 2, backgroundColor: colors.text },
  videoDisc: { backgroundColor: colors.danger },
  stopSquare: { width: DISC_SIZE / 2, height: DISC_SIZE / 2, borderRadius: radii.control },
});
