import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useIsTablet } from './useIsTablet';

/** True when a bottom tab bar, and not the caller, keeps content clear of the bottom safe area. */
export function useIsAboveTabBar(): boolean {
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const isTablet = useIsTablet();
  return isInsideTabs && !isTablet;
}
