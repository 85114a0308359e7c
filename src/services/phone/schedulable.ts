import type { PlannedNotification } from '../notifications';

const MOST_THAT_IOS_KEEPS = 64;

/** The soonest that a phone will take. A time that has passed is refused by the library. */
export const schedulable = (planned: PlannedNotification[], now: Date) =>
  planned
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at.getTime() - b.at.getTime())
    .slice(0, MOST_THAT_IOS_KEEPS);
