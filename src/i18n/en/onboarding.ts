export const onboarding = {
  ageRegion: {
    title: 'First, a little about you',
    intro:
      'The minimum age for Tidewren depends on where you live. Your country also sets the emergency numbers we show.',
    birthYear: 'Year of birth',
    birthYearFormat: 'YYYY',
    birthYearInvalid: 'Enter the year you were born, as four digits.',
    country: 'Country or region',
    chooseCountry: 'Choose your country',
    countryMissing: 'Choose where you live.',
    search: 'Search countries',
    noMatch: 'No country matches. Try its name in English.',
  },
  blocked: {
    title: 'Not just yet',
    message:
      'Where you live, Tidewren is for ages {{age}} and up. You have been signed out, and nothing about you was kept. If you have questions about periods, an adult you trust or a school nurse can help.',
    done: 'OK',
  },
  step: 'Step {{step}} of {{count}}',
  skip: 'Skip',
  finish: 'Start tracking',
  lastStart: {
    question: 'When did your last period start?',
    hint: "A good guess is fine. If you haven't had one, or don't know, just continue.",
  },
  defaultCycleLength: {
    label: 'Cycle length',
    question: 'How long is your cycle, usually?',
    hint: 'Count from the first day of one period to the first day of the next. Not sure? Leave it, and Tidewren will learn.',
  },
  defaultPeriodLength: {
    label: 'Period length',
    question: 'How many days does your period last?',
    hint: 'Count the days of bleeding. You can change this later in Settings.',
  },
};
