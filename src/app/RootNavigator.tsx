import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { RootRoutes } from '../context/routes';
import { AccountScreen } from '../features/account/AccountScreen';
import { EditorScreen } from '../features/editor/EditorScreen';
import { BatchExportSheet } from '../features/export/BatchExportSheet';
import { ExportSheet } from '../features/export/ExportSheet';
import { InfoSheet } from '../features/info/InfoSheet';
import { ApplyLookSheet } from '../features/library/ApplyLookSheet';
import { MatchSetSheet } from '../features/library/MatchSetSheet';
import { LutManagerScreen } from '../features/luts/LutManagerScreen';
import { PaywallScreen } from '../features/paywall/PaywallScreen';
import { LicensesScreen } from '../features/settings/LicensesScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { StudioScreen } from '../features/studio/StudioScreen';
import { TemplateEditorScreen } from '../features/templates/TemplateEditorScreen';
import { colors } from '../ui/theme';
import { TabNavigator } from './TabNavigator';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.hairline,
  },
};

/** A contained modal stays inside the navigator's view, so dialogs can appear above it. */
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

/** For a full screen that can open above a sheet. */
const MODAL_OPTIONS: NativeStackNavigationOptions = { presentation: 'containedModal', animation: 'slide_from_bottom' };

/** For screens whose horizontal drags would compete with the back swipe. */
const WORKSPACE_OPTIONS: NativeStackNavigationOptions = { gestureEnabled: false };

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator() {
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="ApplyLook" component={ApplyLookSheet} options={SHEET_OPTIONS} />
        <Stack.Screen name="Editor" component={EditorScreen} options={WORKSPACE_OPTIONS} />
        <Stack.Screen name="Studio" component={StudioScreen} options={WORKSPACE_OPTIONS} />
        <Stack.Screen name="MatchSet" component={MatchSetSheet} options={SHEET_OPTIONS} />
        <Stack.Screen name="BatchExport" component={BatchExportSheet} options={SHEET_OPTIONS} />
        <Stack.Screen name="TemplateEditor" component={TemplateEditorScreen} options={WORKSPACE_OPTIONS} />
        <Stack.Screen name="Export" component={ExportSheet} options={SHEET_OPTIONS} />
        <Stack.Screen name="Info" component={InfoSheet} options={SHEET_OPTIONS} />
        <Stack.Screen name="LutManager" component={LutManagerScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} options={MODAL_OPTIONS} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
