import { namedDays } from './namedDays';

const WEDNESDAY = '2027-03-24';

test.each([
  ['on 20 April', '2027-04-20', '2027-04-20'],
  ['on Monday', '2027-03-29', '2027-03-29'],
  ['on the 3rd', '2027-04-03', '2027-04-03'],
  ['in two weeks', '2027-04-07', '2027-04-07'],
  ['at Christmas', '2027-12-25', '2027-12-25'],
  ['10-17 April', '2027-04-10', '2027-04-17'],
  ['this weekend', '2027-03-27', '2027-03-28'],
  ['this week', '2027-03-22', '2027-03-28'],
  ['next week', '2027-03-29', '2027-04-04'],
  ['in June', '2027-06-01', '2027-06-30'],
])('looking ahead, "%s" is %s to %s', (text, first, last) => {
  expect(namedDays(`will it come ${text}?`, WEDNESDAY, false)).toEqual({ first, last });
});

test.each([
  ['yesterday', '2027-03-23', '2027-03-23'],
  ['last night', '2027-03-23', '2027-03-23'],
  ['this morning', '2027-03-24', '2027-03-24'],
  ['on Friday', '2027-03-19', '2027-03-19'],
  ['on the 28th', '2027-02-28', '2027-02-28'],
  ['at the weekend', '2027-03-20', '2027-03-21'],
  ['last week', '2027-03-15', '2027-03-21'],
  ['in the past 3 days', '2027-03-22', '2027-03-24'],
])('looking back, "%s" is %s to %s', (text, first, last) => {
  expect(namedDays(`what did I log ${text}?`, WEDNESDAY, true)).toEqual({ first, last });
});

test.each(['bleeding for 12 days', 'I sat in the sun', 'a week before my period', 'the 2nd day'])(
  '"%s" names no day',
  text => {
    expect(namedDays(text, WEDNESDAY, false)).toBeUndefined();
  },
);
