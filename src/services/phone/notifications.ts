import notifee, {
  AlarmType,
  AndroidVisibility,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit';
import { oneAtATime } from '../../store/oneAtATime';
import type { Notifications, PlannedNotification } from '../notifications';
import { schedulable } from './schedulable';

const CHANNEL = { id: 'reminders', name: 'Reminders', sound: 'default' };

async function isAllowed() {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return (
    authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(CHANNEL.id))
  );
}

const schedule = ({ id, title, body, at }: PlannedNotification) =>
  notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      android: {
        channelId: CHANNEL.id,
        smallIcon: 'ic_notification',
        visibility: AndroidVisibility.PRIVATE,
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: at.getTime(),
      // An inexact alarm needs no special permission, and still fires while the phone dozes.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );

async function replaceAll(planned: PlannedNotification[]) {
  await notifee.cancelTriggerNotifications();
  await notifee.createChannel(CHANNEL);
  await Promise.all(schedulable(planned, new Date()).map(schedule));
}

export function createNotifications(): Notifications {
  const inTurn = oneAtATime();
  // The library wants a handler, though a tap only has to open the app.
  notifee.onBackgroundEvent(async () => {});

  return {
    async requestPermission() {
      await notifee.requestPermission({ badge: false, carPlay: false });
      return isAllowed();
    },
    isAllowed,
    replaceAll: planned => inTurn(() => replaceAll(planned)),
  };
}
