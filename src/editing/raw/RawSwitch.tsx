import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/services';
import { getFormatName } from '../../domain/name';
import type { Project } from '../../domain/project';
import { selectRawSource } from '../../storage/originalRepository';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { Text } from '../../ui/Text';
import { colors, layout, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useEditSession } from '../session/EditSession';

interface RawSwitchProps {
  project: Project;
  /** Called after the stored project has changed, which must then be opened again. */
  onSwitch: () => void;
}

function SourceControl({ project, onSwitch }: RawSwitchProps) {
  const { t } = useTranslation();
  const services = useServices();
  const { showError } = useDialogs();
  const { raw } = project;

  if (!raw?.jpegSize) {
    return (
      <View style={[styles.overlay, styles.label]}>
        <Text variant="readout">{raw ? t('raw.label') : t('raw.embeddedLabel')}</Text>
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label={t('raw.switch')} style={styles.overlay}>
      {[true, false].map((isRaw) => (
        <Touchable
          key={String(isRaw)}
          role="radio"
          aria-checked={isRaw === raw.isSelected}
          style={[layout.centered, styles.label]}
          onPress={() => {
            if (isRaw !== raw.isSelected) selectRawSource(services, project.id, isRaw).then(onSwitch, showError);
          }}
        >
          <Text variant="readout" color={isRaw === raw.isSelected ? 'accent' : 'text'}>
            {isRaw ? t('raw.label') : getFormatName(project.sourceUri)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

/**
 * The switch of a RAW+JPEG pair, or the label of a single RAW or an embedded JPEG. It takes no height and overlays the
 * canvas above it, except while a tool has controls there.
 */
export function RawSwitch({ project, onSwitch }: RawSwitchProps) {
  const { canvasOverlay } = useEditSession();
  if (canvasOverlay || (!project.raw && project.metadata.embeddedIn === undefined)) return null;
  return (
    <View>
      <SourceControl project={project} onSwitch={onSwitch} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  label: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});
