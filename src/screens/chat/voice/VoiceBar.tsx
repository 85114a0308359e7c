import { LIMITS } from '@tidewren/core';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton, Row, Text } from '../../../components/ui';
import { SPACE, TOUCH_SIZE, useColors, type ToneName } from '../../../theme';
import type { Dictation } from './useDictation';

const SECONDS_OF_WARNING = 10;
const BAR = { width: 3, tallest: 26 };

/** Takes the text box's place from the start of a recording until its words arrive. */
export function VoiceBar({ dictation }: { dictation: Dictation }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'chat.voice' });
  const { stage, grip, levels, end } = dictation;
  const tone = stage === 'recording' && grip === 'slidAway' ? 'danger' : 'brand';
  const { tint, shape } = useColors().tones[tone];

  return stage === 'recording' ? (
    <Row gap="xs" style={[styles.bar, { backgroundColor: tint }]}>
      <IconButton kind="plain" glyph={Trash} label={t('cancel')} onPress={() => end('cancelled')} />
      <LevelMeter levels={levels} color={shape} />
      <Timer tone={tone} />
    </Row>
  ) : (
    <Row role="status" style={[styles.bar, styles.waiting, { backgroundColor: tint }]}>
      <ActivityIndicator aria-hidden color={shape} />
      <Text variant="label" weight="semibold" tone={tone}>
        {t('transcribing')}
      </Text>
    </Row>
  );
}

/** The newest level is at the right; those that no longer fit slide out of sight. */
function LevelMeter({ levels, color }: { levels: Dictation['levels']; color: string }) {
  return (
    <View aria-hidden style={styles.meter}>
      {useStore(levels).map((level, index) => (
        <View
          key={index}
          style={[styles.level, { height: level * BAR.tallest, backgroundColor: color }]}
        />
      ))}
    </View>
  );
}

function Timer({ tone }: { tone: ToneName }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'chat.voice' });
  const [seconds, setSeconds] = useState(0);
  const left = Math.max(LIMITS.recordingSeconds - seconds, 0);

  useEffect(() => {
    const ticker = setInterval(() => setSeconds(passed => passed + 1), 1000);
    return () => clearInterval(ticker);
  }, []);

  return (
    <Text role="timer" variant="label" weight="bold" tone={tone} style={styles.timer}>
      {left > SECONDS_OF_WARNING
        ? `0:${String(seconds).padStart(2, '0')}`
        : t('secondsLeft', { left })}
    </Text>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, minHeight: TOUCH_SIZE, paddingRight: SPACE.lg, borderRadius: TOUCH_SIZE / 2 },
  waiting: { paddingLeft: SPACE.lg },
  meter: {
    flex: 1,
    height: BAR.tallest,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    overflow: 'hidden',
  },
  level: { width: BAR.width, minHeight: BAR.width, borderRadius: BAR.width / 2 },
  timer: { marginLeft: SPACE.sm, fontVariant: ['tabular-nums'] },
});
