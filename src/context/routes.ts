import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Library: undefined;
  Camera: undefined;
  Templates: undefined;
};

export type RootRoutes = {
  Editor: { projectId: string };
  Export: { projectId: string };
  Info: { projectId: string };
  LutManager: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
};

export type ScreenProps<Route extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Route>;

export function useRootNavigation(): NativeStackNavigationProp<RootRoutes> {
  return useNavigation<NativeStackNavigationProp<RootRoutes>>();
}
