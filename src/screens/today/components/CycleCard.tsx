import { StyleSheet } from 'react-native';
import { EstimateReminder } from '../../../components/EstimateReminder';
import { Card, Stack } from '../../../components/ui';
import { useOverview } from '../../../hooks/useOverview';
import { SPACE } from '../../../theme';
import { CycleDial } from './CycleDial';
import { EstimateTiles } from './EstimateTiles';
import { NoEstimate } from './NoEstimate';

export function CycleCard() {
  const { estimate } = useOverview();
  return (
    <Card style={styles.card}>
      {estimate ? <CycleDial estimate={estimate} /> : <NoEstimate />}
      <Stack gap="xs">
        {estimate && estimate.status !== 'outOfDate' && <EstimateTiles estimate={estimate} />}
        <EstimateReminder />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACE.sm },
});
