import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { colors, layout, radii, spacing } from './theme';

interface SheetProps {
  title: string;
  /** For a sheet whose closing discards work. */
  ignoresOutsidePress?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A modal panel at the bottom of the screen, within thumb reach and above the keyboard. */
export function Sheet({ title, ignoresOutsidePress = false, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[StyleSheet.absoluteFill, styles.scrim, { paddingTop: insets.top }]}
    >
      <Pressable
        accessible={false}
        focusable={false}
        testID="sheet-scrim"
        style={layout.fill}
        onPress={ignoresOutsidePress ? undefined : onClose}
      />
      <View role="dialog" aria-modal aria-label={title} style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <View style={[layout.row, styles.header]}>
          <Text role="heading" variant="title" numberOfLines={2} style={layout.fill}>
            {title}
          </Text>
          <IconButton label={t('common.close')} icon={X} color="textMuted" onPress={onClose} />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.sm },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
