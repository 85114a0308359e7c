import { NavigationBar } from '@zoontek/react-native-navigation-bar';
import { AccessibilityInfo, Appearance } from 'react-native';
import type { SystemUi } from '../systemUi';

export const systemUi: SystemUi = {
  setAppearance: appearance =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  setNavigationBar: scheme =>
    NavigationBar.setBarStyle(scheme === 'dark' ? 'light-content' : 'dark-content'),
  focusScreenReader: element => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
};
