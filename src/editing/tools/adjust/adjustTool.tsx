import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { AdjustmentName } from '../../../domain/editStack/adjustments';
import type { EditChanges, EditStack } from '../../../domain/editStack/editStack';
import { useKelvinFormat } from '../../raw/useKelvinFormat';
import { useEditSession } from '../../session/EditSession';
import type { Tool } from '../Tool';
import { ADJUSTMENT_GROUPS } from './adjustmentGroups';
import { AdjustmentSliders } from './AdjustmentSliders';
import { WhiteBalanceButtons } from './WhiteBalanceButtons';

function getAdjustmentChanges({ adjustments }: EditStack, name: AdjustmentName, value: number): EditChanges {
  'worklet';
  return { adjustments: { ...adjustments, [name]: value } };
}

function AdjustPanel() {
  const { adjustments } = useEditSession().editStack;
  const formatKelvin = useKelvinFormat();
  return (
    <AdjustmentSliders
      groups={ADJUSTMENT_GROUPS}
      adjustments={adjustments}
      getChanges={getAdjustmentChanges}
      valueFormats={{ temp: formatKelvin }}
      groupHeaders={{ color: <WhiteBalanceButtons /> }}
    />
  );
}

export const adjustTool: Tool = {
  labelKey: 'adjust.title',
  icon: SlidersHorizontal,
  Panel: AdjustPanel,
  hasChanges: ({ adjustments }) => Object.values(adjustments).some((value) => value !== 0),
};
