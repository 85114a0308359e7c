import type { TimeOfDay } from '@tidewren/core';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  LinkRow,
  ListCard,
  ListRow,
  OptionTiles,
  Sheet,
  Stepper,
  Text,
  useOpenSheet,
  useSheet,
} from '../../../components/ui';
import { useDates } from '../../../hooks/useDates';

const QUICK_HOURS = [8, 12, 18, 20];
const MINUTE_STEP = 5;

interface Props {
  title: string;
  time: TimeOfDay;
  onChange(time: TimeOfDay): void;
}

export function TimeRow(props: Props) {
  const dates = useDates();
  const openSheet = useOpenSheet();
  return (
    <LinkRow
      glyph={Clock}
      label={props.title}
      hint={dates.time(props.time)}
      onPress={() => openSheet(<TimeSheet {...props} />)}
    />
  );
}

function TimeSheet({ title, time, onChange }: Props) {
  const { t } = useTranslation();
  const dates = useDates();
  const { close } = useSheet();
  const [draft, setDraft] = useState(time);

  function save() {
    onChange(draft);
    close();
  }

  return (
    <Sheet title={title} footer={<Button label={t('common.save')} onPress={save} />}>
      <Text variant="hero" color="brand" centered>
        {dates.time(draft)}
      </Text>
      <ListCard>
        <ListRow label={t('reminders.time.hour')}>
          <Stepper
            label={t('reminders.time.hour')}
            value={draft.hour}
            range={{ min: 0, max: 23 }}
            spell={dates.hour}
            onChange={hour => setDraft({ ...draft, hour })}
          />
        </ListRow>
        <ListRow label={t('reminders.time.minute')}>
          <Stepper
            label={t('reminders.time.minute')}
            value={draft.minute}
            range={{ min: 0, max: 60 - MINUTE_STEP }}
            step={MINUTE_STEP}
            spell={minute => String(minute).padStart(2, '0')}
            onChange={minute => setDraft({ ...draft, minute })}
          />
        </ListRow>
      </ListCard>
      <OptionTiles
        label={t('reminders.time.presets')}
        chosen={draft.minute === 0 ? draft.hour : null}
        onChoose={hour => setDraft({ hour, minute: 0 })}
        options={QUICK_HOURS.map(hour => ({ value: hour, label: dates.time({ hour, minute: 0 }) }))}
      />
    </Sheet>
  );
}
