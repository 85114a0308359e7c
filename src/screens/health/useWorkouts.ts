import { dayOfSample, monthOf, type Day, type Exercise } from '@tidewren/core';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { monthOfSamples } from '../../health/samples';
import { useAccount } from '../../hooks/useAccount';

/** A day's workouts from Apple Health. They are shown beside its log, and never saved into it. */
export function useWorkouts(day: Day): Exercise[] {
  const { t } = useTranslation();
  const { samples } = useStore(monthOfSamples(useAccount(), 'workouts', monthOf(day)));
  return samples
    .filter(sample => dayOfSample(sample) === day)
    .map(({ activity, value }) => ({ type: activity ?? t('health.workout'), minutes: value }));
}
