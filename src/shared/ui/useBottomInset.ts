import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

export function useIsTabScreen(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** The space that a screen keeps clear above the home bar. On a tab screen the tab bar does that. */
export function useBottomInset(): number {
  const {bottom} = useSafeAreaInsets();
  return useIsTabScreen() ? 0 : bottom;
}
