import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_FRAMING_ZOOM } from '../../domain/editStack/clip';
import { setSlotFraming } from '../../domain/template/slotEditing';
import { useEditSession } from '../../editing/session/EditSession';
import { EditSlider } from '../../editing/session/EditSlider';
import { PanelHeader } from '../../editing/tools/PanelHeader';
import { SliderList } from '../../editing/tools/SliderList';
import type { Tool } from '../../editing/tools/Tool';
import { Button } from '../../ui/Button';
import { ChipRow } from '../../ui/ChipRow';
import { layout } from '../../ui/theme';
import { useRequiredContext } from '../../ui/useRequiredContext';
import { SlotSelectionContext } from './SlotSelection';
import { useSlotActions } from './useSlotActions';

const ZOOM_RANGE = { min: 1, max: MAX_FRAMING_ZOOM, step: 0.01, neutral: 1 };
const POSITION_RANGE = { min: 0, max: 1, step: 0.01, neutral: 0.5 };

function SlotsPanel() {
  const { t } = useTranslation();
  const { clips, template } = useEditSession().editStack;
  const { slotIndex, gradeSlot } = useRequiredContext(SlotSelectionContext);
  const { isSwapping, setIsSwapping, pressSlot, replaceSlot, progressBar } = useSlotActions();
  const slotOptions = (template?.slots ?? []).slice(0, clips.length + 1).map((_slot, value) => ({
    value,
    label: value < clips.length ? t('templates.slot', { number: value + 1 }) : t('templates.fillSlots'),
  }));

  return (
    <>
      <ChipRow options={slotOptions} selectedValue={slotIndex} onSelect={pressSlot} />
      {isSwapping ? (
        <PanelHeader text={t('templates.swapHint')}>
          <Button isCompact label={t('common.cancel')} onPress={() => setIsSwapping(false)} />
        </PanelHeader>
      ) : (
        <SliderList>
          <View style={layout.row}>
            <Button
              isCompact
              icon={ImagePlus}
              label={t('templates.replace')}
              style={layout.fill}
              onPress={replaceSlot}
            />
            <Button
              isCompact
              icon={ArrowLeftRight}
              label={t('templates.swap')}
              disabled={clips.length < 2}
              style={layout.fill}
              onPress={() => setIsSwapping(true)}
            />
            <Button
              isCompact
              icon={SlidersHorizontal}
              label={t('templates.grade')}
              style={layout.fill}
              onPress={gradeSlot}
            />
          </View>
          {(['zoom', 'x', 'y'] as const).map((field) => (
            <EditSlider
              key={field}
              label={t(`studio.framing.${field}`)}
              range={field === 'zoom' ? ZOOM_RANGE : POSITION_RANGE}
              value={clips[slotIndex].framing[field]}
              getChanges={(editStack, value) => {
                'worklet';
                return { clips: setSlotFraming(editStack.clips, slotIndex, { [field]: value }) };
              }}
            />
          ))}
        </SliderList>
      )}
      {progressBar}
    </>
  );
}

export const slotsTool: Tool = {
  labelKey: 'templates.slots',
  icon: LayoutGrid,
  Panel: SlotsPanel,
  hasChanges: () => false,
};
