import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import type { ScreenLock } from '../services/ScreenLock';

export const screenLock: ScreenLock = {
  setKeepAwake: (isKeptAwake) => (isKeptAwake ? activateKeepAwake() : deactivateKeepAwake()),
};
