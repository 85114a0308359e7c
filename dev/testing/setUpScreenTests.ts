import { configure } from '@testing-library/react-native';

// A whole app renders slowly on a busy CI machine.
configure({ asyncUtilTimeout: 10_000 });

// The app syncs and animates in its own time, so tests wait for what the user would see, and
// React need not warn about each update that no `act` surrounds.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
