import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { layout, spacing } from './theme';
import { Touchable } from './Touchable';

export interface ListRowProps {
  label: string;
  icon?: IconGlyph;
  isDestructive?: boolean;
  disabled?: boolean;
  /** Shown at the trailing edge. */
  children?: ReactNode;
  onPress: () => void;
}

export function ListRow({ label, icon, isDestructive, disabled, children, onPress }: ListRowProps) {
  const color = isDestructive ? 'danger' : 'text';
  return (
    <Touchable disabled={disabled} style={[layout.row, layout.topRule, styles.row]} onPress={onPress}>
      {icon && <Icon glyph={icon} color={color} />}
      <Text color={color} style={layout.fill}>
        {label}
      </Text>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 52, gap: spacing.md } });
