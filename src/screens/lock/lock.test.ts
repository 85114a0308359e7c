import { createStore } from 'zustand/vanilla';
import { scriptedDeviceLock } from '../../../dev/standIns/deviceLock';
import { switchableLifecycle } from '../../../dev/standIns/lifecycle';
import { createLock } from './lock';

function aLock({ isOn }) {
  const time = { clock: 0, steady: 0 };
  const clock = { now: () => new Date(time.clock), steadyMs: () => time.steady };
  const deviceLock = scriptedDeviceLock();
  const lifecycle = switchableLifecycle();
  const lock = createLock(
    { clock, deviceLock, lifecycle },
    createStore(() => ({ isOn })),
  );
  lock.start();

  function pass(seconds, steadySeconds = seconds) {
    time.clock += seconds * 1000;
    time.steady += steadySeconds * 1000;
  }

  return {
    ...lock,
    deviceLock,
    lifecycle,
    pass,
    leaveFor(seconds, steadySeconds) {
      lifecycle.setActivity('background');
      pass(seconds, steadySeconds);
      lifecycle.setActivity('active');
    },
    isLocked: () => lock.state.getState().isLocked,
    isOn: () => lock.setting.getState().isOn,
  };
}

async function anOpenLock() {
  const lock = aLock({ isOn: true });
  await lock.unlock('Unlock');
  return lock;
}

describe('unlocking', () => {
  it('opens for the owner', async () => {
    expect((await anOpenLock()).isLocked()).toBe(false);
  });

  it.each([
    ['does not recognise the user', { recognisesOwner: false }],
    ['has lost its passcode', { hasPasscode: false }],
    ['fails', { unlock: () => Promise.reject(new Error('Keystore error')) }],
  ])('stays locked when the phone %s', async (_what, trouble) => {
    const lock = aLock({ isOn: true });
    Object.assign(lock.deviceLock, trouble);
    await lock.unlock('Unlock');
    expect(lock.isLocked()).toBe(true);
  });
});

describe('coming back', () => {
  it('stays open after 14 seconds', async () => {
    const lock = await anOpenLock();
    lock.leaveFor(14);
    expect(lock.isLocked()).toBe(false);
  });

  it('locks and asks after 15 seconds', async () => {
    const lock = await anOpenLock();
    lock.leaveFor(15);
    expect(lock.state.getState()).toMatchObject({ isLocked: true, shouldAsk: true });
  });

  it.each([
    ['the clock was set to before leaving', -3600, 5],
    ['the clock was set to just after leaving', 5, 3600],
    ['the phone slept', 3600, 5],
  ])('locks when %s', async (_when, secondsByClock, steadySeconds) => {
    const lock = await anOpenLock();
    lock.leaveFor(secondsByClock, steadySeconds);
    expect(lock.isLocked()).toBe(true);
  });

  it('counts from leaving, though the app showed in the task switcher since', async () => {
    const lock = await anOpenLock();
    lock.lifecycle.setActivity('background');
    lock.pass(60);
    lock.lifecycle.setActivity('inactive');
    lock.leaveFor(1);
    expect(lock.isLocked()).toBe(true);
  });

  it('never locks while the lock is off', () => {
    const lock = aLock({ isOn: false });
    lock.leaveFor(3600);
    expect(lock.isLocked()).toBe(false);
  });
});

describe.each(['inactive', 'background'])('a prompt that makes the app %s', activity => {
  async function answerSlowly(isOwner) {
    const lock = aLock({ isOn: true });
    lock.deviceLock.unlock = async () => {
      lock.lifecycle.setActivity(activity);
      lock.pass(30);
      return isOwner;
    };
    await lock.unlock('Unlock');
    lock.lifecycle.setActivity('active');
    return lock.state.getState();
  }

  it('does not lock the owner out again', async () => {
    expect((await answerSlowly(true)).isLocked).toBe(false);
  });

  it('does not come back once it is cancelled', async () => {
    expect((await answerSlowly(false)).shouldAsk).toBe(false);
  });
});

describe.each([
  ['turnOn', false],
  ['turnOff', true],
])('%s', (action, wasOn) => {
  it('works for the owner', async () => {
    const lock = aLock({ isOn: wasOn });
    await lock[action]('Confirm');
    expect(lock.isOn()).toBe(!wasOn);
  });

  it('changes nothing for anyone else', async () => {
    const lock = aLock({ isOn: wasOn });
    lock.deviceLock.recognisesOwner = false;
    await lock[action]('Confirm');
    expect(lock.isOn()).toBe(wasOn);
  });
});
