import { OVERLAP_MESSAGE } from '@tidewren/core';

export const periods = {
  add: 'Add a period',
  edit: 'Edit period',
  dates: 'Date to choose',
  start: 'Started {{day}}',
  end: 'Ended {{day}}',
  noEnd: 'Not ended yet',
  pick: { start: 'Tap the day it started', end: 'Tap the day it ended' },
  ongoing: 'Still going',
  leaveOut: 'Leave this cycle out of estimates',
  leaveOutHint: 'For an unusual cycle, such as one after illness. It stays in your history.',
  fromHealth:
    'From Apple Health, and kept on this phone. Saving makes it your own entry, which syncs to your account.',
  delete: 'Delete period',
  saved: 'Period saved',
  deleted: 'Period deleted',
  startedToday: 'Period started today',
  endedToday: 'Period ended today',
  changeDate: 'Change date',
  problems: {
    overlap: OVERLAP_MESSAGE,
    startsInFuture: 'A period cannot start in the future.',
    endsInFuture: 'A period cannot end in the future.',
    tooLong: 'A period cannot last a year. Check its dates.',
    endsBeforeStart: 'A period cannot end before it starts.',
  },
  resume: {
    message: 'Your last period was {{days}}. Is it still going?',
    confirm: 'Resume it',
    done: 'Period resumed',
  },
  flowOffer: {
    startTitle: 'Is this a period?',
    startMessage: 'You logged flow on {{day}}, which is not part of a period yet.',
    start: 'Start a period',
    extendTitle: 'Part of the same period?',
    extendMessage:
      'You logged flow on {{day}}, close to a period. Tidewren can extend it to that day.',
    extend: 'Extend it',
  },
};
