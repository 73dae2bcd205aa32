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
import { DEFAULT_PAINT_SETTINGS, type PaintSettings } from './paintSettings';
import { SHAPE_CONTROLS } from './shapeControls';
import { usePaintQueue } from './usePaintQueue';
import { WandControls } from './WandControls';

const PAINT_MODES = ['brush', 'wand'] as const;

interface SelectionControlsProps {
  selection: Selection;
  /** With `onSettingsChange`, lets a parent keep the settings while the controls are unmounted. */
  initialSettings?: PaintSettings;
  onSettingsChange?: (settings: PaintSettings) => void;
}

/** Edits any selection of the session's stack, and highlights it on the canvas. Give it the selection's id as its key. */
export function SelectionControls({ selection, initialSettings, onSettingsChange }: SelectionControlsProps) {
  const { t } = useTranslation();
  const queuePaint = usePaintQueue(selection);
  const shape = SHAPE_CONTROLS[selection.kind];
  const modes = shape ? [shape.name, ...PAINT_MODES] : PAINT_MODES;
  const [mode, setMode] = useState(modes[0]);
  const [settings, setSettings] = useState(initialSettings ?? DEFAULT_PAINT_SETTINGS);
  const modeOptions = modes.map((value) => ({ value, label: t(`masks.modes.${value}`) }));

  function updateSettings(changes: Partial<PaintSettings>): void {
    const nextSettings = { ...settings, ...changes };
    setSettings(nextSettings);
    onSettingsChange?.(nextSettings);
  }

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
              aria-checked={isErasing === settings.isErasing}
              label={t(isErasing ? 'masks.erase' : 'masks.add')}
              icon={isErasing ? CircleMinus : CirclePlus}
              color={isErasing === settings.isErasing ? 'accent' : 'textMuted'}
              onPress={() => updateSettings({ isErasing })}
            />
          ))}
      </View>
      <SliderList key={mode}>
        {mode === shape?.name && <shape.Controls selection={selection} />}
        {mode === 'brush' && (
          <BrushControls selection={selection} queuePaint={queuePaint} brush={settings} onChange={updateSettings} />
        )}
        {mode === 'wand' && (
          <WandControls selection={selection} queuePaint={queuePaint} settings={settings} onChange={updateSettings} />
        )}
      </SliderList>
    </>
  );
}

const styles = StyleSheet.create({ header: { flexDirection: 'row', paddingRight: spacing.xs } });
