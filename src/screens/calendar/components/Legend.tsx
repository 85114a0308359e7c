import type { DayMark } from '@tidewren/core';
import { useTranslation } from 'react-i18next';
import { DayDisc, LogDot } from '../../../components/calendar/DayDisc';
import { Row, Text } from '../../../components/ui';
import { useOverview } from '../../../hooks/useOverview';

export function Legend() {
  const { pauseReason, hideFertileWindow } = useOverview();
  return (
    <Row wrap gap="md">
      <LegendItem mark="period" />
      {!pauseReason && <LegendItem mark="predicted" />}
      {!pauseReason && !hideFertileWindow && <LegendItem mark="fertile" />}
      <LegendItem mark="logged" />
    </Row>
  );
}

function LegendItem({ mark }: { mark: DayMark | 'logged' }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      {mark === 'logged' ? <LogDot color="outline" /> : <DayDisc mark={mark} size={13} />}
      <Text variant="small" color="muted">
        {t(`calendar.legend.${mark}`)}
      </Text>
    </Row>
  );
}
