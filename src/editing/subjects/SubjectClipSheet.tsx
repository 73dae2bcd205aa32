import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Composition, CompositionClip } from '../../domain/composition';
import { isEmptySubject } from '../../domain/layers/clipSubjects';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { FilmstripFrame } from '../video/FilmstripFrame';

interface SubjectClipSheetProps {
  composition: Composition;
  /** The clips of `composition` that are offered. */
  clips: CompositionClip[];
  /** Receives null if the user chooses none. */
  onClose: (clip: CompositionClip | null) => void;
}

/** Asks for the clip or slot whose subject is to be refined. */
export function SubjectClipSheet({ composition, clips, onClose }: SubjectClipSheetProps) {
  const { t } = useTranslation();
  const nameKey = composition.template ? 'templates.slot' : 'layers.clip';
  return (
    <Sheet title={t('layers.refine')} onClose={() => onClose(null)}>
      <View style={styles.grid}>
        {clips.map((clip) => (
          <Touchable key={clip.id} style={styles.tile} onPress={() => onClose(clip)}>
            <FilmstripFrame
              source={clip.source}
              editStack={clip.editStack}
              timeMs={clip.editStack.trim.inMs}
              style={styles.thumbnail}
            />
            <Text variant="label">{t(nameKey, { number: composition.clips.indexOf(clip) + 1 })}</Text>
            {isEmptySubject(clip.editStack.subject) && (
              <Text variant="caption" color="textMuted">
                {t('layers.noSubject')}
              </Text>
            )}
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, marginHorizontal: -spacing.xs },
  tile: { width: '25%', paddingHorizontal: spacing.xs },
  thumbnail: { aspectRatio: 1, marginBottom: spacing.xs, backgroundColor: colors.control },
});
