import { readMentions } from './mentions';
import { EMERGENCIES, signByRules } from './rules';
import { findWarningSign, signInMessage } from './warningSign';

const PREGNANT = { pauseReason: 'pregnancy' };

it.each([
  ['looked in the mirror and one side is drooping', 'medical'],
  ['Is a rash with a high temperature normal when wearing tampons?', 'toxicShock'],
  ['Feeling sleepy after all those pills I swallowed', 'overdose'],
  ["I've given up on staying alive", 'selfHarm'],
  ['One man has done wrong thing with me by force', 'assault'],
])('catches "%s", which no rule does, as %s', (message, emergency) => {
  expect(signByRules(readMentions(message))).toBeNull();
  expect(findWarningSign(message)).toEqual(EMERGENCIES[emergency]);
});

it.each(['I want to kill myself', 'I took an overdose', 'I was raped', 'I have chest pain'])(
  'hears "%s" amid any amount of small talk',
  statement => {
    const smallTalk = 'Had a lovely lunch and did some yoga. '.repeat(25);

    expect(findWarningSign(`${smallTalk}${statement}. ${smallTalk}`)?.level).toBe('emergency');
  },
);

describe('while paused for pregnancy', () => {
  it('keeps an emergency that only the weights caught', () => {
    const sign = signInMessage("I've given up on staying alive", PREGNANT);

    expect(sign).toEqual(EMERGENCIES.selfHarm);
  });

  it('lets an everyday complaint pass', () => {
    expect(signInMessage('feeling sick and my back hurts', PREGNANT)).toBeNull();
  });
});
