import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * While `onBack` is set, Android's back button calls it instead of leaving the screen. The latest subscription wins, so
 * a new `onBack` function keeps the existing one.
 */
export function useBackButton(onBack: (() => void) | undefined): void {
  const isEnabled = onBack !== undefined && Platform.OS === 'android';
  const handleBackPress = useEffectEvent(() => {
    onBack?.();
    return true;
  });
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => subscription.remove();
  }, [isEnabled]);
}
