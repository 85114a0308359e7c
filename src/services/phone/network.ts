import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../network';

export function createNetwork(): Network {
  // Left on, NetInfo polls a Google host to see whether the internet answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // An unknown state counts as online: the next request will tell.
    watch: onChange => NetInfo.addEventListener(state => onChange(state.isConnected !== false)),
  };
}
