import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';
import { useTier } from '../../../context/tier';
import { createCaptureStack, DEFAULT_CAMERA_SETTINGS } from '../../../domain/camera/cameraSettings';
import { DEFAULT_FX_PARAMS, getFxParams, setFxParams, type FxType } from '../../../domain/editStack/fx';
import type { PresetGrade } from '../../../domain/editStack/gradePreset';
import { isFxLocked } from '../../../domain/tier';
import { LookPicker } from '../../../editing/looks/LookPicker';
import { STRENGTH_RANGE } from '../../../editing/tools/looks/looksTool';
import { Slider } from '../../../ui/slider/Slider';
import { layout, spacing } from '../../../ui/theme';
import { Toggle } from '../Toggle';
import { useCameraSettings } from '../useCameraSettings';
import type { ViewfinderFeed } from '../useViewfinder';
import { LockedLookPicker } from './LockedLookPicker';
import { useThumbnailSource } from './useThumbnailSource';

const CAMERA_FX_TYPES: FxType[] = ['grain', 'halation'];

export function LooksPanel({
  feed: { sample, previewStrength },
  isLocked,
}: {
  feed: ViewfinderFeed;
  isLocked: boolean;
}) {
  const { t } = useTranslation();
  const [{ grade }, changeSettings] = useCameraSettings();
  const tier = useTier();
  const source = useThumbnailSource(sample);
  const changeGrade = (changes: Partial<PresetGrade>) => changeSettings({ grade: { ...grade, ...changes } });

  // A look replaces a whole preset, since the camera has no controls that could undo the rest of one.
  function selectLook(lookId: string | null) {
    const fx = grade.fx.filter(({ type }) => CAMERA_FX_TYPES.includes(type));
    changeGrade({ ...DEFAULT_CAMERA_SETTINGS.grade, lookId, fx });
  }

  function renderFxToggle(type: FxType) {
    const isOn = getFxParams(grade.fx, type).amount > 0;
    const amount = isOn ? 0 : DEFAULT_FX_PARAMS[type].amount;
    const toggleFx = () => changeGrade({ fx: setFxParams(grade.fx, type, { amount }) });
    const lockProps = isFxLocked(tier, type) && { icon: Lock, accessibilityHint: t('assets.locked') };
    return <Toggle key={type} {...lockProps} label={t(`fx.types.${type}`)} isOn={isOn} onPress={toggleFx} />;
  }

  const Picker = isLocked ? LockedLookPicker : LookPicker;
  return (
    <>
      <View style={styles.picker}>
        {source && (
          <Picker
            source={source}
            editStack={createCaptureStack(grade, null)}
            onSelect={selectLook}
            onSelectPreset={changeGrade}
          />
        )}
      </View>
      <View style={[layout.row, styles.options]}>
        {CAMERA_FX_TYPES.map(renderFxToggle)}
        {grade.lookId !== null && (
          <View style={styles.strength}>
            <Slider
              label={t('looks.strength')}
              range={STRENGTH_RANGE}
              value={grade.lookStrength}
              onDrag={(lookStrength) => {
                'worklet';
                scheduleOnRN(previewStrength, lookStrength);
              }}
              onCommit={(lookStrength) => changeGrade({ lookStrength })}
            />
          </View>
        )}
      </View>
    </>
  );
}

// The minimum height keeps the viewfinder from jumping when the first frame brings the thumbnails.
const styles = StyleSheet.create({
  picker: { minHeight: 136 },
  options: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  strength: { flex: 1, marginLeft: spacing.sm },
});
