import { HEALTH_TYPES } from '@tidewren/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../hooks/useAccount';
import { useServices } from '../hooks/useServices';
import { createHealthSync } from './healthSync';
import { healthState } from './state';

/** The connection to Apple Health. Its `actions` are null on a phone that has none. */
export function useHealth() {
  const account = useAccount();
  const { health, clock } = useServices();
  const state = useStore(healthState(account));
  const actions = useMemo(
    () => health && createHealthSync(account, health, clock),
    [account, health, clock],
  );
  const typesOn = HEALTH_TYPES.filter(type => state.settings.healthSyncEnabled[type]);
  return { ...state, typesOn, actions };
}
