import { useEffect, useMemo, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { z } from 'zod';
import { createStore, useStore } from 'zustand';
import { SheetHost, Stack } from '../../components/ui';
import { AccountContext } from '../../hooks/useAccount';
import { BehindLockContext } from '../../hooks/useIsBehindLock';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useStores';
import type { Account } from '../../store';
import { Cover } from './Cover';
import { createLock } from './lock';
import { LockScreen } from './LockScreen';
import { LockContext } from './useLock';

const OFF = { isOn: false };

/** A setting that cannot be read counts as on. */
const settingSchema = z.object({ isOn: z.boolean() }).catch({ isOn: true });

const settingOf = (account: Account | null) =>
  account ? account.persisted('lock', settingSchema, OFF) : createStore(() => OFF);

/** Hides its children while the app is locked or away. They stay mounted, so no draft is lost. */
export function AppLock({ children }: { children: ReactNode }) {
  const services = useServices();
  const account = useSession(session => session.account);
  const lock = useMemo(() => createLock(services, settingOf(account)), [services, account]);
  const { isOn } = useStore(lock.setting);
  const isLocked = useStore(lock.state, state => state.isLocked);
  const isAway = useStore(lock.state, state => isOn && !state.isActive);

  useEffect(() => lock.start(), [lock]);
  useEffect(() => {
    services.deviceLock.hideInTaskSwitcher(isOn);
  }, [services, isOn]);
  useEffect(() => {
    if (isAway) {
      Keyboard.dismiss();
    }
  }, [isAway]);

  return (
    <LockContext value={lock}>
      <Stack
        fill
        collapsable={false}
        aria-hidden={isLocked || isAway}
        style={isLocked && styles.unreachable}
      >
        <BehindLockContext value={isLocked}>{children}</BehindLockContext>
      </Stack>
      {isLocked ? (
        <AccountContext value={account}>
          <SheetHost>
            <LockScreen />
          </SheetHost>
        </AccountContext>
      ) : (
        isAway && <Cover />
      )}
    </LockContext>
  );
}

const styles = StyleSheet.create({
  unreachable: Platform.select({
    // On iOS, `display: 'none'` would destroy the native views and their scroll positions.
    ios: { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' },
    // Elsewhere a hardware keyboard can still tab to a control that is merely invisible.
    default: { display: 'none' },
  }),
});
