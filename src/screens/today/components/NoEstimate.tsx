import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Droplet from 'lucide-react-native/icons/droplet';
import { useTranslation } from 'react-i18next';
import { Button, Statement } from '../../../components/ui';
import { useAccount, useSync } from '../../../hooks/useAccount';
import { useOverview } from '../../../hooks/useOverview';
import { useAddPeriod } from '../../periods/PeriodSheet';

/** Stands in for the ring, and says why there is none. */
export function NoEstimate() {
  const { t } = useTranslation(undefined, { keyPrefix: 'today' });
  const account = useAccount();
  const addPeriod = useAddPeriod();
  const hasPulled = useSync(sync => sync.hasPulled);

  if (useOverview().pauseReason) {
    return (
      <Statement glyph={CirclePause} title={t('paused.title')} message={t('paused.message')}>
        <Button
          compact
          kind="outline"
          label={t('paused.resume')}
          onPress={() => account.changeSettings({ pauseReason: null })}
        />
      </Statement>
    );
  }
  if (!hasPulled) {
    return (
      <Statement
        glyph={CloudDownload}
        title={t('downloading.title')}
        message={t('downloading.message')}
      />
    );
  }
  return (
    <Statement
      glyph={Droplet}
      tone="menstrual"
      title={t('empty.title')}
      message={t('empty.message')}
    >
      <Button compact kind="outline" label={t('empty.addEarlier')} onPress={addPeriod} />
    </Statement>
  );
}
