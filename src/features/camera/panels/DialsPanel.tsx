import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../../context/services';
import {
  DIAL_NAMES,
  findNearestStopIndex,
  formatDialValue,
  getDialStops,
  INITIAL_DIALS,
  type DialName,
  type Dials,
} from '../../../domain/camera/dials';
import type { LiveCamera } from '../../../jobs/capture/LiveCamera';
import { ChipRow } from '../../../ui/ChipRow';
import { Slider } from '../../../ui/slider/Slider';
import { Text } from '../../../ui/Text';
import { layout, spacing } from '../../../ui/theme';
import { Toggle } from '../Toggle';

interface DialsPanelProps {
  camera: LiveCamera;
  dials: Dials;
  onChange: (dials: Dials) => void;
}

/** A slider over the stops of one dial. Dragging it leaves Auto. */
function Dial({ name, camera, dials, onChange }: DialsPanelProps & { name: DialName }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const label = t(`camera.dials.${name}`);
  const autoText = t('camera.auto');
  const stops = getDialStops(name, camera.session.capabilities.dialRanges);
  const stopIndex = findNearestStopIndex(stops, dials[name] ?? { ...INITIAL_DIALS, ...camera.getExposure() }[name]);
  const hasAuto = name !== 'exposureBias';
  const isAuto = hasAuto && dials[name] === undefined;
  const resetValue = findNearestStopIndex(stops, INITIAL_DIALS[name]);

  function previewStop(index: number) {
    haptics.playTick();
    camera.setDials({ ...dials, [name]: stops[index] });
  }

  return (
    <View style={[layout.row, styles.dial]}>
      <View style={layout.fill}>
        <Slider
          label={label}
          range={{ min: 0, max: stops.length - 1, step: 1, neutral: hasAuto ? 0 : resetValue, resetValue }}
          value={stopIndex}
          formatValue={(index) => {
            'worklet';
            return isAuto && index === stopIndex ? autoText : formatDialValue(name, stops[index]);
          }}
          onDrag={(index) => {
            'worklet';
            scheduleOnRN(previewStop, index);
          }}
          onCommit={(index) => onChange({ ...dials, [name]: stops[index] })}
        />
      </View>
      {hasAuto && (
        <Toggle
          label={autoText}
          aria-label={t('camera.autoDial', { name: label })}
          isOn={isAuto}
          onPress={() => onChange({ ...dials, [name]: isAuto ? stops[stopIndex] : undefined })}
        />
      )}
    </View>
  );
}

/** The dials that the open camera reports. */
export function DialsPanel(props: DialsPanelProps) {
  const { t } = useTranslation();
  const { dialRanges } = props.camera.session.capabilities;
  const names = DIAL_NAMES.filter((name) => getDialStops(name, dialRanges).length > 1);
  const [selectedName, setSelectedName] = useState(names.at(0));
  if (selectedName === undefined) {
    return (
      <Text color="textMuted" style={styles.dial}>
        {t('camera.noDials')}
      </Text>
    );
  }
  const options = names.map((name) => ({
    value: name,
    label: t(`camera.dialTabs.${name}`),
    hasChanges: name === 'exposureBias' ? Boolean(props.dials[name]) : props.dials[name] !== undefined,
  }));
  return (
    <>
      <ChipRow options={options} selectedValue={selectedName} onSelect={setSelectedName} />
      <Dial key={selectedName} name={selectedName} {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  dial: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
