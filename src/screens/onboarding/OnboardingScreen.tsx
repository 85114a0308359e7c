import { CYCLE_LENGTH, PERIOD_LENGTH } from '@tidewren/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DayPicker } from '../../components/calendar/DayPicker';
import { EstimateReminder } from '../../components/EstimateReminder';
import { Button, Card, ErrorText, ListCard, Screen, Stepper } from '../../components/ui';
import { useBackButton } from '../../hooks/useBackButton';
import { describeSignInError } from '../auth/signInError';
import { ImportRow } from '../import/ImportRow';
import type { AgeAndRegion } from './AgeRegionScreen';
import { CyclePreview } from './components/CyclePreview';
import { Question } from './components/Question';
import { StepDashes } from './components/StepDashes';
import { useFinishSignUp, type SignUpAnswers } from './useFinishSignUp';

const STEPS = ['lastStart', 'defaultCycleLength', 'defaultPeriodLength'] as const;
const RANGES = { defaultCycleLength: CYCLE_LENGTH, defaultPeriodLength: PERIOD_LENGTH };

interface Props {
  person: AgeAndRegion;
  onWantsImport(wantsImport: boolean): void;
  onBack(): void;
}

export function OnboardingScreen({ person, onWantsImport, onBack }: Props) {
  const { t } = useTranslation();
  const signUp = useFinishSignUp();
  const [stepIndex, setStepIndex] = useState(0);
  const [answers, setAnswers] = useState<SignUpAnswers>({
    ...person,
    lastStart: null,
    defaultCycleLength: CYCLE_LENGTH.default,
    defaultPeriodLength: PERIOD_LENGTH.default,
  });

  const step = STEPS[stepIndex] ?? 'lastStart';
  const isLast = stepIndex === STEPS.length - 1;
  const finish = ({ wantsImport = false } = {}) => {
    onWantsImport(wantsImport);
    signUp.mutate(answers);
  };
  const goBack = () => (stepIndex === 0 ? onBack() : setStepIndex(stepIndex - 1));
  useBackButton(goBack);

  return (
    <Screen
      key={step}
      onBack={goBack}
      action={
        <Button
          compact
          kind="plain"
          label={t('onboarding.skip')}
          disabled={signUp.isPending}
          onPress={finish}
        />
      }
      footer={
        <>
          <EstimateReminder />
          {signUp.error && <ErrorText>{describeSignInError(signUp.error, t)}</ErrorText>}
          <Button
            label={t(isLast ? 'onboarding.finish' : 'common.continue')}
            busy={signUp.isPending}
            onPress={isLast ? finish : () => setStepIndex(stepIndex + 1)}
          />
        </>
      }
    >
      <StepDashes step={stepIndex + 1} count={STEPS.length} />
      <Question title={t(`onboarding.${step}.question`)} hint={t(`onboarding.${step}.hint`)} />
      {step === 'lastStart' ? (
        <DayPicker
          chosen={answers.lastStart ? { first: answers.lastStart, last: answers.lastStart } : null}
          onPick={day =>
            setAnswers({ ...answers, lastStart: day === answers.lastStart ? null : day })
          }
        />
      ) : (
        <Card>
          <Stepper
            large
            label={t(`onboarding.${step}.label`)}
            value={answers[step]}
            range={RANGES[step]}
            spell={count => t('common.days', { count })}
            onChange={length => setAnswers({ ...answers, [step]: length })}
          />
          <CyclePreview
            cycleLength={answers.defaultCycleLength}
            periodLength={answers.defaultPeriodLength}
          />
        </Card>
      )}
      <ListCard>
        <ImportRow disabled={signUp.isPending} onPress={() => finish({ wantsImport: true })} />
      </ListCard>
    </Screen>
  );
}
