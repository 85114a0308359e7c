import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import {
  Button,
  Sheet,
  Statement,
  SwitchRow,
  Text,
  useOpenSheet,
  useSheet,
  useToast,
} from '../../components/ui';
import { useLock } from './useLock';

/** The switch in Settings. */
export function LockRow() {
  const { t } = useTranslation(undefined, { keyPrefix: 'lock' });
  const lock = useLock();
  const openSheet = useOpenSheet();
  const toast = useToast();
  const { isOn } = useStore(lock.setting);
  const isAsking = useStore(lock.state, state => state.isAsking);

  async function turn(on: boolean) {
    const refusal = await (on
      ? lock.turnOn(t('prompt.turnOn'))
      : lock.turnOff(t('prompt.turnOff')));
    if (refusal === 'noPasscode') {
      openSheet(<NeedsPasscodeSheet />);
    } else if (refusal) {
      toast({ message: t('notChanged'), isError: true });
    }
  }

  return (
    <SwitchRow
      glyph={Lock}
      label={t('title')}
      hint={t('hint')}
      value={isOn}
      disabled={isAsking}
      onChange={turn}
    />
  );
}

function NeedsPasscodeSheet() {
  const { t } = useTranslation(undefined, { keyPrefix: 'lock.needsPasscode' });
  const { close, titleRef } = useSheet();
  return (
    <Sheet title={t('title')} header={null} footer={<Button label={t('done')} onPress={close} />}>
      <Statement titleRef={titleRef} glyph={KeyRound} title={t('title')} message={t('message')}>
        {Platform.OS === 'android' && (
          <Text color="muted" centered>
            {t('androidVersion')}
          </Text>
        )}
      </Statement>
    </Sheet>
  );
}
