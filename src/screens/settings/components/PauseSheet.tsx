import { PAUSE_REASONS, type PauseReason } from '@tidewren/core';
import Heart from 'lucide-react-native/icons/heart';
import Pill from 'lucide-react-native/icons/pill';
import Sprout from 'lucide-react-native/icons/sprout';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, RadioRows, Sheet, Text, useSheet } from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';

const GLYPHS = { pregnancy: Sprout, afterBirth: Heart, hormonalContraception: Pill };

export function PauseSheet() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.pause' });
  const account = useAccount();
  const { close } = useSheet();
  const [pauseReason, setPauseReason] = useState<PauseReason | null>(null);

  function pause() {
    account.changeSettings({ pauseReason });
    close();
  }

  return (
    <Sheet
      title={t('title')}
      footer={<Button label={t('confirm')} disabled={!pauseReason} onPress={pause} />}
    >
      <Text color="muted">{t('effect')}</Text>
      <RadioRows
        label={t('reason')}
        chosen={pauseReason}
        onChoose={setPauseReason}
        options={PAUSE_REASONS.map(value => ({
          value,
          label: t(`reasons.${value}`),
          glyph: GLYPHS[value],
        }))}
      />
      <Text color="muted">{t('reassurance')}</Text>
    </Sheet>
  );
}
