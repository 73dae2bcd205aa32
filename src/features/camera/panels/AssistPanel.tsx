import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FRAMING_GUIDES, MONITORING_AIDS, type Monitoring } from '../../../domain/camera/cameraSettings';
import { Slider } from '../../../ui/slider/Slider';
import type { SliderRange } from '../../../ui/slider/sliderRange';
import { SwitchRow } from '../../../ui/SwitchRow';
import { spacing } from '../../../ui/theme';
import { Toggle } from '../Toggle';
import { useCameraSettings } from '../useCameraSettings';

const ZEBRA_RANGE: SliderRange = { min: 50, max: 100, step: 1, neutral: 50, resetValue: 95 };

function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function AssistPanel() {
  const { t } = useTranslation();
  const [{ monitoring, savesGradedCopy }, changeSettings] = useCameraSettings();
  const { aids, guides } = monitoring;
  const changeMonitoring = (changes: Partial<Monitoring>) =>
    changeSettings({ monitoring: { ...monitoring, ...changes } });
  return (
    <View style={styles.panel}>
      <View style={styles.toggles}>
        {MONITORING_AIDS.map((aid) => (
          <Toggle
            key={aid}
            label={t(`camera.aids.${aid}`)}
            isOn={aids.includes(aid)}
            onPress={() => changeMonitoring({ aids: toggleItem(aids, aid) })}
          />
        ))}
      </View>
      <View style={styles.toggles}>
        {FRAMING_GUIDES.map((guide) => (
          <Toggle
            key={guide}
            label={guide === 'thirds' ? t('camera.thirds') : guide}
            isOn={guides.includes(guide)}
            onPress={() => changeMonitoring({ guides: toggleItem(guides, guide) })}
          />
        ))}
      </View>
      {aids.includes('zebras') && (
        <Slider
          label={t('camera.zebraThreshold')}
          range={ZEBRA_RANGE}
          value={monitoring.zebraThreshold}
          onCommit={(zebraThreshold) => changeMonitoring({ zebraThreshold })}
        />
      )}
      <SwitchRow
        label={t('camera.savesGradedCopy')}
        value={savesGradedCopy}
        onChange={(value) => changeSettings({ savesGradedCopy: value })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  toggles: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
