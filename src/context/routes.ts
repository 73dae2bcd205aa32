import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ProjectFilter } from '../domain/project';
import type { BatchEdit } from '../jobs/applyLook';

export type TabRoutes = {
  Library: { batchEdit?: BatchEdit } | undefined;
  Camera: undefined;
  Templates: undefined;
};

export type RootRoutes = {
  ApplyLook: { projectIds: string[] };
  /** `filter` selects the projects that the Editor can step through. */
  Editor: { projectId: string; filter?: ProjectFilter };
  Export: { projectId: string };
  LutManager: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
};

export type ScreenProps<Route extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Route>;

export function useRootNavigation(): NativeStackNavigationProp<RootRoutes> {
  return useNavigation<NativeStackNavigationProp<RootRoutes>>();
}
