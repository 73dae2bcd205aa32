import Eraser from 'lucide-react-native/icons/eraser';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useIsOnline } from '../../../context/useIsOnline';
import { isPatchLayer } from '../../../domain/editStack/patchLayer';
import type { Stroke } from '../../../domain/selection/stroke';
import { Button } from '../../../ui/Button';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import { Progress } from '../../../ui/Progress';
import { Text } from '../../../ui/Text';
import { layout, spacing } from '../../../ui/theme';
import type { CanvasOverlay } from '../../canvas/CanvasOverlay';
import { BrushOverlay } from '../../selection/BrushOverlay';
import { BrushSlider } from '../../selection/BrushSlider';
import { DEFAULT_PAINT_SETTINGS, type Brush, type BrushShape } from '../../selection/paintSettings';
import { useEditSession } from '../../session/EditSession';
import { useCanvasOverlay } from '../../session/useCanvasOverlay';
import { SliderList } from '../SliderList';
import type { Tool } from '../Tool';
import { PatchList } from './PatchList';
import { useEraser } from './useEraser';

const DEFAULT_BRUSH: Brush = { size: DEFAULT_PAINT_SETTINGS.size, softness: 0, isErasing: false };

function EraserPanel() {
  const { t } = useTranslation();
  const { showMessage } = useDialogs();
  const { mediaSource } = useEditSession();
  const isOnline = useIsOnline();
  const { progress, eraseStrokes, cancelTask } = useEraser();
  const strokes = useSharedValue<Stroke[]>([]);
  const previewShape = useSharedValue<BrushShape | null>(null);
  const [brush, setBrush] = useState(DEFAULT_BRUSH);
  // The time of the frame under the latest stroke, or null while nothing is brushed.
  const [brushedTimeMs, setBrushedTimeMs] = useState<number | null>(null);
  const isPending = progress !== null;

  const overlay = useMemo(
    (): CanvasOverlay => ({
      highlight: { selectionId: null, strokes },
      renderContent: (props) =>
        !isPending && (
          <BrushOverlay
            {...props}
            brush={brush}
            previewShape={previewShape}
            strokes={strokes}
            onStroke={() => setBrushedTimeMs(props.timeMs?.get() ?? 0)}
          />
        ),
    }),
    [strokes, brush, previewShape, isPending],
  );
  useCanvasOverlay(overlay);

  function clearStrokes(): void {
    strokes.set([]);
    setBrushedTimeMs(null);
  }

  async function eraseBrushedArea(): Promise<void> {
    if (brushedTimeMs !== null && (await eraseStrokes(strokes.get(), brushedTimeMs))) clearStrokes();
  }

  return (
    <>
      <PatchList />
      <SliderList>
        <BrushSlider
          field="size"
          shape={brush}
          previewShape={previewShape}
          onCommit={(size) => setBrush({ ...brush, size })}
        />
        <View style={styles.actions}>
          {isPending ? (
            <Progress label={t('eraser.erasing')} progress={progress} onCancel={cancelTask} />
          ) : (
            <View style={layout.row}>
              <Button label={t('eraser.clear')} disabled={brushedTimeMs === null} onPress={clearStrokes} />
              {isOnline ? (
                <Button
                  variant="primary"
                  label={t('eraser.erase')}
                  disabled={brushedTimeMs === null}
                  style={layout.fill}
                  onPress={() => void eraseBrushedArea()}
                />
              ) : (
                <Button
                  icon={WifiOff}
                  label={t('eraser.offline')}
                  style={layout.fill}
                  onPress={() => void showMessage(t('eraser.offline'), t('eraser.offlineDetail'))}
                />
              )}
            </View>
          )}
        </View>
        {mediaSource.video && (
          <Text variant="caption" color="textMuted">
            {t('eraser.videoNote')}
          </Text>
        )}
      </SliderList>
    </>
  );
}

export const eraserTool: Tool = {
  labelKey: 'eraser.title',
  icon: Eraser,
  Panel: EraserPanel,
  hasChanges: ({ layers }) => layers.some(isPatchLayer),
};

const styles = StyleSheet.create({ actions: { paddingVertical: spacing.sm } });
