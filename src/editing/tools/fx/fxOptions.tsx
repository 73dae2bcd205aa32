import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FILM_SIZES, GATE_FORMATS, ZOOM_EASINGS } from '../../../domain/editStack/fx';
import { Button } from '../../../ui/Button';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { SwitchRow } from '../../../ui/SwitchRow';
import { useFx } from './useFx';

function getLocalIsoDate(): string {
  const now = new Date();
  return [now.getFullYear(), now.getMonth() + 1, now.getDate()].map((part) => String(part).padStart(2, '0')).join('-');
}

function FilmSizeControl() {
  const { t } = useTranslation();
  const [params, changeParams] = useFx('grain');
  return (
    <SegmentedControl
      label={t('fx.params.filmSize')}
      options={FILM_SIZES.map((size) => ({ value: size, label: t('fx.filmSize', { size }) }))}
      selectedValue={params.filmSize}
      onSelect={(filmSize) => changeParams({ filmSize })}
    />
  );
}

function GateFormatControl() {
  const { t } = useTranslation();
  const [params, changeParams] = useFx('gate');
  return (
    <SegmentedControl
      label={t('fx.params.format')}
      options={GATE_FORMATS.map((value) => ({ value, label: t(`fx.formats.${value}`) }))}
      selectedValue={params.format}
      onSelect={(format) => changeParams({ format })}
    />
  );
}

function EasingControl() {
  const { t } = useTranslation();
  const [params, changeParams] = useFx('zoom');
  return (
    <SegmentedControl
      label={t('fx.params.easing')}
      options={ZOOM_EASINGS.map((value) => ({ value, label: t(`fx.easings.${value}`) }))}
      selectedValue={params.easing}
      onSelect={(easing) => changeParams({ easing })}
    />
  );
}

function DateStampSwitch() {
  const { t } = useTranslation();
  const [{ date }, changeParams] = useFx('vhs');
  return (
    <SwitchRow
      label={t('fx.dateStamp')}
      value={date !== null}
      onChange={(isOn) => changeParams({ date: isOn ? getLocalIsoDate() : null })}
    />
  );
}

function ShuffleButton({ type }: { type: 'gate' | 'leak' }) {
  const { t } = useTranslation();
  const [{ seed }, changeParams] = useFx(type);
  return <Button isCompact icon={Shuffle} label={t('fx.shuffle')} onPress={() => changeParams({ seed: seed + 1 })} />;
}

/** The controls of each effect that are not sliders. */
export const FX_OPTIONS: Partial<Record<string, ReactNode>> = {
  grain: <FilmSizeControl />,
  gate: (
    <>
      <GateFormatControl />
      <ShuffleButton type="gate" />
    </>
  ),
  leak: <ShuffleButton type="leak" />,
  vhs: <DateStampSwitch />,
  zoom: <EasingControl />,
};
