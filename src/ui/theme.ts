import { Platform, StyleSheet, type TextStyle } from 'react-native';

export const colors = {
  canvas: '#0b0b0b',
  background: '#141414',
  surface: '#1e1e1e',
  control: '#2b2b2b',
  hairline: '#333333',
  track: '#555555',
  text: '#f2f2f2',
  textMuted: '#a3a3a3',
  accent: '#6ee7a0',
  onAccent: '#062012',
  danger: '#ff7a70',
  scrim: 'rgba(0, 0, 0, 0.66)',
} as const;

export type ColorName = keyof typeof colors;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { image: 2, control: 6, sheet: 14 } as const;

export const MIN_TOUCH_SIZE = 44;

export const typography = {
  heading: { fontSize: 24, fontWeight: '700', letterSpacing: -0.4 },
  title: { fontSize: 17, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  button: { fontSize: 15, fontWeight: '600' },
  label: { fontSize: 13, fontWeight: '500' },
  caption: { fontSize: 11, fontWeight: '500' },
  readout: { fontSize: 12, fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
} as const satisfies Record<string, TextStyle>;

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  centered: { alignItems: 'center', justifyContent: 'center' },
  topRule: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.hairline },
});
