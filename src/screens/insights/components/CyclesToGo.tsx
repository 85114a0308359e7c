import { CYCLES_FOR_PATTERNS } from '@tidewren/core';
import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Stack, Statement, Tally, Text } from '../../../components/ui';
import { useSync } from '../../../hooks/useAccount';
import { useOverview } from '../../../hooks/useOverview';
import { useAddPeriod } from '../../periods/useAddPeriod';
import { Downloading } from '../../sync/Downloading';

/** Stands in for the patterns, and says how many cycles they still need. */
export function CyclesToGo() {
  const { t } = useTranslation(undefined, { keyPrefix: 'insights.waiting' });
  const addPeriod = useAddPeriod();
  const hasPulled = useSync(sync => sync.hasPulled);
  const { cycles, cyclesInUse } = useOverview();
  if (!hasPulled) {
    return <Downloading />;
  }
  const done = cyclesInUse.length;

  return (
    <Card>
      <Statement
        glyph={Sprout}
        title={t('title', { count: CYCLES_FOR_PATTERNS - done })}
        message={t(cycles.length > done ? 'skipped' : 'message')}
      >
        <Stack gap="sm" style={styles.progress}>
          <Tally count={done} total={CYCLES_FOR_PATTERNS} />
          <Text variant="caption" color="muted" centered>
            {t('progress', { done, total: CYCLES_FOR_PATTERNS })}
          </Text>
        </Stack>
        <Button compact kind="outline" label={t('addEarlier')} onPress={addPeriod} />
      </Statement>
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { width: '64%' },
});
