import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Spline from 'lucide-react-native/icons/spline';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  countChangedCurves,
  CURVE_CHANNELS,
  IDENTITY_CURVE,
  isIdentityCurve,
  type CurveChannel,
} from '../../../domain/editStack/curves';
import type { Point } from '../../../domain/geometry';
import type { OperationName } from '../../../render/frame';
import { IconButton } from '../../../ui/IconButton';
import { MeasuredView } from '../../../ui/MeasuredView';
import { Swatch } from '../../../ui/Swatch';
import { layout, spacing } from '../../../ui/theme';
import { useEditSession } from '../../session/EditSession';
import { usePinnedOperations } from '../../session/usePinnedOperations';
import type { Tool } from '../Tool';
import { CurveGraph } from './CurveGraph';
import { CHANNEL_COLORS } from './drawCurveGraph';

const CURVES_OPERATIONS: readonly OperationName[] = ['curves'];

function CurvesPanel() {
  const { t } = useTranslation();
  const { editStack, applyChanges } = useEditSession();
  const { curves } = editStack;
  const [channel, setChannel] = useState<CurveChannel>('rgb');
  usePinnedOperations(CURVES_OPERATIONS);

  function setPoints(points: Point[]) {
    applyChanges({ curves: { ...curves, [channel]: points } });
  }

  return (
    <View style={styles.panel}>
      <View role="radiogroup" style={layout.centered}>
        {CURVE_CHANNELS.map((option) => (
          <Swatch
            key={option}
            label={t(`curves.channels.${option}`)}
            color={CHANNEL_COLORS[option]}
            isSelected={option === channel}
            hasChanges={!isIdentityCurve(curves[option])}
            onPress={() => setChannel(option)}
          />
        ))}
      </View>
      <MeasuredView style={layout.fill}>
        {(viewSize) => <CurveGraph channel={channel} viewSize={viewSize} onCommit={setPoints} />}
      </MeasuredView>
      <IconButton
        label={t('curves.reset')}
        icon={RotateCcw}
        disabled={curves[channel].length === 2 && isIdentityCurve(curves[channel])}
        style={styles.resetButton}
        onPress={() => setPoints(IDENTITY_CURVE)}
      />
    </View>
  );
}

export const curvesTool: Tool = {
  labelKey: 'curves.title',
  icon: Spline,
  Panel: CurvesPanel,
  hasChanges: ({ curves }) => countChangedCurves(curves) > 0,
};

const styles = StyleSheet.create({
  panel: { flex: 1, flexDirection: 'row', paddingHorizontal: spacing.xs },
  resetButton: { alignSelf: 'flex-end' },
});
