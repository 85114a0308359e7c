import { aLog, anOverview, periodsUpTo } from '../../../dev/testing/factories';
import { TODAY } from '../../../dev/testing/today';
import { CYCLE_PHASES } from '../cycle/phase';
import { daysFromTo } from '../days';
import { phaseTips } from './phaseTips';

const A_WHOLE_PERIOD = daysFromTo('2027-02-01', '2027-02-05');
const AROUND_OVULATION = daysFromTo('2027-02-14', '2027-02-16');
const DAY_BEFORE_EACH_PERIOD = ['2027-01-31', '2027-02-28'];

const logged = (symptomIds, days, profile?) =>
  anOverview(TODAY, {
    profile,
    periods: periodsUpTo('2027-03-01', [28, 28]),
    logs: days.map(day => aLog(day, { symptomIds })),
  });
const articlesOf = tips => tips.map(tip => tip.article.id);

it('puts the article for a typical symptom first, and says why', () => {
  const [first] = phaseTips('menstrual', logged(['cramps'], A_WHOLE_PERIOD));
  expect(first).toMatchObject({ article: { id: 'cramps' }, symptomId: 'cramps' });
});

it('gives no tip for a symptom that was logged once', () => {
  const tips = phaseTips('menstrual', logged(['cramps'], ['2027-02-01']));
  expect(articlesOf(tips)).not.toContain('cramps');
});

it('counts what comes just before a period as luteal', () => {
  const tips = phaseTips('luteal', logged(['headache'], DAY_BEFORE_EACH_PERIOD));
  expect(articlesOf(tips)).toContain('headaches');
});

it('lists an article once when two symptoms share it', () => {
  const tips = phaseTips('menstrual', logged(['bloating', 'gas'], A_WHOLE_PERIOD));
  expect(articlesOf(tips)).toEqual(['bloating', 'phase-menstrual', 'eating-well']);
});

it.each(CYCLE_PHASES)('explains the %s phase to someone who logs no symptoms', phase => {
  expect(articlesOf(phaseTips(phase, logged([], [])))).toContain(`phase-${phase}`);
});

it('keeps the advice to see someone in a tip about severe pain', () => {
  const [first] = phaseTips('menstrual', logged(['severe_pain'], A_WHOLE_PERIOD));
  expect(first.text).toMatch(/doctor/);
});

it('leaves out ovulation when the fertile window is hidden', () => {
  const overview = logged(['discharge_egg_white', 'ovulation_pain'], AROUND_OVULATION, {
    hideFertileWindow: true,
  });
  expect(articlesOf(phaseTips('ovulatory', overview))).toEqual(['workouts']);
});
