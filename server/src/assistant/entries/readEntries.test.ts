import { LIMITS, proposedLogSchema } from '@tidewren/core';
import fc from 'fast-check';
import { readEntries } from '.';

const TODAY = '2027-03-10';
const read = (message: string) => readEntries(message, TODAY);

describe('periods', () => {
  it.each([
    ['got my period', 'started'],
    ['came on this morning', 'started'],
    ['period came on at school', 'started'],
    ['the bleeding has stopped', 'ended'],
  ])('reads a start or an end: %s', (message, period) => {
    expect(read(message)).toEqual([{ date: TODAY, period }]);
  });

  it.each(["my period hasn't started", 'my period is over a week late', 'my trial period ended'])(
    'reads neither into: %s',
    message => {
      expect(read(message)).toEqual([]);
    },
  );

  it.each([
    ['light spotting', 'spotting'],
    ['flow is lighter', 'light'],
    ['bleeding heavily', 'heavy'],
  ])('reads the flow: %s', (message, flow) => {
    expect(read(message)).toEqual([{ date: TODAY, flow }]);
  });
});

describe('exercise', () => {
  it.each([
    ['forty-five minutes', 45],
    ['half an hour', 30],
    ['an hour and a half', 90],
    ['1h15', 75],
    ['1.5 hrs', 90],
  ])('reads a duration of %s', (duration, minutes) => {
    expect(read(`swam for ${duration}`)[0].exercise).toEqual([{ type: 'Swim', minutes }]);
  });

  it('gives each activity its own duration', () => {
    expect(read('20 min walk and 30 min yoga')[0].exercise).toEqual([
      { type: 'Walk', minutes: 20 },
      { type: 'Yoga', minutes: 30 },
    ]);
  });

  it('gives each duration its own day', () => {
    expect(read('ran 50 minutes yesterday and 30 today')).toEqual([
      { date: '2027-03-09', exercise: [{ type: 'Run', minutes: 50 }] },
      { date: TODAY, exercise: [{ type: 'Run', minutes: 30 }] },
    ]);
  });

  it.each(['went for a run', 'ran for 3000 minutes'])(
    'has 0 minutes with no believable duration: %s',
    message => {
      expect(read(message)[0].exercise).toEqual([{ type: 'Run', minutes: 0 }]);
    },
  );

  it('leaves out an activity that only sets the scene', () => {
    expect(read('headache for 2 hours after my run')).toEqual([
      { date: TODAY, symptomIds: ['headache'] },
    ]);
  });
});

describe('lifestyle', () => {
  it("keeps a meal in the user's own words", () => {
    expect(read('I had Jollof rice and beans for lunch today')[0].meals).toEqual([
      'Jollof rice and beans for lunch',
    ]);
  });

  it.each(['skipped lunch', 'I ate too much'])('proposes no meal for: %s', message => {
    expect(read(message)).toEqual([]);
  });

  it.each([
    ['took my pill', 'Pill'],
    ['forgot to take my pill', 'Missed pill'],
    ['took the morning after pill', 'Emergency pill'],
    ['had my coil fitted', 'IUD'],
  ])('names contraception as the catalog does: %s', (message, contraception) => {
    expect(read(message)).toEqual([{ date: TODAY, contraception }]);
  });

  it('reads travel', () => {
    expect(read('flew to Lisbon')).toEqual([{ date: TODAY, travel: true }]);
  });

  it.each([
    ['a bit stressed', 1],
    ['stressed', 2],
    ['so stressed', 3],
  ])('grades stress: %s', (message, stress) => {
    expect(read(message)).toEqual([{ date: TODAY, stress }]);
  });
});

describe('notes', () => {
  it('keeps a note as written, on the day asked for', () => {
    expect(read('add a note for yesterday: New vitamins (B12)')).toEqual([
      { date: '2027-03-09', note: 'New vitamins (B12)' },
    ]);
  });

  it('takes "make a note" before an entry as a request for the entry', () => {
    expect(read('make a note that I have cramps')).toEqual([
      { date: TODAY, symptomIds: ['cramps'] },
    ]);
  });

  it('makes no note of a question about notes', () => {
    expect(read('how do I add a note to a day?')).toEqual([]);
  });

  it('cuts a long note without splitting a character', () => {
    const start = 'x'.repeat(LIMITS.noteLength - 1);
    expect(read(`add a note: ${start}\u{1F600}`)[0].note).toBe(start);
  });
});

describe('any message', () => {
  const pieces = fc.constantFrom(
    ...`cramps,ran,ate,period started,add a note,and,since,for,to,last,the next day,tomorrow,Monday,
    days,days ago,hours,March,31st,3/8,0,2.5,99999999999,0000-00-00,?`.split(/,\s*/),
  );
  const messages = fc
    .array(fc.oneof({ arbitrary: pieces, weight: 9 }, fc.string({ unit: 'binary' })))
    .map(words => words.join(' '));

  it('gives only valid proposals', () => {
    fc.assert(
      fc.property(messages, message => {
        expect(proposedLogSchema.array().safeParse(read(message)).error).toBeUndefined();
      }),
    );
  });

  it('gives no day to come', () => {
    fc.assert(
      fc.property(messages, message => {
        expect(read(message).filter(log => log.date > TODAY)).toEqual([]);
      }),
    );
  });
});

it('takes "has ended on Saturday" for the Saturday just gone', () => {
  expect(read('my period has ended on Saturday')).toEqual([
    { date: '2027-03-06', period: 'ended' },
  ]);
});

it('keeps hours of sleep with the sleep, whatever word follows', () => {
  expect(read('slept for 13 hours straight')).toMatchObject([{ symptomIds: ['overslept'] }]);
});

it('dates an entry by a holiday', () => {
  expect(read("cramps on Valentine's Day")).toEqual([
    { date: '2027-02-14', symptomIds: ['cramps'] },
  ]);
});

it('carries "minutes" over to the next activity', () => {
  const [log] = read('ran 20 minutes then 15 of yoga');
  expect(log?.exercise).toEqual([
    { type: 'Run', minutes: 20 },
    { type: 'Yoga', minutes: 15 },
  ]);
});

it('does not take the place of another entry for exercise', () => {
  expect(read('I got my period in gym')).toEqual([{ date: '2027-03-10', period: 'started' }]);
});

it('does not take a flow that went down for a mood', () => {
  expect(read('flow was heavy yesterday, down to light today')).toEqual([
    { date: '2027-03-09', flow: 'heavy' },
    { date: '2027-03-10', flow: 'light' },
  ]);
});

it('does not take feeling pregnant for a positive test', () => {
  expect(readEntries('test says negative but I feel pregnant', '2027-03-10')).toMatchObject([
    { symptomIds: ['pregnancy_test_negative'] },
  ]);
});

it('does not take "what now" for today', () => {
  expect(readEntries('unprotected sex 2 days ago what now', '2027-03-10')).toMatchObject([
    { date: '2027-03-08' },
  ]);
});
