import Rows3 from 'lucide-react-native/icons/rows-3';
import Brush from 'lucide-react-native/icons/brush';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Pipette from 'lucide-react-native/icons/pipette';
import SunMedium from 'lucide-react-native/icons/sun-medium';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SELECTION_KINDS, type SelectionKind } from '../../../domain/editStack/selection';
import { Icon, type IconGlyph } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { colors, layout, radii, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

const KIND_ICONS: Record<SelectionKind, IconGlyph> = {
  subject: UserRound,
  sky: CloudSun,
  brush: Brush,
  linear: Rows3,
  radial: CircleDot,
  colorRange: Pipette,
  luminanceRange: SunMedium,
};

export function NewMaskGrid({ onSelect }: { onSelect: (kind: SelectionKind) => void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.grid}>
      {SELECTION_KINDS.map((kind) => (
        <Touchable key={kind} style={[layout.centered, styles.tile]} onPress={() => onSelect(kind)}>
          <Icon glyph={KIND_ICONS[kind]} />
          <Text variant="caption" style={styles.label}>
            {t(`masks.kinds.${kind}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexBasis: '22%',
    flexGrow: 1,
    minHeight: 66,
    gap: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  label: { textAlign: 'center' },
});
