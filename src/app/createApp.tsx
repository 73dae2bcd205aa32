import type { ComponentType } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AsyncCache } from '../domain/AsyncCache';
import { createI18n } from '../i18n/createI18n';
import { openAppServices, type AppServices } from '../jobs/AppServices';
import type { Services } from '../services/Services';
import { getPreference } from '../storage/preferences';
import { DialogProvider } from '../ui/dialogs/DialogProvider';
import { colors } from '../ui/theme';
import { EntitlementRefresher } from './EntitlementRefresher';
import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './RootNavigator';
import { ServicesProvider } from './ServicesProvider';

/** Returns the app's root component, running on `services`. */
export function createApp(services: Services): ComponentType {
  const i18n = createI18n(services.localization.getPreferredLanguages());

  async function startApp(): Promise<AppServices> {
    const appServices = await openAppServices(services);
    const language = await getPreference(appServices, 'language');
    if (language) await i18n.changeLanguage(language);
    return appServices;
  }

  // Android mounts the root again when it recreates the activity, and the database must be opened only once.
  const servicesCache = new AsyncCache<AppServices>(1);
  const getAppServices = () => servicesCache.getOrLoad('services', startApp);

  return function App() {
    return (
      <GestureHandlerRootView style={styles.root}>
        <StatusBar barStyle="light-content" />
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <I18nextProvider i18n={i18n}>
            <ErrorBoundary>
              <ServicesProvider getAppServices={getAppServices}>
                <EntitlementRefresher />
                <DialogProvider>
                  <RootNavigator />
                </DialogProvider>
              </ServicesProvider>
            </ErrorBoundary>
          </I18nextProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
