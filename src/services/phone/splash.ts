import BootSplash from 'react-native-bootsplash';
import type { Splash } from '../splash';

export const splash: Splash = {
  hide() {
    void BootSplash.hide({ fade: true });
  },
};
