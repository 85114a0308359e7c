import { ImportError } from '@tidewren/core';
import { ChooseFileStep } from './components/ChooseFileStep';
import { DayOrderStep } from './components/DayOrderStep';
import { PreviewStep } from './components/PreviewStep';
import { SavingStep } from './components/SavingStep';
import { useImport } from './useImport';

export function ImportScreen() {
  const { preview, error, isReading, saveStatus, progress, pick, answerDayOrder, save, startOver } =
    useImport();

  if (saveStatus !== 'idle') {
    return <SavingStep progress={progress} isDone={saveStatus === 'success'} />;
  }
  if (preview) {
    return <PreviewStep preview={preview} onConfirm={save} onBack={startOver} />;
  }
  if (error instanceof ImportError && error.cause === 'dayOrder') {
    return <DayOrderStep question={error.message} onAnswer={answerDayOrder} onBack={startOver} />;
  }
  return <ChooseFileStep error={error} isReading={isReading} onChoose={pick} />;
}
