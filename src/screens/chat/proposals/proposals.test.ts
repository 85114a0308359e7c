import { screen, waitFor } from '@testing-library/react-native';
import { LIMITS } from '@tidewren/core';
import { aProposal, openChat, say } from '../../../../dev/testing/chatScreen';
import { aHistory, aLog, aPeriod } from '../../../../dev/testing/factories';
import { tap } from '../../../../dev/testing/gestures';
import { replaceReply } from '../../../../dev/testing/routeControls';
import { TODAY } from '../../../../dev/testing/today';
import { planPeriod } from './planPeriod';

const walk = { type: 'Walk', minutes: 30 };

const openProposal = (log, seed = {}) => openChat({ ...seed, messages: [aProposal(log)] });

/** The server's copy, once every card has reached it in this state. */
async function onServerOnce(state, phone) {
  await waitFor(() =>
    expect(phone.onServer().messages.every(card => card.proposalState === state)).toBe(true),
  );
  return phone.onServer();
}

it('shows a card for each day that a reply proposes', async () => {
  const proposedLogs = ['2027-03-21', TODAY].map(date => ({ date, symptomIds: ['cramps'] }));
  replaceReply('/chat', await openChat(), { text: 'Got it.', proposedLogs });
  await say('cramps since yesterday');
  expect(await screen.findByText("Add to yesterday's log?")).toBeOnTheScreen();
  expect(screen.getByText("Add to today's log?")).toBeOnTheScreen();
});

it('saves nothing from a dismissed card', async () => {
  const phone = await openProposal({ symptomIds: ['headache'] });
  await tap('Dismiss');
  expect((await onServerOnce('dismissed', phone)).logs).toEqual([]);
});

describe('Confirm', () => {
  it("adds to the day's log and removes nothing", async () => {
    const logs = [aLog(TODAY, { symptomIds: ['cramps'], note: 'Exam' })];
    const phone = await openProposal({ symptomIds: ['headache'] }, { logs });
    await tap('Confirm');
    expect((await onServerOnce('confirmed', phone)).logs).toMatchObject([
      { symptomIds: ['cramps', 'headache'], note: 'Exam', source: 'chat' },
    ]);
  });

  it('settles the card', async () => {
    await openProposal({ symptomIds: ['headache'] });
    await tap('Confirm');
    expect(screen.getByText("Saved in today's log")).toBeOnTheScreen();
    expect(screen.queryByLabelText('Confirm')).not.toBeOnTheScreen();
  });

  it('adds the same entry only once', async () => {
    const phone = await openChat({
      messages: [aProposal({ exercise: [walk] }), aProposal({ exercise: [walk] })],
    });
    await tap('Confirm');
    await tap('Confirm');
    expect((await onServerOnce('confirmed', phone)).logs).toMatchObject([{ exercise: [walk] }]);
  });

  it("is refused when the day's note has no room", async () => {
    const logs = [aLog(TODAY, { note: 'a'.repeat(LIMITS.noteLength) })];
    await openProposal({ note: 'One more thing' }, { logs });
    await tap('Confirm');
    expect(screen.getByText(/no room for this/)).toBeOnTheScreen();
    expect(screen.getByText("Add to today's log?")).toBeOnTheScreen();
  });

  it('offers a period for flow outside one', async () => {
    await openProposal({ flow: 'heavy' });
    await tap('Confirm');
    expect(screen.getByLabelText('Start a period')).toBeOnTheScreen();
  });
});

describe('Edit', () => {
  it('shows on the card what the Log sheet saved', async () => {
    await openProposal({ symptomIds: ['headache', 'tired'] });
    await tap('Edit');
    await tap('Headache');
    await tap('Save');
    expect(await screen.findByText("Saved in today's log")).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText('Headache')).not.toBeOnTheScreen());
  });

  it('still applies a proposed period', async () => {
    const phone = await openProposal({ period: 'started', flow: 'light' });
    await tap('Edit');
    await tap('Save');
    expect(await onServerOnce('confirmed', phone)).toMatchObject({
      logs: [{ flow: 'light', source: 'chat' }],
      periods: [{ startDate: TODAY }],
    });
  });
});

describe('a proposed period', () => {
  const periods = [aPeriod('2027-03-19', { endDate: null })];

  it('starts without making an empty log', async () => {
    const phone = await openProposal({ period: 'started' });
    await tap('Confirm');
    expect(await onServerOnce('confirmed', phone)).toMatchObject({
      periods: [{ startDate: TODAY, endDate: null, source: 'chat' }],
      logs: [],
    });
  });

  it('ends the open one', async () => {
    const phone = await openProposal({ period: 'ended' }, { periods });
    await tap('Confirm');
    expect((await onServerOnce('confirmed', phone)).periods).toMatchObject([{ endDate: TODAY }]);
  });

  it('says when that start is already logged', async () => {
    await openProposal({ period: 'started', date: '2027-03-19' }, { periods });
    await tap('Confirm');
    expect(screen.getByText('That period is already logged.')).toBeOnTheScreen();
  });

  it('says when it overlaps, and keeps the card open', async () => {
    await openProposal({ period: 'started' }, { periods });
    await tap('Confirm');
    expect(screen.getByText(/^Overlaps an existing period\./)).toBeOnTheScreen();
    expect(screen.getByText("Add to today's log?")).toBeOnTheScreen();
  });

  it('leaves the settled card when only the other entries were saved', async () => {
    await openProposal({ period: 'started', symptomIds: ['cramps'] }, { periods });
    await tap('Confirm');
    expect(screen.getByText("Saved in today's log")).toBeOnTheScreen();
    expect(screen.queryByText('Period started')).not.toBeOnTheScreen();
  });

  it('offers to add one when there is none to end', async () => {
    await openProposal({ period: 'ended' });
    await tap('Confirm');
    await tap('Add a period');
    expect(screen.getByLabelText('Ended 22 Mar')).toBeOnTheScreen();
  });
});

describe('planPeriod', () => {
  it('gives a start far in the past the typical length', () => {
    expect(planPeriod('started', '2027-01-10', aHistory(TODAY, [])).endDate).toBe('2027-01-14');
  });

  it.each([
    ['corrects an end that was logged', { endDate: '2027-03-05' }, '2027-03-07'],
    ['ends a long period that was left open', { endDate: null }, '2027-03-13'],
    ['ends one that was still going', { endDate: null, stillBleedingOn: '2027-03-20' }, TODAY],
  ])('%s', (_case, changes, day) => {
    const period = aPeriod('2027-03-01', changes);
    expect(planPeriod('ended', day, aHistory(TODAY, [period]))).toEqual({
      ...period,
      endDate: day,
    });
  });

  it.each([
    ['that ended over a week before', '2027-03-05', '2027-03-13'],
    ['that was left open a whole cycle ago', null, TODAY],
  ])('does not stretch a period %s', (_case, endDate, day) => {
    const history = aHistory(TODAY, [aPeriod('2027-03-01', { endDate })]);
    expect(planPeriod('ended', day, history)).toBeNull();
  });
});
