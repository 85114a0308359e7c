import { Linking } from 'react-native';
import type { Links } from '../links';

export const links: Links = {
  initialUrl: () => Linking.getInitialURL(),
  watch(onUrl) {
    const subscription = Linking.addEventListener('url', ({ url }) => onUrl(url));
    return () => subscription.remove();
  },
  open: url => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};
