import { dayOfMonth, type Day, type DayMark } from '@tidewren/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { themedStyles, type ToneName } from '../../theme';
import { Text, Touchable } from '../ui';
import { DayDisc, LogDot } from './DayDisc';

const DISC_SIZE = 38;

const TEXT_TONES: Partial<Record<DayMark, ToneName>> = {
  predicted: 'menstrual',
  fertile: 'ovulatory',
};

export interface DayLook {
  mark?: DayMark;
  hasLog?: boolean;
  disabled?: boolean;
}

interface Props extends DayLook {
  day: Day;
  isToday: boolean;
  /** A pale band ties the days of one period together. */
  joinsNext: boolean;
  onPress(day: Day): void;
}

function DayCellView({ day, mark, hasLog, disabled, isToday, joinsNext, onPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = [
    useDates().full(day),
    isToday && t('calendar.spoken.today'),
    mark && t(`calendar.spoken.${mark}`),
    hasLog && t('calendar.spoken.logged'),
  ];
  const unmarkedTone = isToday ? 'brand' : undefined;

  return (
    <Touchable
      label={label.filter(Boolean).join(', ')}
      accessibilityHint={mark === 'fertile' ? t('estimate.reminder') : undefined}
      disabled={disabled}
      onPress={() => onPress(day)}
      style={styles.cell}
    >
      {joinsNext && <View style={styles.band} />}
      <DayDisc mark={mark ?? (isToday ? 'today' : undefined)} size={DISC_SIZE}>
        <Text
          variant="gridCell"
          weight={isToday || mark === 'period' ? 'bold' : 'regular'}
          color={mark === 'period' ? 'onPeriod' : 'text'}
          tone={mark ? TEXT_TONES[mark] : unmarkedTone}
        >
          {dayOfMonth(day)}
        </Text>
        {hasLog && (
          <View style={styles.underNumber}>
            <LogDot color={mark === 'period' ? 'onPeriod' : 'outline'} />
          </View>
        )}
      </DayDisc>
      <View collapsable={false} style={[styles.underbar, isToday && styles.today]} />
    </Touchable>
  );
}

export const DayCell = memo(DayCellView);

const useStyles = themedStyles(colors => ({
  cell: { flex: 1, alignItems: 'center' },
  band: {
    position: 'absolute',
    top: 0,
    left: '50%',
    width: '100%',
    height: DISC_SIZE,
    pointerEvents: 'none',
    backgroundColor: colors.tones.menstrual.tint,
  },
  underNumber: { position: 'absolute', top: '50%', marginTop: 9 },
  underbar: { width: 16, height: 3, marginTop: 1, marginBottom: 5, borderRadius: 2 },
  today: { backgroundColor: colors.brand },
}));
