import { noop } from 'es-toolkit/function';
import { useEffect } from 'react';
import { useServices } from '../hooks/useServices';

/**
 * Mounted whenever nobody is signed in. So it also covers a session that ended while the app was
 * closed, and a try that fails is made again at the next launch.
 */
export function EndReminders() {
  const { notifications } = useServices();
  useEffect(() => {
    notifications.replaceAll([]).catch(noop);
  }, [notifications]);
  return null;
}
