import { useNavigation } from '@react-navigation/native';
import { averageByPhase, monthOf } from '@tidewren/core';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useTranslation } from 'react-i18next';
import { EstimateReminder } from '../../components/EstimateReminder';
import { Card, Notice, Stack, Text } from '../../components/ui';
import { samplesSince } from '../../health/samples';
import { useHealth } from '../../health/useHealth';
import { useAccount } from '../../hooks/useAccount';
import { useOverview } from '../../hooks/useOverview';
import { useServices } from '../../hooks/useServices';
import { PhaseBars } from './PhaseBars';

const AVERAGED_TYPES = ['sleep', 'steps'] as const;

/** Insights' card: sleep and steps by phase, or an invitation to connect Apple Health. */
export function HealthAverages() {
  const { t } = useTranslation(undefined, { keyPrefix: 'health.averages' });
  const account = useAccount();
  const navigation = useNavigation();
  const { locale } = useServices();
  const { typesOn, actions } = useHealth();
  const { cyclesInUse, history } = useOverview();

  const firstMonth = monthOf(cyclesInUse[0]?.start ?? history.today);
  const charts = AVERAGED_TYPES.map(type => ({
    type,
    averages: averageByPhase(samplesSince(account, type, firstMonth), cyclesInUse),
  })).filter(({ averages }) => Object.values(averages).some(Boolean));

  if (charts.length === 0) {
    const words = AVERAGED_TYPES.some(type => typesOn.includes(type)) ? 'none' : 'invitation';
    const open = { label: t(`${words}.action`), onPress: () => navigation.navigate('Health') };
    return (
      actions && (
        <Notice
          glyph={HeartPulse}
          title={t(`${words}.title`)}
          message={t(`${words}.message`)}
          actions={[open]}
        />
      )
    );
  }

  const spell = {
    sleep: (minutes: number) =>
      t('duration', { hours: Math.floor(minutes / 60), minutes: Math.floor(minutes % 60) }),
    steps: (count: number) => Math.round(count).toLocaleString(locale.languageTag),
  };
  return (
    <Card>
      <Stack gap="xl">
        {charts.map(({ type, averages }) => (
          <PhaseBars key={type} title={t(type)} averages={averages} spell={spell[type]} />
        ))}
      </Stack>
      <Stack>
        <Text variant="caption" color="muted">
          {t('source')}
        </Text>
        <EstimateReminder />
      </Stack>
    </Card>
  );
}
