import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { layout, spacing } from './theme';

interface ScreenHeaderProps {
  title: string;
  /** Shows a Back button. A tab's header has none, and a larger title. */
  onBack?: () => void;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({ title, onBack, children }: ScreenHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={[styles.header, !onBack && styles.tabHeader]}>
      {onBack && <IconButton label={t('common.back')} icon={ChevronLeft} onPress={onBack} />}
      <Text role="heading" variant={onBack ? 'title' : 'heading'} numberOfLines={1} style={layout.fill}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 48, paddingRight: spacing.sm },
  tabHeader: { minHeight: 56, paddingLeft: spacing.lg },
});
