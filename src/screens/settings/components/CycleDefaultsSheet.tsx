import { CYCLE_LENGTH, PERIOD_LENGTH, type SettingsChange } from '@tidewren/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Section, Sheet, Stepper, Text, useSheet } from '../../../components/ui';
import { useAccount, useRecords } from '../../../hooks/useAccount';

const LENGTHS = [
  { name: 'defaultCycleLength', range: CYCLE_LENGTH },
  { name: 'defaultPeriodLength', range: PERIOD_LENGTH },
] as const;

export function CycleDefaultsSheet() {
  const { t } = useTranslation();
  const account = useAccount();
  const { close } = useSheet();
  const profile = useRecords(records => records.profile);
  const [change, setChange] = useState<SettingsChange | null>(null);

  function save() {
    if (change) {
      account.changeSettings(change);
    }
    close();
  }

  return (
    <Sheet
      title={t('settings.defaults.title')}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <Text color="muted">{t('settings.defaults.intro')}</Text>
      {LENGTHS.map(({ name, range }) => (
        <Section key={name} title={t(`settings.defaults.${name}`)}>
          <Card>
            <Stepper
              large
              label={t(`settings.defaults.${name}`)}
              value={change?.[name] ?? profile[name]}
              range={range}
              spell={count => t('common.days', { count })}
              onChange={length => setChange({ ...change, [name]: length })}
            />
          </Card>
        </Section>
      ))}
    </Sheet>
  );
}
