import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Button } from '../../../ui/Button';
import { PermissionNotice } from '../../../ui/PermissionNotice';
import { Text } from '../../../ui/Text';
import { colors, spacing } from '../../../ui/theme';
import { useStudio } from '../StudioSession';
import { useVoiceover } from './useVoiceover';

export function VoiceoverPanel() {
  const { t } = useTranslation();
  const takeCount = useStudio().items.filter(({ track }) => track === 'voice').length;
  const { status, level, startRecording, stopRecording } = useVoiceover();
  const levelStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: level.get() }] }));
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {status === 'denied' ? (
        <PermissionNotice message={t('studio.microphoneDenied')} />
      ) : (
        <>
          <Text color="textMuted">{t('studio.voiceoverHint')}</Text>
          <View role="meter" aria-label={t('studio.inputLevel')} style={styles.meter}>
            <Animated.View style={[styles.level, levelStyle]} />
          </View>
        </>
      )}
      {status === 'recording' ? (
        <Button variant="destructive" icon={Square} label={t('studio.stopRecording')} onPress={stopRecording} />
      ) : (
        <Button
          variant="primary"
          icon={Mic}
          label={t('studio.record')}
          disabled={status === 'starting'}
          onPress={startRecording}
        />
      )}
      {takeCount > 0 && (
        <Text role="status" variant="label" color="textMuted">
          {t('studio.takeCount', { takeCount })}
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  meter: { height: 6, backgroundColor: colors.control },
  level: { flex: 1, transformOrigin: 'left', backgroundColor: colors.accent },
});
