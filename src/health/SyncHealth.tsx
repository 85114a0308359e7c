import { useEffect } from 'react';
import { useServices } from '../hooks/useServices';
import { useHealth } from './useHealth';

/** Reads Apple Health when the app opens or comes back to the front, at most once an hour. */
export function SyncHealth() {
  const { lifecycle } = useServices();
  const { actions } = useHealth();

  useEffect(() => {
    void actions?.syncIfDue();
    return lifecycle.watch(activity => activity === 'active' && actions?.syncIfDue());
  }, [actions, lifecycle]);

  return null;
}
