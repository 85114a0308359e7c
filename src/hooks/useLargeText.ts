import { useWindowDimensions } from 'react-native';

/** True when the system's text size leaves no room for things side by side. */
export const useLargeText = (): boolean => useWindowDimensions().fontScale > 1.2;
