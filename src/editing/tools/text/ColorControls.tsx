import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { formatHexColor, parseHexColor } from '../../../domain/color/hexColor';
import type { TextLayer } from '../../../domain/editStack/textLayer';
import { updateLayer } from '../../../domain/layers/layerEditing';
import { PERCENT_RANGE } from '../../../ui/slider/sliderRange';
import { Swatch } from '../../../ui/Swatch';
import { useEditSession } from '../../session/EditSession';
import { EditSlider } from '../../session/EditSlider';

const SWATCHES = [
  ['text.colors.white', '#ffffff'],
  ['text.colors.black', '#000000'],
  ['text.colors.cream', '#f4ead5'],
  ['hsl.bands.red', '#e5322d'],
  ['hsl.bands.orange', '#f58a34'],
  ['hsl.bands.yellow', '#ffd84d'],
  ['hsl.bands.green', '#5fa570'],
  ['hsl.bands.aqua', '#7fd8d4'],
  ['hsl.bands.blue', '#3468d9'],
  ['hsl.bands.purple', '#a488e8'],
  ['hsl.bands.magenta', '#f58cc0'],
] as const;

const COMPONENTS = [
  { name: 'h', labelKey: 'hsl.components.h', max: 360 },
  { name: 's', labelKey: 'hsl.components.s', max: 100 },
  { name: 'v', labelKey: 'text.brightness', max: 100 },
] as const;

const GRADIENT_FRACTIONS = [0, 1 / 6, 2 / 6, 3 / 6, 4 / 6, 5 / 6, 1];
/** A gray has no hue to change, so its hue slider starts from this color. */
const VIVID_COLOR = { h: 0, s: 75, v: 100 };

interface ColorControlsProps {
  layer: TextLayer;
  field: 'color' | 'outlineColor' | 'shadowColor' | 'backgroundColor';
}

export function ColorControls({ layer, field }: ColorControlsProps) {
  const { t } = useTranslation();
  const { editStack, applyChanges } = useEditSession();
  const { id } = layer;
  const hsv = parseHexColor(layer[field]);
  return (
    <>
      <ScrollView horizontal role="radiogroup" showsHorizontalScrollIndicator={false}>
        {SWATCHES.map(([labelKey, color]) => (
          <Swatch
            key={color}
            label={t(labelKey)}
            color={color}
            isSelected={color === layer[field]}
            onPress={() => applyChanges(updateLayer(editStack, id, { [field]: color }))}
          />
        ))}
      </ScrollView>
      {COMPONENTS.map(({ name, labelKey, max }) => {
        const baseColor = name === 'h' && hsv.s === 0 ? VIVID_COLOR : hsv;
        return (
          <EditSlider
            key={name}
            label={t(labelKey)}
            range={{ ...PERCENT_RANGE, max }}
            value={hsv[name]}
            gradientColors={GRADIENT_FRACTIONS.map((fraction) =>
              formatHexColor({ ...baseColor, [name]: fraction * max }),
            )}
            getChanges={(latestStack, value) => {
              'worklet';
              return updateLayer(latestStack, id, { [field]: formatHexColor({ ...baseColor, [name]: value }) });
            }}
          />
        );
      })}
    </>
  );
}
