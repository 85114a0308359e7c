import CirclePause from 'lucide-react-native/icons/circle-pause';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { EstimateReminder } from '../../../components/EstimateReminder';
import { LinkRow, ListCard, Section, SwitchRow, useOpenSheet } from '../../../components/ui';
import { useAccount, useRecords } from '../../../hooks/useAccount';
import { useResumeEstimates } from '../../periods/useResumeEstimates';
import { CycleDefaultsSheet } from './CycleDefaultsSheet';
import { PauseSheet } from './PauseSheet';

export function CycleSection() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings' });
  const account = useAccount();
  const openSheet = useOpenSheet();
  const resume = useResumeEstimates();
  const profile = useRecords(records => records.profile);
  const { defaultCycleLength, defaultPeriodLength, pauseReason } = profile;

  return (
    <Section title={t('sections.cycle')}>
      <ListCard>
        <LinkRow
          glyph={Repeat}
          label={t('defaults.title')}
          hint={t('defaults.summary', { defaultCycleLength, defaultPeriodLength })}
          onPress={() => openSheet(<CycleDefaultsSheet />)}
        />
        <SwitchRow
          glyph={CirclePause}
          label={t('pause.title')}
          hint={
            pauseReason
              ? t('pause.pausedHint', { reason: t(`pause.reasons.${pauseReason}`) })
              : t('pause.hint')
          }
          value={pauseReason !== null}
          onChange={isPaused => (isPaused ? openSheet(<PauseSheet />) : resume())}
        />
        <SwitchRow
          glyph={EyeOff}
          label={t('hideFertile.title')}
          hint={t('hideFertile.hint')}
          value={profile.hideFertileWindow}
          onChange={hideFertileWindow => account.changeSettings({ hideFertileWindow })}
        />
      </ListCard>
      <EstimateReminder />
    </Section>
  );
}
