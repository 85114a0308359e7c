import type { HostInstance } from 'react-native';

/** What the phone itself draws or says around the app. */
export interface SystemUi {
  /** For the share sheet, the file picker and text menus. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void;
  /** For Android's back, home and recents buttons. */
  setNavigationBar(scheme: 'light' | 'dark'): void;
  focusScreenReader(element: HostInstance): void;
}
