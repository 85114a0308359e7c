import { ESTIMATE_REMINDER } from '@tidewren/core';

export const estimate = {
  reminder: ESTIMATE_REMINDER,
  why: {
    hint: 'Explains why',
    title: 'Only an estimate',
    datesTitle: 'Tidewren only counts days',
    dates: 'It works from the dates of your periods. It cannot see when, or whether, you ovulate.',
    movesTitle: 'Ovulation moves',
    moves:
      'Even in regular cycles. When we checked this method against real cycles, ovulation fell outside the estimated window about one time in four.',
    anyDayTitle: 'Pregnancy is possible on any day',
    anyDay:
      'To avoid or plan a pregnancy, talk to a doctor, nurse or pharmacist about what suits you.',
  },
  confidence: { low: 'Low confidence', medium: 'Medium confidence' },
  how: {
    title: 'How this was worked out',
    nextPeriod: 'Next period',
    fromDefault:
      'You have no complete cycle yet, so Tidewren uses your typical length of {{length}} days.',
    fromCycles_one: 'Your last cycle was {{length}} days long.',
    fromCycles_other: 'Your last {{count}} cycles average {{length}} days.',
    length: '{{count}} days',
    sum: 'Your last period started on {{start}}. {{length}} days later is {{next}}.',
    range:
      'Cycles vary, so {{range}} is the likely range. About four periods in five start inside it.',
    skipped: 'Cycles under 15 or over 60 days, and any that you left out, are not counted.',
    fertile: 'Fertile window',
    fertileSum:
      'Ovulation is estimated 14 days before the next period, on {{ovulation}}. The window runs from five days before that to one day after: {{range}}.',
    low_one: 'One more complete cycle will raise it.',
    low_other: '{{count}} more complete cycles will raise it.',
    medium: 'This is as high as it goes: dates alone can never be certain.',
    past: 'Your earlier estimates',
    pastSummary: '{{inRange}} of {{count}} started inside the likely range.',
    noPast: 'After your next period, you will see here how close the estimate came.',
    started: 'Started {{day}}',
    estimated: 'Estimated {{day}}',
    exact: 'On the day',
    early_one: '1 day early',
    early_other: '{{count}} days early',
    later_one: '1 day later',
    later_other: '{{count}} days later',
  },
};
