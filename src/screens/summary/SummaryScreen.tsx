import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { EstimateReminder } from '../../components/EstimateReminder';
import { Button, ListCard, Screen, Stack, StatStrip, SwitchRow, Text } from '../../components/ui';
import { useSync } from '../../hooks/useAccount';
import { Downloading } from '../sync/Downloading';
import { NoPeriods } from './components/NoPeriods';
import { NotesCard } from './components/NotesCard';
import { TableCard } from './components/TableCard';
import { useShareSummary } from './useShareSummary';
import { useSummary } from './useSummary';

export function SummaryScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'summary' });
  const navigation = useNavigation();
  const hasPulled = useSync(sync => sync.hasPulled);
  const summary = useSummary();
  const share = useShareSummary();
  const header = { eyebrow: t('eyebrow'), title: t('title'), onBack: navigation.goBack };

  // Half a history would show a clinician gaps that never happened.
  if (!hasPulled || !summary) {
    return <Screen {...header}>{hasPulled ? <NoPeriods /> : <Downloading />}</Screen>;
  }
  const { text, noteCount, withNotes, setWithNotes } = summary;

  return (
    <Screen
      {...header}
      footer={
        <Button
          glyph={Share}
          label={t('share')}
          busy={share.isPending}
          onPress={() => share.mutate(text)}
        />
      }
    >
      <Stack>
        <Text variant="subheading">{text.range}</Text>
        <Text variant="label" color="muted">
          {text.origin}
        </Text>
      </Stack>
      {text.stats.length > 0 && <StatStrip stats={text.stats} />}
      <TableCard table={text.cycles} />
      <TableCard table={text.symptoms}>
        <EstimateReminder />
      </TableCard>
      {noteCount > 0 && (
        <ListCard>
          <SwitchRow
            label={t('notes.include')}
            hint={t('notes.includeHint')}
            value={withNotes}
            onChange={setWithNotes}
          />
        </ListCard>
      )}
      {text.notes.length > 0 && <NotesCard title={text.notesTitle} notes={text.notes} />}
      <Text variant="caption" color="muted">
        {t('privacy')}
      </Text>
    </Screen>
  );
}
