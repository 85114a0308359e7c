import { historyOf, taps, type Scenes } from './scene';

const user = historyOf(8);

export const calendarScenes: Scenes = {
  'calendar-this-month': { user, steps: taps('Calendar') },
  'calendar-next-month': { user, steps: taps('Calendar', 'Next month') },
  'calendar-no-periods': { user: {}, steps: taps('Calendar') },
  'calendar-edit-period': { user, steps: taps('Calendar', /28-day cycle/) },
  'calendar-overlap': {
    user,
    steps: taps('Calendar', 'Add a period', / 3 March/, 'Save'),
  },
};
