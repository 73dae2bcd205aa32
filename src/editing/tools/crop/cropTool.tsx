import CropIcon from 'lucide-react-native/icons/crop';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import FlipHorizontal from 'lucide-react-native/icons/triangles-centerline-dashed-vertical';
import FlipVertical from 'lucide-react-native/icons/triangles-centerline-dashed-horizontal';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getCroppedSize, MAX_CROP_ANGLE, type Crop } from '../../../domain/editStack/crop';
import {
  flipCropHorizontally,
  flipCropVertically,
  getCropRatio,
  rotateCrop,
  setCropRatio,
} from '../../../domain/editStack/cropEditing';
import { NEUTRAL_EDIT_STACK } from '../../../domain/editStack/editStack';
import { Button } from '../../../ui/Button';
import { ChipRow } from '../../../ui/ChipRow';
import { IconButton } from '../../../ui/IconButton';
import type { SliderRange } from '../../../ui/slider/sliderRange';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import type { CanvasOverlay } from '../../canvas/CanvasOverlay';
import { useEditSession } from '../../session/EditSession';
import { EditSlider } from '../../session/EditSlider';
import { useCanvasOverlay } from '../../session/useCanvasOverlay';
import { SliderList } from '../SliderList';
import type { Tool } from '../Tool';
import { CropOverlay } from './CropOverlay';
import { findRatioName, FIXED_RATIO_NAMES, getNamedRatio, type RatioName } from './cropRatios';

const ANGLE_RANGE: SliderRange = { min: -MAX_CROP_ANGLE, max: MAX_CROP_ANGLE, step: 0.1, neutral: 0 };

const ORIENTATION_BUTTONS = [
  { labelKey: 'crop.rotate', icon: RotateCwSquare, transformCrop: rotateCrop },
  { labelKey: 'crop.flipHorizontal', icon: FlipHorizontal, transformCrop: flipCropHorizontally },
  { labelKey: 'crop.flipVertical', icon: FlipVertical, transformCrop: flipCropVertically },
] as const;

function isChangedCrop(crop: Crop): boolean {
  return Object.entries(NEUTRAL_EDIT_STACK.crop).some(([field, value]) => crop[field as keyof Crop] !== value);
}

function createCropOverlay(keepsRatio: boolean): CanvasOverlay {
  return { showsWholeSource: true, renderContent: (props) => <CropOverlay {...props} keepsRatio={keepsRatio} /> };
}

function CropPanel() {
  const { t } = useTranslation();
  const { editStack, thumbnailSource, applyChanges } = useEditSession();
  const { crop } = editStack;
  const { sourceSize } = thumbnailSource;
  const { width, height } = getCroppedSize(sourceSize, crop);
  const [chosenName, setChosenName] = useState(() =>
    crop.w * crop.h < 1 ? findRatioName(['original', ...FIXED_RATIO_NAMES], sourceSize, crop) : undefined,
  );
  // An undo or a rotation can change the ratio after it was chosen.
  const ratioName = chosenName && findRatioName([chosenName, ...FIXED_RATIO_NAMES], sourceSize, crop);
  const keepsRatio = ratioName !== undefined;
  useCanvasOverlay(useMemo(() => createCropOverlay(keepsRatio), [keepsRatio]));

  function selectRatio(name: RatioName | 'free') {
    setChosenName(name === 'free' ? undefined : name);
    if (name === 'free') return;
    // A second tap swaps landscape and portrait.
    const ratio = name === ratioName ? 1 / getCropRatio(sourceSize, crop) : getNamedRatio(name, sourceSize, crop);
    applyChanges({ crop: setCropRatio(sourceSize, crop, ratio) });
  }

  function resetCrop() {
    setChosenName(undefined);
    applyChanges({ crop: NEUTRAL_EDIT_STACK.crop });
  }

  return (
    <>
      <ChipRow<RatioName | 'free'>
        options={[
          { value: 'free', label: t('crop.free') },
          { value: 'original', label: t('crop.original') },
          ...FIXED_RATIO_NAMES.map((value) => ({ value, label: value })),
        ]}
        selectedValue={ratioName ?? 'free'}
        onSelect={selectRatio}
      />
      <SliderList>
        <View style={styles.angle}>
          <EditSlider
            label={t('crop.straighten')}
            range={ANGLE_RANGE}
            value={crop.angle}
            getChanges={(stack, angle) => {
              'worklet';
              return { crop: { ...stack.crop, angle } };
            }}
          />
        </View>
        <View style={styles.actions}>
          {ORIENTATION_BUTTONS.map(({ labelKey, icon, transformCrop }) => (
            <IconButton
              key={labelKey}
              label={t(labelKey)}
              icon={icon}
              onPress={() => applyChanges({ crop: transformCrop(crop) })}
            />
          ))}
          <Text variant="readout" color="textMuted" style={styles.size}>{`${width}×${height}`}</Text>
          <Button isCompact label={t('crop.reset')} disabled={!isChangedCrop(crop)} onPress={resetCrop} />
        </View>
      </SliderList>
    </>
  );
}

export const cropTool: Tool = {
  labelKey: 'crop.title',
  icon: CropIcon,
  Panel: CropPanel,
  hasChanges: ({ crop }) => isChangedCrop(crop),
};

const styles = StyleSheet.create({
  angle: { paddingVertical: spacing.lg },
  actions: { flexDirection: 'row', alignItems: 'center' },
  size: { flex: 1, textAlign: 'center' },
});
