import { createContext } from 'react';

/** Plays the haptic tick with which controls mark a neutral value, a limit or a stop. */
export const HapticTickContext = createContext<() => void>(() => undefined);
