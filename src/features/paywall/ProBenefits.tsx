import Blend from 'lucide-react-native/icons/blend';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Maximize from 'lucide-react-native/icons/maximize';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { layout, spacing } from '../../ui/theme';

const BENEFITS = [
  { name: 'looks', icon: Blend },
  { name: 'effects', icon: Sparkles },
  { name: 'templates', icon: LayoutTemplate },
  { name: 'resolution', icon: Maximize },
] as const;

export function ProBenefits() {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} style={[layout.row, styles.benefit]}>
          <Icon glyph={icon} color="textMuted" size={18} />
          <Text style={layout.fill}>{t(`paywall.benefits.${name}`)}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm }, benefit: { gap: spacing.md } });
