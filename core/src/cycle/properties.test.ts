import fc from 'fast-check';
import { anyHistory, forAll } from '../../../dev/testing/arbitraries';
import { anOverview, aPeriod } from '../../../dev/testing/factories';
import { buildChatContext, chatContextSchema } from '../chat/context';
import { addDays, daysFromTo, daysOfMonth, monthOf } from '../days';
import { markMonth } from './calendar';
import { recentCycles } from './cycles';
import { estimateCycle } from './estimate';
import { checkPeriod, offerForFlow } from './periodEdits';
import { periodOn } from './periods';
import { phaseSpans } from './phase';
import { pastEstimates } from './trackRecord';

const anyHistoryAndPastDay = fc
  .tuple(anyHistory, fc.nat(120))
  .map(([history, daysAgo]) => [history, addDays(history.today, -daysAgo)]);

it('gives the same estimate whatever order the periods come in', () => {
  forAll(anyHistory, history => {
    const reversed = { ...history, periods: history.periods.toReversed() };

    expect(estimateCycle(reversed)).toEqual(estimateCycle(history));
  });
});

it('puts the next period inside its likely range, and the range after the last start', () => {
  forAll(anyHistory, history => {
    const { lastStart, likelyFrom, nextPeriodStart, likelyTo } = estimateCycle(history);
    const days = [lastStart, likelyFrom, nextPeriodStart, likelyTo];

    expect([...new Set(days)].sort()).toEqual(days);
  });
});

it('calls the phase menstrual exactly on the days of a period', () => {
  forAll(anyHistory, history => {
    const isPeriodDay = periodOn(history.today, history) !== undefined;

    expect(estimateCycle(history).phase === 'menstrual').toBe(isPeriodDay);
  });
});

it('gives each day of a cycle exactly one phase', () => {
  forAll(anyHistory, history => {
    for (const cycle of recentCycles(history)) {
      const days = phaseSpans(cycle).flatMap(span => daysFromTo(span.first, span.last));

      expect(days).toEqual(daysFromTo(cycle.start, addDays(cycle.nextStart, -1)));
    }
  });
});

it('fills exactly the logged period days on the calendar', () => {
  forAll(anyHistoryAndPastDay, ([history, pastDay]) => {
    const month = monthOf(pastDay);
    const estimate = estimateCycle(history);

    const marks = markMonth(month, { history, estimate, hideFertileWindow: false });

    expect(daysOfMonth(month).filter(day => marks[day] === 'period')).toEqual(
      daysOfMonth(month).filter(day => periodOn(day, history)),
    );
  });
});

it('offers for flow only a period that can be saved and covers the day', () => {
  forAll(anyHistoryAndPastDay, ([history, day]) => {
    fc.pre(!periodOn(day, history));

    const offer = offerForFlow(day, 'medium', history);

    const period = offer.period ?? aPeriod(day, offer.dates);
    expect(checkPeriod(period, history)).toBeNull();
    expect(periodOn(day, { ...history, periods: [period] })).toBe(period);
  });
});

it('shows as past estimates what the app estimated at the time', () => {
  forAll(anyHistory, history => {
    for (const { estimated, actual } of pastEstimates(history)) {
      const theDayBefore = estimateCycle({ ...history, today: addDays(actual, -1) });

      expect(estimated).toBe(theDayBefore.nextPeriodStart);
    }
  });
});

it('builds a chat context that the server accepts', () => {
  forAll(anyHistory, ({ today, periods, ...profile }) => {
    const context = buildChatContext(anOverview(today, { periods, profile }));

    expect(chatContextSchema.parse(context)).toEqual(context);
  });
});
