import { useNavigation } from '@react-navigation/native';
import { CYCLES_FOR_PATTERNS, type SymptomCounts } from '@tidewren/core';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import { Deferred, IconButton, LinkRow, ListCard, Notice, Screen } from '../../components/ui';
import { useOverview } from '../../hooks/useOverview';
import { HealthAverages } from '../health/HealthAverages';
import { BeforePeriod } from './components/BeforePeriod';
import { CareNote } from './components/CareNote';
import { ComingUp } from './components/ComingUp';
import { CycleChart } from './components/CycleChart';
import { CyclesToGo } from './components/CyclesToGo';
import { FigureTiles } from './components/FigureTiles';
import { Heatmap } from './components/Heatmap';
import { NoSymptoms } from './components/NoSymptoms';
import { PhaseTips } from './components/PhaseTips';

export function InsightsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { counts, cycles } = useOverview();
  const basis = cycles.some(cycle => cycle.exclusion) ? 'basisWithGaps' : 'basis';
  const summaryLink = {
    glyph: ClipboardList,
    label: t('summary.open'),
    onPress: () => navigation.navigate('Summary'),
  };

  return (
    <Screen
      eyebrow={counts ? t(`insights.${basis}`, { count: counts.cycleCount }) : undefined}
      title={t('common.tabs.Insights')}
      action={<IconButton {...summaryLink} />}
    >
      <Deferred>
        {counts ? <WithPatterns counts={counts} /> : <BeforePatterns />}
        <ListCard>
          <LinkRow {...summaryLink} hint={t('summary.openHint')} />
        </ListCard>
      </Deferred>
    </Screen>
  );
}

function WithPatterns({ counts }: { counts: SymptomCounts }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'insights.paused' });
  const { pauseReason } = useOverview();
  const hasSymptoms = counts.symptoms.length > 0;
  return (
    <>
      {pauseReason && <Notice glyph={CirclePause} title={t('title')} message={t('message')} />}
      <FigureTiles />
      <CycleChart />
      <CareNote />
      {hasSymptoms ? <Heatmap counts={counts} /> : <NoSymptoms />}
      {hasSymptoms && <BeforePeriod counts={counts} />}
      {!pauseReason && <PhaseTips counts={counts} />}
      <HealthAverages />
    </>
  );
}

/** Cycles too long or short for patterns still make a chart. */
function BeforePatterns() {
  const hasChart = useOverview().cycles.length >= CYCLES_FOR_PATTERNS;
  return (
    <>
      {hasChart && <CycleChart />}
      <CareNote />
      <CyclesToGo />
      {!hasChart && <ComingUp />}
    </>
  );
}
