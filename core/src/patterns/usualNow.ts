import { isEvent, type SymptomId } from '../catalog/symptoms';
import type { CycleOverview } from '../overview';

const SUGGESTIONS = 6;

/** What this user is most likely to log today: by their phase, then by their last two weeks. */
export function usualSymptomsNow({ estimate, counts, recentLogs }: CycleOverview): SymptomId[] {
  const phase = estimate?.phase === 'unknown' ? 'luteal' : estimate?.phase;
  const inThisPhase =
    phase && counts
      ? counts.symptoms
          .filter(symptom => symptom.days[phase] > 1)
          .sort((a, b) => b.days[phase] - a.days[phase])
          .map(symptom => symptom.id)
      : [];
  const lately = recentLogs
    .flatMap(log => log.symptomIds)
    .filter(id => !isEvent(id))
    .reverse();
  return [...new Set([...inThisPhase, ...lately])].slice(0, SUGGESTIONS);
}
