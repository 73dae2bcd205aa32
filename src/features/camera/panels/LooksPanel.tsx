import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';
import { createCaptureStack, DEFAULT_CAMERA_SETTINGS } from '../../../domain/camera/cameraSettings';
import { DEFAULT_FX_PARAMS, getFxParams, setFxParams, type FxType } from '../../../domain/editStack/fx';
import type { PresetGrade } from '../../../domain/editStack/gradePreset';
import { LookPicker } from '../../../editing/looks/LookPicker';
import { LookStrip, type LookSelectionProps } from '../../../editing/looks/LookStrip';
import { useLookList } from '../../../editing/looks/useLookList';
import { useLooks } from '../../../editing/looks/useLooks';
import { STRENGTH_RANGE } from '../../../editing/tools/looks/looksTool';
import { Slider } from '../../../ui/slider/Slider';
import { layout, spacing } from '../../../ui/theme';
import { Toggle } from '../Toggle';
import { useCameraSettings } from '../useCameraSettings';
import type { ViewfinderFeed } from '../useViewfinder';
import { useThumbnailSource } from './useThumbnailSource';

const CAMERA_FX_TYPES: FxType[] = ['grain', 'halation'];

/** Only selects looks. The full picker also leads to the LUT manager and deletes presets. */
function LockedLookStrip(props: LookSelectionProps) {
  const listedIds = [...useLookList('favoriteLookIds'), ...useLookList('recentLookIds')];
  return <LookStrip {...props} looks={useLooks().filter((look) => !look.premium || listedIds.includes(look.id))} />;
}

export function LooksPanel({
  feed: { sample, previewStrength },
  isLocked,
}: {
  feed: ViewfinderFeed;
  isLocked: boolean;
}) {
  const { t } = useTranslation();
  const [{ grade }, changeSettings] = useCameraSettings();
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
    return <Toggle key={type} label={t(`fx.types.${type}`)} isOn={isOn} onPress={toggleFx} />;
  }

  const pickerProps = { editStack: createCaptureStack(grade, null), onSelect: selectLook };
  return (
    <>
      <View style={isLocked ? styles.lockedStrip : styles.picker}>
        {source && isLocked && <LockedLookStrip source={source} {...pickerProps} />}
        {source && !isLocked && <LookPicker source={source} {...pickerProps} onSelectPreset={changeGrade} />}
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

// The minimum heights keep the viewfinder from jumping when the first frame brings the thumbnails.
const styles = StyleSheet.create({
  picker: { minHeight: 136 },
  lockedStrip: { minHeight: 100, paddingTop: spacing.sm },
  options: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  strength: { flex: 1, marginLeft: spacing.sm },
});
