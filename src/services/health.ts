import type { Day, HealthSample, HealthType } from '@tidewren/core';

/** Apple Health, read-only. */
export interface HealthSource {
  /**
   * Asks the user the first time, and must come before any read. False when access is denied or
   * restricted. iOS hides a denial of single types: those just read as empty.
   */
  requestAccess(types: HealthType[]): Promise<boolean>;
  /** Sleep comes without overlaps, steps as one total a day, and flow only where there was some. */
  read(type: HealthType, since: Day): Promise<HealthSample[]>;
}
