import { isFromHealth, type Period } from '@tidewren/core';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { DayPicker } from '../../components/calendar/DayPicker';
import {
  Button,
  ErrorText,
  IconButton,
  ListCard,
  OptionTiles,
  Sheet,
  SheetTitle,
  SwitchRow,
  Text,
  useSheet,
} from '../../components/ui';
import { useDates } from '../../hooks/useDates';
import { useToday } from '../../hooks/useStores';
import { usePeriodForm, type PeriodEdge } from './usePeriodForm';

interface Props {
  period: Period;
  /** The date that the first tap on the calendar sets. */
  picking?: PeriodEdge;
}

/** Adds, corrects or deletes a period. */
export function PeriodSheet({ period, picking = 'start' }: Props) {
  const { t } = useTranslation();
  const dates = useDates();
  const today = useToday();
  const { close } = useSheet();
  const form = usePeriodForm(period, picking);
  const { startDate, endDate, cycleLeftOut } = form.draft;
  const title = t(form.isNew ? 'periods.add' : 'periods.edit');

  return (
    <Sheet
      tall
      title={title}
      header={
        <SheetTitle title={title} subtitle={t(`periods.pick.${form.picking}`)} onClose={close}>
          {!form.isNew && (
            <IconButton glyph={Trash} label={t('periods.delete')} onPress={form.remove} />
          )}
        </SheetTitle>
      }
      footer={
        <>
          {form.problem && <ErrorText>{t(`periods.problems.${form.problem.kind}`)}</ErrorText>}
          <Button label={t('common.save')} onPress={form.save} />
        </>
      }
    >
      <OptionTiles<PeriodEdge>
        label={t('periods.dates')}
        chosen={form.picking}
        onChoose={form.setPicking}
        options={[
          { value: 'start', label: t('periods.start', { day: dates.short(startDate) }) },
          {
            value: 'end',
            label: endDate ? t('periods.end', { day: dates.short(endDate) }) : t('periods.noEnd'),
          },
        ]}
      />
      <DayPicker chosen={{ first: startDate, last: endDate ?? today }} onPick={form.pickDay} />
      <ListCard>
        {form.isLatest && (
          <SwitchRow
            label={t('periods.ongoing')}
            value={endDate === null}
            onChange={isOngoing => form.change({ endDate: isOngoing ? null : today })}
          />
        )}
        {(!form.isLatest || period.cycleLeftOut) && (
          <SwitchRow
            label={t('periods.leaveOut')}
            hint={t('periods.leaveOutHint')}
            value={Boolean(cycleLeftOut)}
            onChange={isLeftOut => form.change({ cycleLeftOut: isLeftOut })}
          />
        )}
      </ListCard>
      {isFromHealth(form.draft) && (
        <Text variant="caption" color="muted">
          {t('periods.fromHealth')}
        </Text>
      )}
    </Sheet>
  );
}
