import { isWithin, type Estimate } from '@tidewren/core';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Badge, Row, Stack, Text } from '../../../components/ui';
import { useLargeText } from '../../../hooks/useLargeText';
import { useOverview } from '../../../hooks/useOverview';
import { usePhaseName } from '../../../hooks/usePhaseName';
import { PhaseRing } from './PhaseRing';

const RING_SIZE = 212;
const SMALL_RING_SIZE = 156;

/** Below this, the full ring would push the period button off the screen. */
const HEIGHT_FOR_FULL_RING = 720;

interface Props {
  estimate: Estimate;
}

/** The ring, with the cycle day and what today is. */
export function CycleDial({ estimate }: Props) {
  const isLargeText = useLargeText();
  const isShortScreen = useWindowDimensions().height < HEIGHT_FOR_FULL_RING;

  if (isShortScreen && !isLargeText) {
    return (
      <Row>
        <PhaseRing estimate={estimate} size={SMALL_RING_SIZE}>
          <CycleDay estimate={estimate} />
        </PhaseRing>
        <Stack fill gap="sm" centered>
          <PhaseBadge estimate={estimate} />
          <Flags estimate={estimate} />
        </Stack>
      </Row>
    );
  }
  return (
    <Stack gap="sm" centered>
      <PhaseRing estimate={estimate} size={RING_SIZE}>
        <CycleDay estimate={estimate} />
        {!isLargeText && <PhaseBadge estimate={estimate} />}
      </PhaseRing>
      {isLargeText && <PhaseBadge estimate={estimate} />}
      <Flags estimate={estimate} />
    </Stack>
  );
}

function CycleDay({ estimate: { cycleDay } }: Props) {
  const { t } = useTranslation();
  return (
    <Stack centered accessible role="img" aria-label={t('common.cycleDay', { day: cycleDay })}>
      <Text variant="caption" color="muted">
        {t('today.cycleDay')}
      </Text>
      <Text variant="hero">{cycleDay}</Text>
    </Stack>
  );
}

function PhaseBadge({ estimate: { phase } }: Props) {
  const { t } = useTranslation();
  const phaseName = usePhaseName();
  return (
    phase !== 'unknown' && (
      <Badge tone={phase} label={t('today.phaseEstimate', { phase: phaseName(phase) })} />
    )
  );
}

function Flags({ estimate: { phase, status, daysLate, fertileStart, fertileEnd } }: Props) {
  const { t } = useTranslation();
  const { history, hideFertileWindow } = useOverview();
  const isFertile = !hideFertileWindow && isWithin(history.today, fertileStart, fertileEnd);
  return (
    <>
      {status === 'expectedToday' && <Badge tone="menstrual" label={t('today.expectedToday')} />}
      {phase === 'unknown' && (
        <Text variant="subheading" centered>
          {t('today.late', { count: daysLate })}
        </Text>
      )}
      {isFertile && <Badge tone="ovulatory" glyph={Flag} label={t('today.inFertileWindow')} />}
    </>
  );
}
