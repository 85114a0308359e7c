import Plane from 'lucide-react-native/icons/plane';
import { useTranslation } from 'react-i18next';
import { STRESS_LEVELS } from '../../../components/entries/describeEntries';
import { ListCard, OptionTiles, Section, SwitchRow } from '../../../components/ui';
import { useEntry } from '../draft';

export function StressAndTravelSection() {
  const { t } = useTranslation();
  const [stress, setStress] = useEntry('stress');
  const [travel, setTravel] = useEntry('travel');
  return (
    <Section title={t('log.stressAndTravel')}>
      <OptionTiles
        label={t('log.stress')}
        options={STRESS_LEVELS.map((level, value) => ({
          value,
          label: t(`catalog.stressLevels.${level}`),
        }))}
        chosen={stress}
        onChoose={value => setStress(value === stress ? null : value)}
      />
      <ListCard>
        <SwitchRow
          glyph={Plane}
          label={t('catalog.travel')}
          hint={t('log.travelHint')}
          value={travel}
          onChange={setTravel}
        />
      </ListCard>
    </Section>
  );
}
