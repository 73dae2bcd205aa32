import { useTranslation } from 'react-i18next';
import { DEFAULT_LINE_SPACING, TEXT_ALIGNMENTS, type TextLayer } from '../../../domain/editStack/textLayer';
import { updateLayer, type LayerChanges } from '../../../domain/layers/layerEditing';
import { ChipRow } from '../../../ui/ChipRow';
import type { LayerTab } from '../../layers/LayerEditor';
import { LayerSlider } from '../../layers/LayerSlider';
import { useEditSession } from '../../session/EditSession';
import { SliderList } from '../SliderList';
import { ColorControls } from './ColorControls';
import { FontPicker } from './FontPicker';

const LETTER_SPACING_RANGE = { min: -10, max: 100, step: 1, neutral: 0 };
const LINE_SPACING_RANGE = { min: 60, max: 250, step: 1, neutral: DEFAULT_LINE_SPACING };

const DECORATION_SLIDERS = {
  outline: ['outlineWidth'],
  shadow: ['shadowOpacity', 'shadowBlur', 'shadowDistance'],
  background: ['backgroundOpacity', 'backgroundRadius'],
} as const;

export function useTextTabs(layer: TextLayer): LayerTab[] {
  const { t } = useTranslation();
  const { editStack, applyChanges } = useEditSession();
  const changeLayer = (changes: LayerChanges) => applyChanges(updateLayer(editStack, layer.id, changes));
  return [
    {
      label: t('text.tabs.font'),
      content: <FontPicker selectedId={layer.fontId} onSelect={(fontId) => changeLayer({ fontId })} />,
    },
    {
      label: t('text.tabs.color'),
      content: (
        <SliderList>
          <ColorControls layer={layer} field="color" />
        </SliderList>
      ),
    },
    {
      label: t('text.tabs.spacing'),
      content: (
        <>
          <ChipRow
            options={TEXT_ALIGNMENTS.map((value) => ({ value, label: t(`text.alignments.${value}`) }))}
            selectedValue={layer.alignment}
            onSelect={(alignment) => changeLayer({ alignment })}
          />
          <SliderList>
            <LayerSlider layer={layer} field="letterSpacing" range={LETTER_SPACING_RANGE} />
            <LayerSlider layer={layer} field="lineSpacing" range={LINE_SPACING_RANGE} />
          </SliderList>
        </>
      ),
    },
    ...(['outline', 'shadow', 'background'] as const).map((decoration) => ({
      label: t(`text.tabs.${decoration}`),
      content: (
        <SliderList>
          {DECORATION_SLIDERS[decoration].map((field) => (
            <LayerSlider key={field} layer={layer} field={field} />
          ))}
          <ColorControls layer={layer} field={`${decoration}Color`} />
        </SliderList>
      ),
    })),
  ];
}
