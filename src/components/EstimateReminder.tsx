import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Info from 'lucide-react-native/icons/info';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { Icon, Notice, Row, Sheet, Text, Touchable, useOpenSheet } from './ui';

/** Goes wherever the fertile window or ovulation is shown. It cannot be dismissed. */
export function EstimateReminder() {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  return (
    <Touchable
      label={t('estimate.reminder')}
      accessibilityHint={t('estimate.why.hint')}
      onPress={() => openSheet(<ReasonsSheet />)}
    >
      <Row>
        <Icon glyph={Info} size={16} color="muted" />
        <Text variant="caption" color="muted">
          {t('estimate.reminder')}
        </Text>
      </Row>
    </Touchable>
  );
}

function ReasonsSheet() {
  const { t } = useTranslation();
  return (
    <Sheet title={t('estimate.why.title')}>
      <Text>{t('estimate.reminder')}</Text>
      <Notice
        glyph={CalendarDays}
        title={t('estimate.why.datesTitle')}
        message={t('estimate.why.dates')}
      />
      <Notice
        glyph={MoveHorizontal}
        title={t('estimate.why.movesTitle')}
        message={t('estimate.why.moves')}
      />
      <Notice
        glyph={Stethoscope}
        title={t('estimate.why.anyDayTitle')}
        message={t('estimate.why.anyDay')}
      />
    </Sheet>
  );
}
