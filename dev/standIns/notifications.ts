import type { Notifications, PlannedNotification } from '../../src/services/notifications';

export interface MemoryNotifications extends Notifications {
  allowed: boolean;
  scheduled: PlannedNotification[];
}

export function memoryNotifications(): MemoryNotifications {
  const notifications: MemoryNotifications = {
    allowed: true,
    scheduled: [],
    requestPermission: async () => notifications.allowed,
    isAllowed: async () => notifications.allowed,
    async replaceAll(planned) {
      notifications.scheduled = planned;
    },
  };
  return notifications;
}
