import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import { useTranslation } from 'react-i18next';
import { Button, Card, Statement, useOpenSheet } from '../../../components/ui';
import { useToday } from '../../../hooks/useStores';
import { LogSheet } from '../../log/LogSheet';

export function NoSymptoms() {
  const { t } = useTranslation(undefined, { keyPrefix: 'insights.heatmap.empty' });
  const openSheet = useOpenSheet();
  const today = useToday();
  return (
    <Card>
      <Statement glyph={Grid2x2} title={t('title')} message={t('message')}>
        <Button
          compact
          kind="outline"
          label={t('log')}
          onPress={() => openSheet(<LogSheet date={today} />)}
        />
      </Statement>
    </Card>
  );
}
