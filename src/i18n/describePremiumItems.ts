import type { TFunction } from 'i18next';
import type { PremiumItem } from '../domain/tier';

export function formatPremiumNames(t: TFunction, items: PremiumItem[]): string {
  const names = items.map((item) => (item.kind === 'fx' ? t(`fx.types.${item.id}`) : item.name));
  return names.join(t('paywall.listSeparator'));
}

/** Returns the sentence that names the premium items of an export. */
export function describePremiumItems(t: TFunction, items: PremiumItem[]): string {
  return t('errors.premiumRequired', { names: formatPremiumNames(t, items) });
}
