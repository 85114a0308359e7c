import type { BrowserPhone } from './browserPhone';

interface Switch {
  label: string;
  apply(phone: BrowserPhone, isOn: boolean): void;
}

/** What can go wrong around the app. The workbench lists these, and journeys flip them. */
export const SWITCHES = {
  offline: {
    label: 'Offline',
    apply(phone, isOn) {
      phone.faults.offline = isOn;
      phone.network.setOnline(!isOn);
    },
  },
  slow: { label: 'Slow server', apply: (phone, isOn) => (phone.faults.slow = isOn) },
  failing: { label: 'Server errors', apply: (phone, isOn) => (phone.faults.failing = isOn) },
  tokenExpired: {
    label: 'Token expired',
    apply: (phone, isOn) => (phone.faults.tokenExpired = isOn),
  },
  background: {
    label: 'App in the background',
    apply: (phone, isOn) => phone.lifecycle.setActivity(isOn ? 'background' : 'active'),
  },
  healthDenied: {
    label: 'Apple Health denied',
    apply: (phone, isOn) => (phone.health.allowed = !isOn),
  },
  microphoneDenied: {
    label: 'Microphone denied',
    apply: (phone, isOn) => (phone.recorder.allowed = !isOn),
  },
  notificationsDenied: {
    label: 'Notifications denied',
    apply: (phone, isOn) => (phone.notifications.allowed = !isOn),
  },
  noPasscode: {
    label: 'Phone has no passcode',
    apply: (phone, isOn) => (phone.deviceLock.hasPasscode = !isOn),
  },
  unlockFails: {
    label: 'Unlocking fails',
    apply: (phone, isOn) => (phone.deviceLock.recognisesOwner = !isOn),
  },
} satisfies Record<string, Switch>;

export type SwitchName = keyof typeof SWITCHES;

export const SWITCH_NAMES = Object.keys(SWITCHES) as SwitchName[];
