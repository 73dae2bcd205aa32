import Palette from 'lucide-react-native/icons/palette';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HSL_BANDS, type HslBand } from '../../../domain/editStack/hsl';
import type { OperationName } from '../../../render/frame';
import { SIGNED_PERCENT_RANGE } from '../../../ui/slider/sliderRange';
import { Swatch } from '../../../ui/Swatch';
import { spacing } from '../../../ui/theme';
import { useEditSession } from '../../session/EditSession';
import { EditSlider } from '../../session/EditSlider';
import { usePinnedOperations } from '../../session/usePinnedOperations';
import { formatHueColor } from '../formatHueColor';
import { SliderList } from '../SliderList';
import type { Tool } from '../Tool';

const HSL_OPERATIONS: readonly OperationName[] = ['hsl'];
const COMPONENTS = ['h', 's', 'l'] as const;
/** In the order of `HSL_BANDS`. */
const SWATCH_HUES = [0, 30, 55, 120, 180, 220, 270, 310];

function getTrackColors(hue: number): Record<keyof HslBand, string[]> {
  return {
    h: [hue - 30, hue, hue + 30].map((shiftedHue) => formatHueColor(shiftedHue)),
    s: [formatHueColor(hue, 0), formatHueColor(hue, 100)],
    l: [25, 55, 85].map((lightness) => formatHueColor(hue, 70, lightness)),
  };
}

function isChangedBand(band: HslBand): boolean {
  return COMPONENTS.some((component) => band[component] !== 0);
}

function HslPanel() {
  const { t } = useTranslation();
  const { hsl } = useEditSession().editStack;
  const [bandIndex, setBandIndex] = useState(0);
  const trackColors = getTrackColors(SWATCH_HUES[bandIndex]);
  usePinnedOperations(HSL_OPERATIONS);

  return (
    <>
      <View role="radiogroup" style={styles.bands}>
        {HSL_BANDS.map((name, index) => (
          <Swatch
            key={name}
            label={t(`hsl.bands.${name}`)}
            color={formatHueColor(SWATCH_HUES[index])}
            isSelected={index === bandIndex}
            hasChanges={isChangedBand(hsl[index])}
            onPress={() => setBandIndex(index)}
          />
        ))}
      </View>
      <SliderList key={bandIndex}>
        {COMPONENTS.map((component) => (
          <EditSlider
            key={component}
            label={t(`hsl.components.${component}`)}
            range={SIGNED_PERCENT_RANGE}
            gradientColors={trackColors[component]}
            value={hsl[bandIndex][component]}
            getChanges={(editStack, value) => {
              'worklet';
              return {
                hsl: editStack.hsl.map((band, index) => (index === bandIndex ? { ...band, [component]: value } : band)),
              };
            }}
          />
        ))}
      </SliderList>
    </>
  );
}

export const hslTool: Tool = {
  labelKey: 'hsl.title',
  icon: Palette,
  Panel: HslPanel,
  hasChanges: ({ hsl }) => hsl.some(isChangedBand),
};

const styles = StyleSheet.create({
  bands: { flexDirection: 'row', justifyContent: 'space-around', padding: spacing.xs },
});
