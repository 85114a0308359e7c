import { RULES } from './rules';

const signs = RULES.map(rule => rule.sign);
const adviceLacking = (text, chosen) =>
  chosen.map(sign => sign.advice).filter(advice => !advice.includes(text));

it('lists the most urgent rules first', () => {
  const byUrgency = ['emergency', 'today', 'soon'].flatMap(level =>
    signs.filter(sign => sign.level === level),
  );
  expect(signs).toEqual(byUrgency);
});

it('points to the local emergency number in every emergency', () => {
  const emergencies = signs.filter(sign => sign.level === 'emergency');
  expect(adviceLacking('your local emergency number now', emergencies)).toEqual([]);
});

it.each([
  ['crisis line', 'selfHarm'],
  ['support service', 'assault'],
])('offers a %s for %s', (help, kind) => {
  const ofKind = signs.filter(sign => sign.kind === kind);
  expect(adviceLacking(help, ofKind)).toEqual([]);
});

it('leaves phone numbers out of the advice', () => {
  expect(signs.map(sign => sign.advice).join()).not.toMatch(/\d{3}/);
});
