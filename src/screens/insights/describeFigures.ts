import type { CycleFigures } from '@tidewren/core';
import type { TFunction } from 'i18next';
import type { Stat } from '../../components/ui';

/** The tiles at the top of Insights and of the summary. */
export function describeFigures(figures: CycleFigures, t: TFunction): Stat[] {
  return (['average', 'averagePeriod', 'spread'] as const).map(name => {
    const count = figures[name];
    return {
      label: t(`insights.figures.${name}`),
      value: count === null ? t('insights.figures.unknown') : t('common.days', { count }),
    };
  });
}
