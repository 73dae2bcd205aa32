import type { EditChanges, EditStack } from '../../domain/editStack/editStack';
import { Slider, type SliderProps } from '../../ui/slider/Slider';
import { useEditSession } from './EditSession';

interface EditSliderProps extends Omit<SliderProps, 'onDrag' | 'onCommit'> {
  /** A worklet that returns the changes that set this slider to `value`. */
  getChanges: (editStack: EditStack, value: number) => EditChanges;
}

/** A slider that redraws the canvas from the UI thread while it is dragged, and records one undo step on release. */
export function EditSlider({ getChanges, ...props }: EditSliderProps) {
  const { editStack, liveStack, applyChanges } = useEditSession();

  function previewValue(value: number) {
    'worklet';
    liveStack.set({ ...liveStack.get(), ...getChanges(liveStack.get(), value) });
  }

  return <Slider {...props} onDrag={previewValue} onCommit={(value) => applyChanges(getChanges(editStack, value))} />;
}
