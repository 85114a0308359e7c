import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../haptics';

export const haptics: Haptics = {
  success: () => trigger('notificationSuccess'),
  tap: () => trigger('impactLight'),
};
