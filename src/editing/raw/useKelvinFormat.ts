import { createContext, useContext } from 'react';
import { getAdjustedKelvin } from '../../domain/color/whiteBalance';

const KELVIN_STEP = 10;

/** The camera's white balance of the RAW file being edited. Undefined for any other source. */
export const AsShotKelvinContext = createContext<number | undefined>(undefined);

/** Returns the worklet that shows a `temp` value in kelvin, or undefined if the source has no absolute temperature. */
export function useKelvinFormat(): ((temp: number) => string) | undefined {
  const asShotKelvin = useContext(AsShotKelvinContext);
  if (asShotKelvin === undefined) return undefined;
  return (temp) => {
    'worklet';
    return `${Math.round(getAdjustedKelvin(asShotKelvin, temp) / KELVIN_STEP) * KELVIN_STEP} K`;
  };
}
