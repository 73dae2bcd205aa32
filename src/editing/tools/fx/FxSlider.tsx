import { useTranslation } from 'react-i18next';
import { DEFAULT_FX_PARAMS, getFxParams, setFxParams, type FxType } from '../../../domain/editStack/fx';
import { PERCENT_RANGE } from '../../../ui/slider/sliderRange';
import { useEditSession } from '../../session/EditSession';
import { EditSlider } from '../../session/EditSlider';
import { HUE_COLORS } from '../formatHueColor';
import { FX_RANGES, getSliderValue, type FxSliderName } from './fxControls';

export function FxSlider({ type, name }: { type: FxType; name: FxSliderName }) {
  const { t } = useTranslation();
  const params = getFxParams(useEditSession().editStack.fx, type);
  const resetValue = name === 'amount' ? 0 : getSliderValue(DEFAULT_FX_PARAMS[type], name);
  return (
    <EditSlider
      label={t(`fx.params.${name}`)}
      range={{ ...(FX_RANGES[name] ?? PERCENT_RANGE), resetValue }}
      gradientColors={name === 'hue' ? HUE_COLORS : undefined}
      value={getSliderValue(params, name)}
      getChanges={({ fx }, value) => {
        'worklet';
        return { fx: setFxParams(fx, type, { [name]: value }) };
      }}
    />
  );
}
