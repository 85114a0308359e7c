import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, Section } from '../../../components/ui';
import { useRecords } from '../../../hooks/useAccount';
import { useSession } from '../../../hooks/useStores';
import { countryName } from '../../../i18n/countries';
import { useSyncStatus } from '../../sync/useSyncStatus';

export function AccountSection() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings' });
  const email = useSession(session => session.email);
  const region = useRecords(records => records.profile.region);
  const sync = useSyncStatus();
  return (
    <Section title={t('sections.account')}>
      <ListCard>
        <ListRow glyph={UserRound} label={email ?? t('withApple')} hint={countryName(region)} />
        {sync && (
          <ListRow
            glyph={sync.glyph}
            tone={sync.isSynced ? 'brand' : 'warning'}
            label={sync.title}
            hint={sync.detail}
          />
        )}
      </ListCard>
    </Section>
  );
}
