import { AppState } from 'react-native';
import type { Lifecycle } from '../lifecycle';

export const lifecycle: Lifecycle = {
  watch(onChange) {
    const subscription = AppState.addEventListener('change', state =>
      onChange(state === 'active' || state === 'inactive' ? state : 'background'),
    );
    return () => subscription.remove();
  },
};
