import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Offering } from '../../services/Billing';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, layout, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const PAYMENTS_PER_YEAR = { monthly: 12, yearly: 1 };

/** Returns how much less `offering` costs in a year than the most expensive of `offerings`, rounded down. */
function getSavingPercent(offering: Offering, offerings: Offering[]): number {
  const getAnnualCost = ({ price, period }: Offering) => price * PAYMENTS_PER_YEAR[period];
  if (offering.price === 0) return 0;
  return Math.floor(100 * (1 - getAnnualCost(offering) / Math.max(...offerings.map(getAnnualCost))));
}

interface PlanPickerProps {
  offerings: Offering[];
  selectedOffering: Offering;
  onSelect: (offering: Offering) => void;
}

export function PlanPicker({ offerings, selectedOffering, onSelect }: PlanPickerProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('paywall.plans')} style={styles.group}>
      {offerings.map((offering) => {
        const isSelected = offering === selectedOffering;
        const percent = getSavingPercent(offering, offerings);
        return (
          <Touchable
            key={offering.productId}
            role="radio"
            aria-checked={isSelected}
            style={[layout.row, styles.plan, isSelected && styles.selectedPlan]}
            onPress={() => onSelect(offering)}
          >
            <Icon glyph={isSelected ? CircleCheck : Circle} color={isSelected ? 'accent' : 'textMuted'} size={20} />
            <View style={layout.fill}>
              <Text variant="button">{t(`paywall.${offering.period}.name`)}</Text>
              {percent > 0 && (
                <Text variant="caption" color="textMuted">
                  {t('paywall.saving', { percent })}
                </Text>
              )}
            </View>
            <Text>{t(`paywall.${offering.period}.price`, { price: offering.displayPrice })}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  plan: {
    minHeight: 54,
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.control,
  },
  selectedPlan: { borderColor: colors.accent, backgroundColor: colors.surface },
});
