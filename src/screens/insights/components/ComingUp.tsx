import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, Section } from '../../../components/ui';

export function ComingUp() {
  const { t } = useTranslation(undefined, { keyPrefix: 'insights' });
  return (
    <Section title={t('waiting.coming')}>
      <ListCard>
        <ListRow
          glyph={ChartColumn}
          tone="unknown"
          label={t('chart.title')}
          hint={t('waiting.chart')}
        />
        <ListRow
          glyph={Grid2x2}
          tone="unknown"
          label={t('heatmap.title')}
          hint={t('waiting.heatmap')}
        />
        <ListRow glyph={BookOpen} tone="unknown" label={t('tips.title')} hint={t('waiting.tips')} />
      </ListCard>
    </Section>
  );
}
