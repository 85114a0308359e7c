import { LIMITS } from '@tidewren/core';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorText, Sheet, Text } from '../../components/ui';
import { useToday } from '../../hooks/useStores';
import { HealthWorkouts } from '../health/HealthWorkouts';
import { ContraceptionSection } from './components/ContraceptionSection';
import { ExerciseSection } from './components/ExerciseSection';
import { FlowSection } from './components/FlowSection';
import { LogHeader } from './components/LogHeader';
import { MealsSection } from './components/MealsSection';
import { NoteSection } from './components/NoteSection';
import { StressAndTravelSection } from './components/StressAndTravelSection';
import { SymptomPicker } from './components/SymptomPicker';
import { useLogForm, type LogForm, type LogFormOptions } from './useLogForm';

export function LogSheet(options: LogFormOptions) {
  const { t } = useTranslation();
  const form = useLogForm(options);
  const isFuture = form.date > useToday();
  const { note } = form.entries;

  return (
    <Sheet
      tall
      title={t('log.title')}
      onDismiss={form.dismiss}
      header={
        <LogHeader
          date={form.date}
          onGoToDay={options.proposal ? undefined : form.goToDay}
          onClose={form.dismiss}
        />
      }
      footer={
        <>
          {form.isNoteTooLong && (
            <ErrorText>
              {t('log.noteTooLong', { limit: LIMITS.noteLength, length: note.length })}
            </ErrorText>
          )}
          <Button label={t('common.save')} disabled={form.isNoteTooLong} onPress={form.save} />
        </>
      }
    >
      {isFuture ? <Text color="muted">{t('log.futureDay')}</Text> : <DayEntries form={form} />}
      <NoteSection note={note} onChange={form.change} />
    </Sheet>
  );
}

function DayEntries({ form }: { form: LogForm }) {
  const { entries, change } = form;
  // The sheet starts to slide at once; its hundred or so chips follow a frame later.
  const hasOpened = useDeferredValue(true, false);
  return (
    hasOpened && (
      <>
        <FlowSection flow={entries.flow} onChange={change} />
        <SymptomPicker
          chosen={entries.symptomIds}
          saved={form.savedSymptoms}
          onToggle={form.toggleSymptom}
        />
        <ContraceptionSection contraception={entries.contraception} onChange={change} />
        <ExerciseSection exercise={entries.exercise} onChange={change} />
        <HealthWorkouts day={form.date} />
        <MealsSection meals={entries.meals} onChange={change} />
        <StressAndTravelSection stress={entries.stress} travel={entries.travel} onChange={change} />
      </>
    )
  );
}
