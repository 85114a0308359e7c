export interface PlannedNotification {
  id: string;
  title: string;
  body: string;
  at: Date;
}

/** Local notifications; nothing goes through a push service. */
export interface Notifications {
  /** Asks the user the first time. False when notifications are not allowed. */
  requestPermission(): Promise<boolean>;
  isAllowed(): Promise<boolean>;
  /** Cancels everything that was scheduled, and schedules these. iOS keeps at most 64. */
  replaceAll(planned: PlannedNotification[]): Promise<void>;
}
