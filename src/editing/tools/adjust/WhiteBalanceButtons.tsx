import Pipette from 'lucide-react-native/icons/pipette';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../../context/services';
import type { WhiteBalance } from '../../../domain/color/whiteBalance';
import type { Point } from '../../../domain/geometry';
import { measureAutoWhiteBalance, measureNeutralPoint } from '../../../jobs/measureWhiteBalance';
import { Button } from '../../../ui/Button';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { layout } from '../../../ui/theme';
import type { CanvasOverlay } from '../../canvas/CanvasOverlay';
import { SourcePointPicker } from '../../canvas/SourcePointPicker';
import { useEditSession } from '../../session/EditSession';
import { useCanvasOverlay } from '../../session/useCanvasOverlay';

/** Auto and the neutral picker. Both only set the Temperature and Tint sliders. */
export function WhiteBalanceButtons() {
  const { t } = useTranslation();
  const services = useServices();
  const { showError } = useDialogs();
  const { editStack, liveStack, thumbnailSource: source, applyChanges } = useEditSession();
  const [isPicking, setIsPicking] = useState(false);

  const applyWhiteBalance = useCallback(
    (whiteBalance: WhiteBalance) => applyChanges({ adjustments: { ...liveStack.get().adjustments, ...whiteBalance } }),
    [applyChanges, liveStack],
  );

  const picker = useMemo((): CanvasOverlay => {
    function pickNeutral(point: Point) {
      setIsPicking(false);
      measureNeutralPoint(services, { source, editStack }, point).then(applyWhiteBalance, showError);
    }
    return {
      renderContent: (props) => (
        <SourcePointPicker {...props} hint={t('adjust.pickNeutralHint')} onPick={pickNeutral} />
      ),
    };
  }, [services, source, editStack, applyWhiteBalance, showError, t]);
  useCanvasOverlay(isPicking ? picker : null);

  function applyAuto() {
    measureAutoWhiteBalance(services, { source, editStack }).then(applyWhiteBalance, showError);
  }

  return (
    <View style={layout.row}>
      <Text variant="label" color="textMuted" style={layout.fill}>
        {t('adjust.whiteBalance')}
      </Text>
      <Button isCompact label={t('adjust.auto')} onPress={applyAuto} />
      <IconButton
        label={t('adjust.pickNeutral')}
        icon={Pipette}
        aria-selected={isPicking}
        color={isPicking ? 'accent' : 'text'}
        onPress={() => setIsPicking(!isPicking)}
      />
    </View>
  );
}
