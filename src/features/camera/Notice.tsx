import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { colors, radii, spacing } from '../../ui/theme';

/** A dismissible message over the viewfinder. Unlike a dialog, it leaves the shutter usable. */
export function Notice({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) return null;
  return (
    <View style={styles.notice}>
      <View style={styles.content}>{children}</View>
      <IconButton icon={X} label={t('common.close')} color="textMuted" onPress={() => setIsDismissed(true)} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  content: { flex: 1, gap: spacing.sm, paddingLeft: spacing.md, paddingVertical: spacing.md },
});
