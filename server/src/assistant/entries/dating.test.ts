import { daysFromTo } from '@tidewren/core';
import { readEntries } from '.';

const WEDNESDAY = '2027-03-10';
const read = (message: string) => readEntries(message, WEDNESDAY);
const daysIn = (message: string) => read(message).map(log => log.date);

it.each([
  ['cramps', '2027-03-10'],
  ['cramps last night', '2027-03-09'],
  ['cramps the day before yesterday', '2027-03-08'],
  ['cramps three days ago', '2027-03-07'],
  ['cramps on Saturday', '2027-03-06'],
  ['cramps last Wednesday', '2027-03-03'],
  ['cramps on the twenty-eighth', '2027-02-28'],
  ['cramps on 28 December', '2026-12-28'],
])('finds the day: %s', (message, day) => {
  expect(daysIn(message)).toEqual([day]);
});

it.each(['3/8', '8/3'])('reads %s in the order that passed last', date => {
  expect(daysIn(`cramps on ${date}`)).toEqual(['2027-03-08']);
});

it("gives last night's sleep to today", () => {
  expect(daysIn('slept badly last night')).toEqual([WEDNESDAY]);
});

it.each(['sat in the sun, got a headache', 'cramps are a 9/10', 'dizzy in the first lesson'])(
  'passes over what only looks like a day: %s',
  message => {
    expect(daysIn(message)).toEqual([WEDNESDAY]);
  },
);

it.each([
  "sore from Monday's workout",
  'anxious about my exam tomorrow',
  'more bloated than yesterday',
])('passes over a day that belongs to something else: %s', message => {
  expect(daysIn(message)).toEqual([WEDNESDAY]);
});

it.each([
  'log cramps for tomorrow',
  'cramps on 20 March',
  'flying to Rome on Friday',
  'yoga this Friday',
])('proposes nothing for a day to come: %s', message => {
  expect(read(message)).toEqual([]);
});

it.each(['I had cramps last month', 'cramps on February 30'])(
  'proposes nothing when there is no such day: %s',
  message => {
    expect(read(message)).toEqual([]);
  },
);

it.each([
  'cramps since Monday',
  'cramps for the last three days',
  'cramps from Monday to today',
  'cramps from 8 to 10 March',
])('proposes each day of a range: %s', message => {
  expect(daysIn(message)).toEqual(['2027-03-08', '2027-03-09', WEDNESDAY]);
});

it('keeps the last week of a long range', () => {
  expect(daysIn('cramps for 40 days')).toEqual(daysFromTo('2027-03-04', WEDNESDAY));
});

it.each([
  'cramps yesterday, headache today',
  'yesterday cramps today headache',
  'I have a headache and had cramps yesterday',
  'had cramps yesterday and I have a headache',
])('gives each symptom its own day, oldest first: %s', message => {
  expect(read(message)).toEqual([
    { date: '2027-03-09', symptomIds: ['cramps'] },
    { date: WEDNESDAY, symptomIds: ['headache'] },
  ]);
});

it.each(['cramps and a headache yesterday', 'Yesterday was rough. Cramps and a headache.'])(
  'shares one day among several symptoms: %s',
  message => {
    expect(read(message)).toEqual([{ date: '2027-03-09', symptomIds: ['cramps', 'headache'] }]);
  },
);

it('repeats a symptom for a day that follows "again"', () => {
  expect(daysIn('headache on Monday, and again today')).toEqual(['2027-03-08', WEDNESDAY]);
});

it.each(['no headache yesterday but one today', "didn't have cramps on Monday, but I do now"])(
  'finds the day of a symptom that is denied for another: %s',
  message => {
    expect(daysIn(message)).toEqual([WEDNESDAY]);
  },
);

it('follows a corrected day', () => {
  expect(daysIn('I had cramps on Monday, no wait, Sunday')).toEqual(['2027-03-07']);
});
