import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../components/ui';
import { useServices } from '../../hooks/useServices';

const DAY_AND_TIME = {
  day: 'numeric',
  month: 'short',
  hour: 'numeric',
  minute: '2-digit',
} as const;

export function LastSync({ at }: { at: string | null }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'health' });
  const { languageTag } = useServices().locale;
  const time = at && new Date(at).toLocaleString(languageTag, DAY_AND_TIME);
  return (
    <ListCard>
      <ListRow
        glyph={RefreshCw}
        label={time ? t('lastSync', { time }) : t('neverSynced')}
        hint={t('howOften')}
      />
    </ListCard>
  );
}
