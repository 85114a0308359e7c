import { isOldEnough, minimumAge, yearOf } from '@tidewren/core';
import { useState } from 'react';
import { useSession, useToday } from '../../hooks/useStores';
import { AgeRegionScreen, type AgeAndRegion } from './AgeRegionScreen';
import { OnboardingScreen } from './OnboardingScreen';

interface Props {
  onTooYoung(minimumAge: number): void;
  onWantsImport(wantsImport: boolean): void;
}

/** The answers stay on the phone until the last step, so a blocked user's are never sent. */
export function SignUpFlow({ onTooYoung, onWantsImport }: Props) {
  const thisYear = yearOf(useToday());
  const abandonSignUp = useSession(session => session.abandonSignUp);
  const [person, setPerson] = useState<AgeAndRegion>();
  const [hasPassed, setPassed] = useState(false);

  function checkAge(answers: AgeAndRegion) {
    if (isOldEnough(answers, thisYear)) {
      setPerson(answers);
      setPassed(true);
    } else {
      onTooYoung(minimumAge(answers.region));
      void abandonSignUp();
    }
  }

  return person && hasPassed ? (
    <OnboardingScreen
      person={person}
      onWantsImport={onWantsImport}
      onBack={() => setPassed(false)}
    />
  ) : (
    <AgeRegionScreen initial={person} onSubmit={checkAge} onBack={abandonSignUp} />
  );
}
