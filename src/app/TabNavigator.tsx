import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TabRoutes } from '../context/routes';
import { CameraScreen } from '../features/camera/CameraScreen';
import { LibraryScreen } from '../features/library/LibraryScreen';
import { TemplatesScreen } from '../features/templates/TemplatesScreen';
import { Icon, type IconGlyph } from '../ui/Icon';
import { colors, typography } from '../ui/theme';
import { useAppLinks } from './useAppLinks';

const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator<TabRoutes>();

function getTabOptions(title: string, glyph: IconGlyph): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ focused }) => <Icon glyph={glyph} color={focused ? 'accent' : 'textMuted'} /> };
}

export function TabNavigator() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useAppLinks();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelStyle: typography.caption,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen name="Library" component={LibraryScreen} options={getTabOptions(t('tabs.library'), Images)} />
      <Tab.Screen name="Camera" component={CameraScreen} options={getTabOptions(t('tabs.camera'), Camera)} />
      <Tab.Screen
        name="Templates"
        component={TemplatesScreen}
        options={getTabOptions(t('tabs.templates'), LayoutTemplate)}
      />
    </Tab.Navigator>
  );
}
