import { Linking, Platform, Settings } from 'react-native';
import type { AppLinks } from '../services/Services';

const MAX_INTENT_AGE_MS = 10_000;

/** Returns the address that `OpenCameraIntent.swift` stored, if that intent caused this launch. */
function getIntentUrl(): string | null {
  if (Platform.OS !== 'ios') return null;
  const isRecent = Date.now() - Number(Settings.get('intentTimeMs')) < MAX_INTENT_AGE_MS;
  return isRecent ? String(Settings.get('intentUrl')) : null;
}

export const appLinks: AppLinks = { getLaunchUrl: async () => (await Linking.getInitialURL()) ?? getIntentUrl() };
