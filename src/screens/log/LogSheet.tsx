import type { Day } from '@tidewren/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Deferred, Sheet, Text } from '../../components/ui';
import { useToday } from '../../hooks/useStores';
import { HealthWorkouts } from '../health/HealthWorkouts';
import { ContraceptionSection } from './components/ContraceptionSection';
import { ExerciseSection } from './components/ExerciseSection';
import { FlowSection } from './components/FlowSection';
import { LogHeader } from './components/LogHeader';
import { MealsSection } from './components/MealsSection';
import { NoteSection } from './components/NoteSection';
import { SaveButton } from './components/SaveButton';
import { StressAndTravelSection } from './components/StressAndTravelSection';
import { SymptomPicker } from './components/SymptomPicker';
import { DraftContext } from './draft';
import { useLogForm, type LogFormOptions } from './useLogForm';

export function LogSheet(options: LogFormOptions) {
  const { t } = useTranslation();
  const { date, draft, save, dismiss, goToDay } = useLogForm(options);
  const isFuture = date > useToday();

  return (
    <DraftContext value={draft}>
      <Sheet
        tall
        title={t('log.title')}
        onDismiss={dismiss}
        header={
          <LogHeader
            date={date}
            onGoToDay={options.proposal ? undefined : goToDay}
            onClose={dismiss}
          />
        }
        footer={<SaveButton onSave={save} />}
      >
        <Deferred>
          {isFuture ? <Text color="muted">{t('log.futureDay')}</Text> : <DayEntries date={date} />}
          <NoteSection />
        </Deferred>
      </Sheet>
    </DraftContext>
  );
}

const DayEntries = memo(({ date }: { date: Day }) => (
  <>
    <FlowSection />
    <SymptomPicker />
    <ContraceptionSection />
    <ExerciseSection />
    <HealthWorkouts day={date} />
    <MealsSection />
    <StressAndTravelSection />
  </>
));
