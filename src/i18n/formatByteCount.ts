const UNITS = ['KB', 'MB', 'GB'];
const UNIT_RATIO = 1000;

export function formatByteCount(byteCount: number, language: string): string {
  let value = byteCount / UNIT_RATIO;
  let unitIndex = 0;
  for (; value >= UNIT_RATIO && unitIndex < UNITS.length - 1; unitIndex++) value /= UNIT_RATIO;
  return `${value.toLocaleString(language, { maximumFractionDigits: value < 10 ? 1 : 0 })} ${UNITS[unitIndex]}`;
}
