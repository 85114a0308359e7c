import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, CardHeading, IconButton, Row, Text } from '../../../components/ui';
import { SPACE, themedStyles } from '../../../theme';
import { useCycleChart } from '../useCycleChart';
import { ChartLegend } from './ChartLegend';
import { CycleBars } from './CycleBars';

/** Six cycles at a time, with arrows to the rest of the history. */
export function CycleChart() {
  const { t } = useTranslation(undefined, { keyPrefix: 'insights.chart' });
  const styles = useStyles();
  const { cycles, tallest, average, range, spoken, page, pageCount, turnTo } = useCycleChart();

  return (
    <Card>
      <CardHeading title={t('title')} aside={t('unit')} />
      <View accessible role="img" aria-label={spoken}>
        <CycleBars cycles={cycles} tallest={tallest} average={average} />
      </View>
      <ChartLegend cycles={cycles} average={average} />
      {pageCount > 1 && (
        <Row spread style={styles.pager}>
          <IconButton
            kind="plain"
            glyph={ChevronLeft}
            label={t('older')}
            disabled={page === pageCount - 1}
            onPress={() => turnTo(page + 1)}
          />
          <Text variant="caption" weight="semibold" centered>
            {range}
          </Text>
          <IconButton
            kind="plain"
            glyph={ChevronRight}
            label={t('newer')}
            disabled={page === 0}
            onPress={() => turnTo(page - 1)}
          />
        </Row>
      )}
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  pager: {
    marginHorizontal: -SPACE.lg,
    marginBottom: -SPACE.lg,
    paddingHorizontal: SPACE.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
