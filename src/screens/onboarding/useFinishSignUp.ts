import { useMutation } from '@tanstack/react-query';
import { typicalPeriodFrom, type Day, type ProfileRequest } from '@tidewren/core';
import { useStores, useToday } from '../../hooks/useStores';
import { newPeriod } from '../periods/ownPeriod';

export interface SignUpAnswers extends ProfileRequest {
  lastStart: Day | null;
}

export function useFinishSignUp() {
  const { session } = useStores();
  const today = useToday();
  return useMutation({
    async mutationFn({ lastStart, ...profile }: SignUpAnswers) {
      await session.getState().createProfile(profile);
      if (lastStart) {
        const dates = typicalPeriodFrom(lastStart, { ...profile, today });
        session.getState().account?.savePeriod(newPeriod(dates));
      }
    },
  });
}
