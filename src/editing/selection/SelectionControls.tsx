import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Selection } from '../../domain/editStack/selection';
import { ChipRow } from '../../ui/ChipRow';
import { IconButton } from '../../ui/IconButton';
import { layout, spacing } from '../../ui/theme';
import { SliderList } from '../tools/SliderList';
import { BrushControls } from './BrushControls';
import { DEFAULT_BRUSH } from './BrushOverlay';
import { SHAPE_CONTROLS } from './shapeControls';
import { usePaintQueue } from './usePaintQueue';
import { WandControls } from './WandControls';

const PAINT_MODES = ['brush', 'wand'] as const;

/** Edits any selection of the session's stack, and highlights it on the canvas. Give it the selection's id as its key. */
export function SelectionControls({ selection }: { selection: Selection }) {
  const { t } = useTranslation();
  const queuePaint = usePaintQueue(selection);
  const shape = SHAPE_CONTROLS[selection.kind];
  const modes = shape ? [shape.name, ...PAINT_MODES] : PAINT_MODES;
  const [mode, setMode] = useState(modes[0]);
  const [brush, setBrush] = useState(DEFAULT_BRUSH);
  const modeOptions = modes.map((value) => ({ value, label: t(`masks.modes.${value}`) }));

  return (
    <>
      <View style={styles.header}>
        <View style={layout.fill}>
          <ChipRow options={modeOptions} selectedValue={mode} onSelect={setMode} />
        </View>
        {mode !== shape?.name &&
          [false, true].map((isErasing) => (
            <IconButton
              key={String(isErasing)}
              role="radio"
              aria-checked={isErasing === brush.isErasing}
              label={t(isErasing ? 'masks.erase' : 'masks.add')}
              icon={isErasing ? CircleMinus : CirclePlus}
              color={isErasing === brush.isErasing ? 'accent' : 'textMuted'}
              onPress={() => setBrush({ ...brush, isErasing })}
            />
          ))}
      </View>
      <SliderList key={mode}>
        {mode === shape?.name && <shape.Controls selection={selection} />}
        {mode === 'brush' && (
          <BrushControls selection={selection} queuePaint={queuePaint} brush={brush} onBrushChange={setBrush} />
        )}
        {mode === 'wand' && <WandControls selection={selection} queuePaint={queuePaint} isErasing={brush.isErasing} />}
      </SliderList>
    </>
  );
}

const styles = StyleSheet.create({ header: { flexDirection: 'row', paddingRight: spacing.xs } });
