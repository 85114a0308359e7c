import { addDays, cycleChartPage, cycleFigures, type Cycle } from '@tidewren/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { useOverview } from '../../hooks/useOverview';

/** The page of cycles that the chart shows, and the same in words. */
export function useCycleChart() {
  const { t } = useTranslation(undefined, { keyPrefix: 'insights.chart' });
  const dates = useDates();
  const { history, cyclesInUse } = useOverview();
  const [wantedPage, setWantedPage] = useState(0);
  const chart = cycleChartPage(history, wantedPage);
  const average = cycleFigures(cyclesInUse)?.average;

  function rangeOf(cycles: Cycle[]) {
    const [oldest, newest] = [cycles.at(0), cycles.at(-1)];
    return oldest && newest ? dates.span(oldest.start, addDays(newest.nextStart, -1)) : '';
  }

  const describe = ({ start, length, periodLength, endIsGuess, exclusion }: Cycle) => [
    t('spokenCycle', { start: dates.short(start), length, periodLength }),
    endIsGuess && t('guessed'),
    exclusion && t(exclusion),
  ];

  const range = rangeOf(chart.cycles);
  const spokenParts = [
    t('spoken', { range }),
    average && t('average', { count: average }),
    ...chart.cycles.flatMap(describe),
  ];

  return {
    ...chart,
    average,
    range,
    spoken: spokenParts.filter(Boolean).join('. '),
    turnTo(page: number) {
      setWantedPage(page);
      AccessibilityInfo.announceForAccessibility(rangeOf(cycleChartPage(history, page).cycles));
    },
  };
}
