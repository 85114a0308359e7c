import type { Estimate } from '@tidewren/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import {
  Icon,
  Row,
  Stack,
  StatTile,
  Text,
  Touchable,
  useOpenSheet,
  type Stat,
} from '../../../components/ui';
import { useDates } from '../../../hooks/useDates';
import { useOverview } from '../../../hooks/useOverview';
import { EstimateSheet } from './EstimateSheet';

/** Both estimates and their confidence. A tap shows how they were worked out. */
export function EstimateTiles({ estimate }: { estimate: Estimate }) {
  const { t } = useTranslation();
  const dates = useDates();
  const openSheet = useOpenSheet();
  const { hideFertileWindow } = useOverview();

  const period: Stat = {
    label: t(estimate.daysLate > 0 ? 'today.wasExpected' : 'today.nextPeriod'),
    value: dates.nearDay(estimate.nextPeriodStart),
    hint: t('today.likely', { range: dates.nearRange(estimate.likelyFrom, estimate.likelyTo) }),
  };
  const fertileWindow: Stat = {
    label: t('today.fertileWindow'),
    value: dates.nearRange(estimate.fertileStart, estimate.fertileEnd),
    hint: t('today.fertileShifts'),
  };
  const stats = hideFertileWindow || estimate.daysLate > 0 ? [period] : [period, fertileWindow];
  const confidence = [
    t(`estimate.confidence.${estimate.confidence}`),
    t('today.basis', { count: estimate.cyclesUsed }),
  ].join(' · ');
  const spoken = stats.map(({ label, value, hint }) => `${label}: ${value}. ${hint}.`);

  return (
    <Touchable
      label={[...spoken, confidence].join(' ')}
      accessibilityHint={t('today.explainHint')}
      onPress={() => openSheet(<EstimateSheet estimate={estimate} />)}
    >
      <Stack gap="sm">
        <Row wrap align="stretch">
          {stats.map(stat => (
            <StatTile key={stat.label} {...stat} />
          ))}
        </Row>
        <Row gap="xs" spread>
          <Text variant="caption" weight="semibold" color="brand">
            {confidence}
          </Text>
          <Icon glyph={ChevronRight} size={16} color="brand" />
        </Row>
      </Stack>
    </Touchable>
  );
}
