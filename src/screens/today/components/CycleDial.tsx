import { isWithin, type Estimate } from '@tidewren/core';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { Badge, Stack, Text } from '../../../components/ui';
import { useLargeText } from '../../../hooks/useLargeText';
import { useOverview } from '../../../hooks/useOverview';
import { usePhaseName } from '../../../hooks/usePhaseName';
import { PhaseRing } from './PhaseRing';

const RING_SIZE = 212;

/** The ring, with the cycle day and what today is. */
export function CycleDial({ estimate }: { estimate: Estimate }) {
  const { t } = useTranslation();
  const { history, hideFertileWindow } = useOverview();
  const phaseName = usePhaseName();
  const isLargeText = useLargeText();
  const { phase, status, daysLate, cycleDay, fertileStart, fertileEnd } = estimate;
  const isFertile = !hideFertileWindow && isWithin(history.today, fertileStart, fertileEnd);

  const phaseBadge = phase !== 'unknown' && (
    <Badge tone={phase} label={t('today.phaseEstimate', { phase: phaseName(phase) })} />
  );

  return (
    <Stack gap="sm" centered>
      <PhaseRing estimate={estimate} size={RING_SIZE}>
        <Stack centered accessible role="img" aria-label={t('common.cycleDay', { day: cycleDay })}>
          <Text variant="caption" color="muted">
            {t('today.cycleDay')}
          </Text>
          <Text variant="hero">{cycleDay}</Text>
        </Stack>
        {!isLargeText && phaseBadge}
      </PhaseRing>
      {isLargeText && phaseBadge}
      {status === 'expectedToday' && <Badge tone="menstrual" label={t('today.expectedToday')} />}
      {phase === 'unknown' && (
        <Text variant="subheading" centered>
          {t('today.late', { count: daysLate })}
        </Text>
      )}
      {isFertile && <Badge tone="ovulatory" glyph={Flag} label={t('today.inFertileWindow')} />}
    </Stack>
  );
}
