import { pastEstimates } from '@tidewren/core';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Badge, ListCard, ListRow, Section, Text } from '../../../components/ui';
import { useDates } from '../../../hooks/useDates';
import { useOverview } from '../../../hooks/useOverview';

/** How far off this user's earlier estimates were. */
export function PastEstimates() {
  const { t } = useTranslation(undefined, { keyPrefix: 'estimate.how' });
  const dates = useDates();
  const estimates = pastEstimates(useOverview().history);
  const inRange = estimates.filter(estimate => estimate.inLikelyRange).length;

  const spellMiss = (daysOff: number) =>
    daysOff === 0 ? t('exact') : t(daysOff < 0 ? 'early' : 'later', { count: Math.abs(daysOff) });

  return (
    <Section title={t('past')}>
      <Text color="muted">
        {estimates.length > 0
          ? t('pastSummary', { inRange, count: estimates.length })
          : t('noPast')}
      </Text>
      {estimates.length > 0 && (
        <ListCard>
          {estimates.map(({ actual, estimated, daysOff, inLikelyRange }) => (
            <ListRow
              key={actual}
              label={t('started', { day: dates.short(actual) })}
              hint={t('estimated', { day: dates.short(estimated) })}
            >
              <Badge
                tone={inLikelyRange ? 'brand' : 'warning'}
                glyph={inLikelyRange ? Check : undefined}
                label={spellMiss(daysOff)}
              />
            </ListRow>
          ))}
        </ListCard>
      )}
    </Section>
  );
}
