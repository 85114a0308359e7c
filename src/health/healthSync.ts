import { addDays, addMonths, dayOfSample, HEALTH_TYPES, monthOf } from '@tidewren/core';
import type { HealthSample, HealthSettings, HealthType, Month } from '@tidewren/core';
import { differenceBy, union, without } from 'es-toolkit/array';
import type { Clock } from '../services/clock';
import type { HealthSource } from '../services/health';
import type { Account } from '../store';
import { updateHealthPeriods } from './periods';
import { replaceSamplesSince, samplesSince } from './samples';
import { healthState } from './state';

const HOUR_MS = 60 * 60 * 1000;

/** Each sync reads these months again, which is how it learns of deleted samples. */
const MONTHS_READ = 7;
const ALL_TIME = '1970-02';

export function createHealthSync(account: Account, source: HealthSource, clock: Clock) {
  const state = healthState(account);
  const isOn = (type: HealthType) => state.getState().settings.healthSyncEnabled[type];

  function changeSettings(change: Partial<HealthSettings>) {
    state.setState(({ settings }) => ({ settings: { ...settings, ...change } }));
  }

  function setEnabled(type: HealthType, isEnabled: boolean) {
    changeSettings({
      healthSyncEnabled: { ...state.getState().settings.healthSyncEnabled, [type]: isEnabled },
    });
  }

  function keep(type: HealthType, firstMonth: Month, samples: HealthSample[]) {
    replaceSamplesSince(account, type, firstMonth, samples);
    if (type === 'flow') {
      updateHealthPeriods(account, samples, clock.today());
    }
  }

  async function read(type: HealthType) {
    const firstMonth = type === 'flow' ? ALL_TIME : addMonths(monthOf(clock.today()), -MONTHS_READ);
    // The month's first night begins the evening before it.
    const samples = await source.read(type, addDays(`${firstMonth}-01`, -1));
    if (!isOn(type)) {
      return;
    }
    const restored = samplesSince(account, type, firstMonth).filter(sample => sample.isRestored);
    keep(type, firstMonth, [...differenceBy(restored, samples, dayOfSample), ...samples]);
    if (samples.length > 0) {
      state.setState(({ typesWithData }) => ({ typesWithData: union(typesWithData, [type]) }));
    }
  }

  /** Turns these types on, if Health allows it, and reads every type that is on. */
  async function sync(newTypes: readonly HealthType[] = []) {
    const types = union(HEALTH_TYPES.filter(isOn), newTypes);
    if (!(await source.requestAccess(types))) {
      state.setState({ trouble: 'denied' });
      return;
    }
    newTypes.forEach(type => setEnabled(type, true));
    try {
      await Promise.all(types.map(read));
      changeSettings({ lastHealthSyncAt: clock.now().toISOString() });
      state.setState({ trouble: null });
    } catch {
      state.setState({ trouble: 'readFailed' });
    }
  }

  return {
    sync,

    async syncIfDue() {
      const { lastHealthSyncAt } = state.getState().settings;
      // Absolute, so that a clock that was once ahead does not hold syncing up.
      const isFresh =
        lastHealthSyncAt &&
        Math.abs(clock.now().getTime() - Date.parse(lastHealthSyncAt)) < HOUR_MS;
      if (HEALTH_TYPES.some(isOn) && !isFresh) {
        await sync();
      }
    },

    turnOff(type: HealthType) {
      keep(type, ALL_TIME, []);
      setEnabled(type, false);
      state.setState(({ typesWithData }) => ({
        trouble: null,
        typesWithData: without(typesWithData, type),
      }));
    },
  };
}
