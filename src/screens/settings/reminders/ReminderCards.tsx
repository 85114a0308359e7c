import { LEAD_DAYS, type ReminderKind } from '@tidewren/core';
import { noop } from 'es-toolkit/function';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListCard, Stack, Stepper, SwitchRow, type Glyph } from '../../../components/ui';
import { useDates } from '../../../hooks/useDates';
import { useOverview } from '../../../hooks/useOverview';
import { useServices } from '../../../hooks/useServices';
import { usePlanReminders } from '../../../reminders/usePlanReminders';
import { useReminderSettings } from '../../../reminders/useReminderSettings';
import { SPACE } from '../../../theme';
import { TimeRow } from './TimeRow';

export function BeforePeriodCard() {
  const { t } = useTranslation(undefined, { keyPrefix: 'reminders' });
  const [{ beforePeriod: isOn, leadDays, beforePeriodTime }, change] = useReminderSettings();
  const whenNext = useWhenNext();
  return (
    <ListCard>
      <ReminderSwitch
        kind="beforePeriod"
        glyph={CalendarClock}
        hint={isOn ? whenNext : t('beforePeriodHint')}
      />
      {isOn && (
        <Stack style={styles.lead}>
          <Stepper
            label={t('lead')}
            value={leadDays}
            range={LEAD_DAYS}
            spell={count => t('leadDays', { count })}
            onChange={days => change({ leadDays: days })}
          />
        </Stack>
      )}
      {isOn && (
        <TimeRow
          title={t('timeOf.beforePeriod')}
          time={beforePeriodTime}
          onChange={time => change({ beforePeriodTime: time })}
        />
      )}
    </ListCard>
  );
}

export function DailyCard() {
  const { t } = useTranslation(undefined, { keyPrefix: 'reminders' });
  const [{ daily: isOn, dailyTime }, change] = useReminderSettings();
  return (
    <ListCard>
      <ReminderSwitch kind="daily" glyph={NotebookPen} hint={t('dailyHint')} />
      {isOn && (
        <TimeRow
          title={t('timeOf.daily')}
          time={dailyTime}
          onChange={time => change({ dailyTime: time })}
        />
      )}
    </ListCard>
  );
}

function ReminderSwitch({ kind, ...row }: { kind: ReminderKind; glyph: Glyph; hint: string }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'reminders' });
  const { notifications } = useServices();
  const [settings, change] = useReminderSettings();

  /** A refusal keeps the choice, so the reminder starts as soon as notifications are allowed. */
  async function turn(isOn: boolean) {
    if (isOn) {
      await notifications.requestPermission().catch(noop);
    }
    change({ [kind]: isOn });
  }

  return <SwitchRow {...row} label={t(kind)} value={settings[kind]} onChange={turn} />;
}

/** The day of the next reminder before a period, or why there is none. */
function useWhenNext(): string {
  const { t } = useTranslation(undefined, { keyPrefix: 'reminders' });
  const dates = useDates();
  const { estimate, pauseReason } = useOverview();
  const makePlan = usePlanReminders();
  const next = makePlan().find(({ kind }) => kind === 'beforePeriod');
  if (next) {
    return t('next', { day: dates.nearDay(next.day) });
  }
  if (pauseReason) {
    return t('noneBecause.paused');
  }
  return t(estimate ? 'noneBecause.passed' : 'noneBecause.noPeriods');
}

const styles = StyleSheet.create({
  lead: { paddingVertical: SPACE.md },
});
