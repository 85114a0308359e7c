import { CANNED, cannedReply } from './cannedAssistant';

const replyTo = message => cannedReply({ message, today: '2026-03-01' });

test('a question gets the plain answer', () => {
  expect(replyTo('What helps with cramps?')).toMatchObject({
    text: CANNED.answer,
    proposedLogs: [],
  });
});

test('fainting gets the emergency reply', () => {
  expect(replyTo('Bleeding a lot and I fainted')).toMatchObject({ emergency: true });
});

test('the canned transcript gets a proposal for today', () => {
  expect(replyTo(CANNED.transcript).proposedLogs).toEqual([
    { date: '2026-03-01', symptomIds: ['headache', 'tired'] },
  ]);
});
