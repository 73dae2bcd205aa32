import type { ComponentType } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AsyncCache } from '../domain/AsyncCache';
import { LockedCameraScreen } from '../features/camera/LockedCameraScreen';
import { createI18n } from '../i18n/createI18n';
import { openAppServices, type AppServices } from '../jobs/AppServices';
import { recoverCaptures } from '../jobs/capture/saveCapture';
import type { Services } from '../services/Services';
import { getPreference } from '../storage/preferences';
import { DialogProvider } from '../ui/dialogs/DialogProvider';
import { colors } from '../ui/theme';
import { EntitlementRefresher } from './EntitlementRefresher';
import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './RootNavigator';
import { ServicesProvider } from './ServicesProvider';

interface AppProps {
  /** The initial property with which Android's lock-screen activity mounts the camera alone. */
  isLocked?: boolean;
}

/** Returns the app's root component, running on `services`. */
export function createApp(services: Services): ComponentType<AppProps> {
  const i18n = createI18n(services.localization.getPreferredLanguages());

  async function startApp(): Promise<AppServices> {
    const appServices = await openAppServices(services);
    const language = await getPreference(appServices, 'language');
    if (language) await i18n.changeLanguage(language);
    recoverCaptures(appServices).catch((error: unknown) => console.warn('A capture waits for the next launch', error));
    return appServices;
  }

  // Android mounts the root again when it recreates the activity, and the database must be opened only once.
  const servicesCache = new AsyncCache<AppServices>(1);
  const getAppServices = () => servicesCache.getOrLoad('services', startApp);

  return function App({ isLocked = false }) {
    return (
      <GestureHandlerRootView style={styles.root}>
        <StatusBar barStyle="light-content" />
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <I18nextProvider i18n={i18n}>
            <ErrorBoundary>
              <ServicesProvider getAppServices={getAppServices}>
                <EntitlementRefresher />
                <DialogProvider>{isLocked ? <LockedCameraScreen /> : <RootNavigator />}</DialogProvider>
              </ServicesProvider>
            </ErrorBoundary>
          </I18nextProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
