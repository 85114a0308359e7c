import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { FadeIn, IconButton, Row, Screen } from '../../components/ui';
import { useDates } from '../../hooks/useDates';
import { useToday } from '../../hooks/useStores';
import { DeletionBanner } from '../sync/DeletionBanner';
import { SyncIndicator } from '../sync/SyncIndicator';
import { SyncNotices } from '../sync/SyncNotices';
import { CycleCard } from './components/CycleCard';
import { HistoryPrompts } from './components/HistoryPrompts';
import { InsightCard } from './components/InsightCard';
import { LoggedToday } from './components/LoggedToday';
import { MainButtons } from './components/MainButtons';
import { usePartOfDay } from './usePartOfDay';

export function TodayScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const today = useToday();
  const partOfDay = usePartOfDay();
  return (
    <Screen
      eyebrow={dates.full(today)}
      title={t(`today.greeting.${partOfDay}`)}
      action={
        <Row gap="xs">
          <SyncIndicator />
          <IconButton
            glyph={Settings}
            label={t('today.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </Row>
      }
    >
      <DeletionBanner />
      <SyncNotices />
      <FadeIn>
        <CycleCard />
      </FadeIn>
      <MainButtons />
      <HistoryPrompts />
      <LoggedToday />
      <InsightCard />
    </Screen>
  );
}
