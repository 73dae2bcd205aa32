import { useCallback, useMemo, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import type { Selection, SelectionKind } from '../../domain/editStack/selection';
import { getSelectionChanges } from '../../domain/editStack/stackSelections';
import { measureHue } from '../../jobs/selection/measureHue';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import type { SliderProps } from '../../ui/slider/Slider';
import { PERCENT_RANGE } from '../../ui/slider/sliderRange';
import { Text } from '../../ui/Text';
import { useEditSession } from '../session/EditSession';
import { EditSlider } from '../session/EditSlider';
import { useCanvasOverlay } from '../session/useCanvasOverlay';
import { formatHueColor } from '../tools/formatHueColor';
import { GradientOverlay } from './GradientOverlay';
import { usePointPicker, type PickHandler } from './usePointPicker';

const HUE_RANGE = { ...PERCENT_RANGE, max: 360 };
const HUE_COLORS = [0, 60, 120, 180, 240, 300, 360].map((hue) => formatHueColor(hue));
const LUMINANCE_COLORS = ['#333333', '#ffffff'];

interface ShapeProps {
  selection: Selection;
}

interface FieldSliderProps extends ShapeProps, Partial<Pick<SliderProps, 'range' | 'gradientColors'>> {
  field: 'hue' | 'tolerance' | 'minLuminance' | 'maxLuminance' | 'feather';
}

function FieldSlider({ selection, field, range = PERCENT_RANGE, gradientColors }: FieldSliderProps) {
  const { t } = useTranslation();
  const { id } = selection;
  return (
    <EditSlider
      label={t(`masks.${field}`)}
      value={selection[field] ?? range.neutral}
      range={range}
      gradientColors={gradientColors}
      getChanges={(editStack, value) => {
        'worklet';
        return getSelectionChanges(editStack, id, { [field]: value });
      }}
    />
  );
}

function GradientControls({ selection }: ShapeProps) {
  const { t } = useTranslation();
  useCanvasOverlay(
    useMemo(
      () => ({
        highlight: { selectionId: selection.id },
        renderContent: (props) => <GradientOverlay {...props} selection={selection} />,
      }),
      [selection],
    ),
  );
  return (
    <>
      {selection.kind === 'radial' && <FieldSlider selection={selection} field="feather" />}
      <Text variant="label" color="textMuted">
        {t('masks.gradientHint')}
      </Text>
    </>
  );
}

function ColorRangeControls({ selection }: ShapeProps) {
  const { t } = useTranslation();
  const services = useServices();
  const { showError } = useDialogs();
  const { liveStack, applyChanges } = useEditSession();
  const { id } = selection;
  const pickHue = useCallback<PickHandler>(
    (media, point) => {
      measureHue(services, media, point).then(
        (hue) => applyChanges(getSelectionChanges(liveStack.get(), id, { hue })),
        showError,
      );
    },
    [services, id, liveStack, applyChanges, showError],
  );
  usePointPicker(id, t('masks.pickColorHint'), pickHue);
  return (
    <>
      <FieldSlider selection={selection} field="hue" range={HUE_RANGE} gradientColors={HUE_COLORS} />
      <FieldSlider selection={selection} field="tolerance" />
    </>
  );
}

function LuminanceRangeControls({ selection }: ShapeProps) {
  const selectionId = selection.id;
  useCanvasOverlay(useMemo(() => ({ highlight: { selectionId }, renderContent: () => null }), [selectionId]));
  return (
    <>
      <FieldSlider selection={selection} field="minLuminance" gradientColors={LUMINANCE_COLORS} />
      <FieldSlider selection={selection} field="maxLuminance" gradientColors={LUMINANCE_COLORS} />
      <FieldSlider selection={selection} field="feather" />
    </>
  );
}

/** The controls of the kinds that have parameters, and the name of their tab. */
export const SHAPE_CONTROLS: Partial<
  Record<SelectionKind, { name: 'gradient' | 'range'; Controls: ComponentType<ShapeProps> }>
> = {
  linear: { name: 'gradient', Controls: GradientControls },
  radial: { name: 'gradient', Controls: GradientControls },
  colorRange: { name: 'range', Controls: ColorRangeControls },
  luminanceRange: { name: 'range', Controls: LuminanceRangeControls },
};
