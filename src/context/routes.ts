import {
  CommonActions,
  useNavigation,
  type NavigationAction,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ProjectFilter } from '../domain/project';
import type { BatchEdit } from '../jobs/applyLook';
import type { PremiumItem } from '../domain/tier';

/** The scheme through which the widgets and the lock-screen camera open a screen of the app. */
export const APP_URL_PREFIX = 'colorgrading://';

/** Why the Paywall opened: a limit of the free tier, or the premium items of the export on the route `routeKey`. */
export type PaywallReason =
  | { kind: 'photoSize' | 'videoSize' | 'clipCount' | 'captureCount'; limit: number }
  | { kind: 'premiumItems'; items: PremiumItem[]; routeKey: string };

/** The parameters of a route that renders an `ExportGate`. */
export interface ExportGateParams {
  omitsPremiumItems?: boolean;
}

export type TabRoutes = {
  Library: { batch?: { projectIds: string[]; edit: BatchEdit } } | undefined;
  Camera: undefined;
  Templates: undefined;
};

export type RootRoutes = {
  ApplyLook: { projectIds: string[] };
  BatchExport: { projectIds: string[] } & ExportGateParams;
  /** `filter` selects the projects that the Editor can step through. */
  Editor: { projectId: string; filter?: ProjectFilter };
  Account: undefined;
  /** With `isLut` the project's grade is exported as a .cube file. */
  Export: { projectId: string; isLut?: boolean } & ExportGateParams;
  Info: { projectId: string };
  Licenses: undefined;
  LutManager: undefined;
  MatchSet: { projectIds: string[] };
  Paywall: { reason: PaywallReason } | undefined;
  Settings: undefined;
  Studio: { projectId: string };
  TemplateEditor: { projectId: string };
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
};

export type ScreenProps<Route extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Route>;

export function useRootNavigation(): NativeStackNavigationProp<RootRoutes> {
  return useNavigation<NativeStackNavigationProp<RootRoutes>>();
}

/** Returns the action that makes the `ExportGate` on the route `routeKey` continue without its premium items. */
export function omitPremiumItems(routeKey: string): NavigationAction {
  return { ...CommonActions.setParams({ omitsPremiumItems: true } satisfies ExportGateParams), source: routeKey };
}
