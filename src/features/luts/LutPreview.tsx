import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { NEUTRAL_EDIT_STACK } from '../../domain/editStack/editStack';
import { toUserLook, type UserLut } from '../../domain/look';
import { GradedImage } from '../../editing/looks/GradedImage';
import type { SourceImage } from '../../render/frame';
import { Text } from '../../ui/Text';
import { layout, spacing } from '../../ui/theme';
import { LutInputControls } from './LutInputControls';

const PREVIEW_MAX_EDGE = 1200;

/** The sample frame through `userLut`. Holding it shows the frame without the LUT. */
export function LutPreview({ source, userLut }: { source: SourceImage; userLut: UserLut }) {
  const { t } = useTranslation();
  const [isHeld, setIsHeld] = useState(false);
  const editStack = { ...NEUTRAL_EDIT_STACK, lookId: isHeld ? null : toUserLook(userLut).id };
  return (
    <View style={styles.preview}>
      <Pressable
        role="img"
        aria-label={t('luts.preview', { name: userLut.name })}
        onPressIn={() => setIsHeld(true)}
        onPressOut={() => setIsHeld(false)}
      >
        <GradedImage source={source} editStack={editStack} maxEdge={PREVIEW_MAX_EDGE} style={styles.image} />
      </Pressable>
      <View style={layout.row}>
        <Text variant="caption" color="textMuted" style={layout.fill}>
          {isHeld ? t('editor.original') : t('luts.holdToCompare')}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('luts.sampleCredit')}
        </Text>
      </View>
      <LutInputControls userLut={userLut} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  image: { height: 220 },
});
