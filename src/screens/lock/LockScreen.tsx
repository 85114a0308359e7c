import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Logo } from '../../components/Logo';
import {
  Button,
  ConfirmSheet,
  ErrorText,
  Screen,
  Stack,
  Text,
  useOpenSheet,
} from '../../components/ui';
import { useBackButton } from '../../hooks/useBackButton';
import { useSignOut } from '../settings/useSignOut';
import { useLock } from './useLock';

export function LockScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'lock' });
  const lock = useLock();
  const { isActive, isAsking, shouldAsk } = useStore(lock.state);
  const { mutate: unlock, data: refusal } = useMutation({
    mutationFn: () => lock.unlock(t('prompt.unlock')),
  });
  useBackButton(BackHandler.exitApp);

  useEffect(() => {
    if (isActive && shouldAsk) {
      unlock();
    }
  }, [isActive, shouldAsk, unlock]);

  return (
    <Screen
      footer={
        <>
          <Button glyph={LockOpen} label={t('unlock')} busy={isAsking} onPress={unlock} />
          <WayOut />
        </>
      }
    >
      <Stack centered gap="lg" style={styles.middle}>
        <Logo size={80} />
        <Stack gap="xs">
          <Text variant="title" role="heading" centered>
            {t('locked')}
          </Text>
          <Text color="muted" centered>
            {t('lockedHint')}
          </Text>
        </Stack>
        {refusal && <ErrorText>{t(`refusal.${refusal}`)}</ErrorText>}
      </Stack>
    </Screen>
  );
}

function WayOut() {
  const { t } = useTranslation(undefined, { keyPrefix: 'lock.stuck' });
  const openSheet = useOpenSheet();
  const signOut = useSignOut();
  const explain = () =>
    openSheet(
      <ConfirmSheet
        glyph={KeyRound}
        title={t('title')}
        message={t('message')}
        confirmLabel={t('confirm')}
        onConfirm={signOut}
      />,
    );
  return <Button compact kind="plain" label={t('title')} onPress={explain} />;
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center' },
});
