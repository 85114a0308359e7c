import { SYMPTOMS } from '@tidewren/core';
import { mentionedSymptoms, readEntries } from '.';

const symptomsIn = (message: string) =>
  readEntries(message, '2027-03-10').flatMap(log => log.symptomIds ?? []);

describe('wording', () => {
  // "Dry" says nothing away from its heading.
  it.each(SYMPTOMS.filter(({ id }) => id !== 'discharge_dry'))(
    'knows the label "$label"',
    ({ id, label }) => {
      expect(symptomsIn(`log ${label}`)).toEqual([id]);
    },
  );

  it.each([
    ['my head is pounding', 'headache'],
    ['throbbing in my temples', 'headache'],
    ['could murder some fries', 'craving_fried'],
    ['mucus is clear and stretchy', 'discharge_egg_white'],
  ])('pairs a topic with what is said of it: %s', (message, id) => {
    expect(symptomsIn(message)).toEqual([id]);
  });

  it.each([
    ['itchy down there', 'vaginal_itching'],
    ['leg cramps', 'muscle_aches'],
    ['swollen belly', 'bloating'],
  ])('lets the topic change what a word means: %s', (message, id) => {
    expect(symptomsIn(message)).toEqual([id]);
  });

  it('shares one pain among listed body parts', () => {
    expect(symptomsIn('my back and knees ache').sort()).toEqual(['back_pain', 'joint_pain']);
  });

  it('shares no pain with a body part that has its own word', () => {
    expect(symptomsIn('swollen ankles and my head hurts')).toEqual(['swelling', 'headache']);
  });

  it('adds severe pain to pain that is called bad', () => {
    expect(symptomsIn('cramps today, bad')).toEqual(['cramps', 'severe_pain']);
  });

  it('adds no severe pain when something else is bad', () => {
    expect(symptomsIn('cramps and really bad bloating')).toEqual(['cramps', 'bloating']);
  });

  it('finds an outcome that comes later in the message', () => {
    expect(symptomsIn('did a test, waited forever, and it was negative')).toEqual([
      'pregnancy_test_negative',
    ]);
  });

  it('keeps only the more exact of two symptoms', () => {
    expect(symptomsIn('migraine, my head is pounding')).toEqual(['migraine']);
  });

  it('reads an everyday word as a feeling when it is felt', () => {
    expect(symptomsIn('feeling a bit low')).toEqual(['sad']);
  });

  it.each(['my battery is low', 'tired of waiting', 'happy birthday', 'bought ibuprofen'])(
    'passes over a look-alike: %s',
    message => {
      expect(symptomsIn(message)).toEqual([]);
    },
  );
});

describe('typing and speech', () => {
  it.each([
    ['crmaps', 'cramps'],
    ['sooo tiiired', 'tired'],
    ['diarea', 'diarrhea'],
    ['backpain', 'back_pain'],
  ])('mends a typo: %s', (message, id) => {
    expect(symptomsIn(message)).toEqual([id]);
  });

  it.each(['floating', 'clamps', 'hired'])('leaves a real word alone: %s', message => {
    expect(symptomsIn(message)).toEqual([]);
  });

  it('reads across a filler', () => {
    expect(symptomsIn("I don't, um, have cramps")).toEqual([]);
  });

  it('follows a correction', () => {
    expect(symptomsIn("I've got cramps, sorry, I mean a headache")).toEqual(['headache']);
  });
});

describe('negation', () => {
  it.each([
    'no cramps, headache or nausea',
    "my back doesn't hurt",
    'the cramps and nausea have stopped',
    'headache: none',
  ])('proposes nothing that is denied or over: %s', message => {
    expect(symptomsIn(message)).toEqual([]);
  });

  it.each(['no cramps but tired', 'no cramps, tired', 'not sad just tired'])(
    'ends a denial with its clause: %s',
    message => {
      expect(symptomsIn(message)).toEqual(['tired']);
    },
  );

  it.each(["headache won't go away", "can't get rid of this headache"])(
    'keeps what refuses to end: %s',
    message => {
      expect(symptomsIn(message)).toEqual(['headache']);
    },
  );

  it.each([
    ['no energy', 'tired'],
    ['my appetite is gone', 'low_appetite'],
    ['struggling to focus', 'brain_fog'],
    ["didn't sleep well", 'restless_sleep'],
  ])('reads a lack as a symptom: %s', (message, id) => {
    expect(symptomsIn(message)).toEqual([id]);
  });

  it('reads no lack into "no trouble"', () => {
    expect(symptomsIn('no trouble falling asleep')).toEqual([]);
  });
});

describe('mentionedSymptoms', () => {
  it('finds symptoms in a question', () => {
    expect(mentionedSymptoms("why can't I sleep when my head hurts?")).toEqual([
      'insomnia',
      'headache',
    ]);
  });

  it('names each symptom once', () => {
    expect(mentionedSymptoms('tired, so exhausted')).toEqual(['tired']);
  });
});

it.each([
  ['had to undo my jeans', 'bloating'],
  ['the poo will not come', 'constipation'],
  ['would trade my sister for some toffee', 'craving_sweet'],
  ['craving samosas', 'craving_fried'],
  ['on my tenth wee today', 'frequent_urination'],
  ['took me until 2am to nod off', 'insomnia'],
])('knows a roundabout wording: %s', (message, id) => {
  expect(symptomsIn(message)).toEqual([id]);
});

it.each([
  'no cramps, shame about the nausea',
  'no fever according to mum, just nausea',
  "wouldn't call it heartburn, more like nausea",
])('keeps what is set against a denial: %s', message => {
  expect(symptomsIn(message)).toEqual(['nausea']);
});
