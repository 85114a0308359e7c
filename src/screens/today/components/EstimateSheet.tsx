import { CYCLES_FOR_MEDIUM_CONFIDENCE, type Estimate } from '@tidewren/core';
import { useTranslation } from 'react-i18next';
import { EstimateReminder } from '../../../components/EstimateReminder';
import { Badge, Card, Row, Section, Sheet, Text } from '../../../components/ui';
import { useDates } from '../../../hooks/useDates';
import { useOverview } from '../../../hooks/useOverview';
import { PastEstimates } from './PastEstimates';

export function EstimateSheet({ estimate }: { estimate: Estimate }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'estimate' });
  const dates = useDates();
  const { cycles, cyclesInUse, hideFertileWindow } = useOverview();
  const { cycleLength: length, cyclesUsed: count, confidence } = estimate;

  return (
    <Sheet tall title={t('how.title')} footer={<EstimateReminder />}>
      <Card>
        <Section title={t('how.nextPeriod')}>
          <Text>
            {count > 0 ? t('how.fromCycles', { count, length }) : t('how.fromDefault', { length })}
          </Text>
          <Row wrap gap="xs">
            {cyclesInUse.map(cycle => (
              <Badge
                key={cycle.start}
                tone="brand"
                label={`${dates.shortMonth(cycle.start)} · ${t('how.length', { count: cycle.length })}`}
              />
            ))}
          </Row>
          <Text>
            {t('how.sum', {
              start: dates.short(estimate.lastStart),
              length,
              next: dates.short(estimate.nextPeriodStart),
            })}
          </Text>
          <Text>
            {t('how.range', { range: dates.nearRange(estimate.likelyFrom, estimate.likelyTo) })}
          </Text>
          {cycles.some(cycle => cycle.exclusion) && (
            <Text variant="caption" color="muted">
              {t('how.skipped')}
            </Text>
          )}
        </Section>
      </Card>
      {!hideFertileWindow && estimate.daysLate === 0 && (
        <Card>
          <Section title={t('how.fertile')}>
            <Text>
              {t('how.fertileSum', {
                ovulation: dates.short(estimate.ovulation),
                range: dates.nearRange(estimate.fertileStart, estimate.fertileEnd),
              })}
            </Text>
          </Section>
        </Card>
      )}
      <Card>
        <Section title={t(`confidence.${confidence}`)}>
          <Text>{t(`how.${confidence}`, { count: CYCLES_FOR_MEDIUM_CONFIDENCE - count })}</Text>
        </Section>
      </Card>
      <PastEstimates />
    </Sheet>
  );
}
