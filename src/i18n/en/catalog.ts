import { SYMPTOM_LABELS } from '@tidewren/core';

export const catalog = {
  symptoms: SYMPTOM_LABELS,
  categories: {
    mood: 'Mood',
    pain: 'Pain',
    digestion: 'Digestion',
    energy: 'Energy',
    skin: 'Skin and hair',
    sleep: 'Sleep',
    cravings: 'Cravings',
    discharge: 'Discharge',
    other: 'Other',
  },
  flows: { spotting: 'Spotting', light: 'Light', medium: 'Medium', heavy: 'Heavy' },
  flowEntries: {
    spotting: 'Spotting',
    light: 'Light flow',
    medium: 'Medium flow',
    heavy: 'Heavy flow',
  },
  stressLevels: { none: 'No stress', low: 'Low', some: 'Some', high: 'High' },
  stressEntries: { none: 'No stress', low: 'Low stress', some: 'Some stress', high: 'High stress' },
  exerciseEntry: '{{type}} {{minutes}} min',
  travel: 'Travel',
  note: 'Note',
  phases: {
    menstrual: 'Period',
    follicular: 'Follicular',
    ovulatory: 'Ovulatory',
    luteal: 'Luteal',
  },
};
