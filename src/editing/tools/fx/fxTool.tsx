import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Lock from 'lucide-react-native/icons/lock';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTier } from '../../../context/tier';
import { FX_TYPES, getFxParams, isFxActive, type FxType } from '../../../domain/editStack/fx';
import { findFxPreset, getFxPresets } from '../../../domain/editStack/fxPresets';
import { isFxLocked } from '../../../domain/tier';
import { ChipRow } from '../../../ui/ChipRow';
import type { CanvasOverlay, CanvasOverlayProps } from '../../canvas/CanvasOverlay';
import { useEditSession } from '../../session/EditSession';
import { useCanvasOverlay } from '../../session/useCanvasOverlay';
import { usePinnedOperations } from '../../session/usePinnedOperations';
import { SliderList } from '../SliderList';
import type { Tool } from '../Tool';
import { FX_SLIDERS } from './fxControls';
import { FX_OPTIONS } from './fxOptions';
import { FxPointOverlay, type FxPoint } from './FxPointOverlay';
import { FxSlider } from './FxSlider';
import { useFx } from './useFx';

const LEAK_POINTS: FxPoint[] = [{ type: 'leak', xName: 'x', yName: 'y' }];
const ZOOM_POINTS: FxPoint[] = [
  { type: 'zoom', xName: 'startX', yName: 'startY', labelKey: 'fx.start' },
  { type: 'zoom', xName: 'endX', yName: 'endY', labelKey: 'fx.end' },
];

function ZoomOverlay(props: CanvasOverlayProps) {
  const { video } = useEditSession().mediaSource;
  return <FxPointOverlay {...props} points={ZOOM_POINTS} hintKey={video ? 'fx.zoomHint' : 'fx.photoZoomHint'} />;
}

const FX_OVERLAYS: Partial<Record<FxType, CanvasOverlay>> = {
  leak: { renderContent: (props) => <FxPointOverlay {...props} points={LEAK_POINTS} hintKey="fx.leakHint" /> },
  zoom: { renderContent: (props) => <ZoomOverlay {...props} /> },
};

function PresetRow({ type }: { type: FxType }) {
  const { t } = useTranslation();
  const [params, changeParams] = useFx(type);
  const presets = getFxPresets(type);
  const options = presets.map(({ name }) => ({ value: name, label: t(`fxPresets.${name}`) }));
  return (
    <ChipRow<string>
      options={[{ value: 'off', label: t('fx.off') }, ...options]}
      selectedValue={params.amount === 0 ? 'off' : (findFxPreset(type, params)?.name ?? 'custom')}
      onSelect={(value) => changeParams(presets.find(({ name }) => name === value)?.params ?? { amount: 0 })}
    />
  );
}

function FxPanel() {
  const { t } = useTranslation();
  const tier = useTier();
  const { fx } = useEditSession().editStack;
  const [type, setType] = useState<FxType>('grain');
  const isOn = (fxType: FxType) => getFxParams(fx, fxType).amount > 0;
  usePinnedOperations(useMemo(() => [type], [type]));
  useCanvasOverlay(isOn(type) ? (FX_OVERLAYS[type] ?? null) : null);

  const typeOptions = FX_TYPES.map((value) => ({
    value,
    label: t(`fx.types.${value}`),
    icon: isFxLocked(tier, value) ? Lock : undefined,
    hasChanges: isOn(value),
  }));

  return (
    <>
      <ChipRow options={typeOptions} selectedValue={type} onSelect={setType} />
      <PresetRow type={type} />
      <SliderList key={type}>
        <FxSlider type={type} name="amount" />
        {FX_OPTIONS[type]}
        {FX_SLIDERS[type].map((name) => (
          <FxSlider key={name} type={type} name={name} />
        ))}
      </SliderList>
    </>
  );
}

export const fxTool: Tool = {
  labelKey: 'fx.title',
  icon: FlaskConical,
  Panel: FxPanel,
  hasChanges: ({ fx }) => fx.some(isFxActive),
};
