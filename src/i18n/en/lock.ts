export const lock = {
  title: 'App lock',
  hint: 'Face, fingerprint or passcode',
  prompt: {
    turnOn: 'Turn on the app lock',
    turnOff: 'Turn off the app lock',
    unlock: 'Unlock Tidewren',
  },
  notChanged: "Your phone didn't confirm it's you, so the lock was not changed.",
  needsPasscode: {
    title: 'Your phone needs a passcode',
    message:
      "The app lock uses your phone's own screen lock. Set one in your phone's settings, then try again.",
    androidVersion: 'It also needs Android 11 or later.',
    done: 'OK',
  },
  locked: 'Tidewren is locked',
  lockedHint: "Use your face, fingerprint or phone's passcode.",
  unlock: 'Unlock',
  refusal: {
    notConfirmed: "Your phone didn't confirm it's you. Try again.",
    noPasscode: "This phone has no passcode now. Set one in your phone's settings, then try again.",
  },
  stuck: {
    title: "Can't unlock?",
    message:
      'Sign out, then sign in again. That turns the lock off, and everything that has synced comes back.',
    confirm: 'Sign out',
  },
};
