import { LIMITS, RECENT_DAYS } from '@tidewren/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { EstimateReminder } from '../../../components/EstimateReminder';
import { Notice, Sheet, Stack, Text } from '../../../components/ui';

export function WhatItSeesSheet() {
  const { t } = useTranslation(undefined, { keyPrefix: 'chat.sees' });
  return (
    <Sheet title={t('title')}>
      <Stack gap="sm">
        <Notice
          glyph={MessageCircle}
          title={t('messagesTitle')}
          message={t('messages', { limit: LIMITS.chatHistoryMessages })}
        />
        <Notice
          glyph={CalendarDays}
          title={t('cycleTitle')}
          message={t('cycle', { days: RECENT_DAYS })}
        />
        <Notice glyph={Mic} title={t('voiceTitle')} message={t('voice')} />
        <Notice glyph={EyeOff} tone="unknown" title={t('neverTitle')} message={t('never')} />
      </Stack>
      <Stack>
        <Text variant="caption" color="muted">
          {t('mayBeWrong')}
        </Text>
        <EstimateReminder />
      </Stack>
    </Sheet>
  );
}
