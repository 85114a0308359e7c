import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Droplet from 'lucide-react-native/icons/droplet';
import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { Button, Statement } from '../../../components/ui';
import { useSync } from '../../../hooks/useAccount';
import { useOverview } from '../../../hooks/useOverview';
import { useAddPeriod } from '../../periods/useAddPeriod';
import { useResumeEstimates } from '../../periods/useResumeEstimates';

/** Stands in for the ring, and says why there is none. */
export function NoEstimate() {
  const { t } = useTranslation(undefined, { keyPrefix: 'today' });
  const { pauseReason, history } = useOverview();
  const resume = useResumeEstimates();
  const addPeriod = useAddPeriod();
  const hasPulled = useSync(sync => sync.hasPulled);

  if (pauseReason) {
    return (
      <Statement glyph={CirclePause} title={t('paused.title')} message={t('paused.message')}>
        <Button compact kind="outline" label={t('paused.resume')} onPress={resume} />
      </Statement>
    );
  }
  if (history.periods.at(-1)?.cycleLeftOut) {
    return (
      <Statement glyph={Sprout} title={t('afterBreak.title')} message={t('afterBreak.message')} />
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
