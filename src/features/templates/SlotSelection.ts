import { createContext } from 'react';

interface SlotSelection {
  /** The index of a filled slot. */
  slotIndex: number;
  selectSlot: (slotIndex: number) => void;
  /** Opens the whole Editor on the selected slot. */
  gradeSlot: () => void;
}

export const SlotSelectionContext = createContext<SlotSelection | null>(null);
