import type {BottomTabNavigationOptions} from '@react-navigation/bottom-tabs';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type {LucideIcon} from 'lucide-react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {AppRoutes} from '@/shared/navigation/routes';
import {TYPOGRAPHY} from '@/shared/theme/tokens';
import {useColors} from '@/shared/theme/useColors';

const TAB_BAR_HEIGHT = 58;

export const Stack = createNativeStackNavigator<AppRoutes>();

export const STACK_OPTIONS: NativeStackNavigationOptions = {headerShown: false};

/** For a route that renders a `Sheet`. Leave such a route with `goBack` or `replace`. */
export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  contentStyle: {backgroundColor: 'transparent'},
};

export function useTabBarOptions(): BottomTabNavigationOptions {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return {
    headerShown: false,
    tabBarInactiveTintColor: colors.textSecondary,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: TYPOGRAPHY.small,
    tabBarAllowFontScaling: false,
    tabBarStyle: {height: TAB_BAR_HEIGHT + insets.bottom},
  };
}

export function createTabOptions(
  title: string,
  Glyph: LucideIcon,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({color}) => <Glyph color={color} size={24} />,
  };
}
