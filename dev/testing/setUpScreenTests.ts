import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

// A whole app renders slowly on a busy CI machine.
configure({ asyncUtilTimeout: 10_000 });

// The app syncs and animates in its own time, so tests wait for what the user would see, and
// React need not warn about each update that no `act` surrounds.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// React Native's types call a timer a number, but under Jest it is Node's.
const unref = (timer: number | NodeJS.Timeout) => (timer as NodeJS.Timeout).unref();

// react-query keeps checking on a request that a test left unanswered. That must not hold Jest open.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => unref(setTimeout(callback, delay)),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delay) => unref(setInterval(callback, delay)),
  clearInterval: timer => clearInterval(timer),
});
