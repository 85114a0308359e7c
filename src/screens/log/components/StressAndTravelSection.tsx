import Plane from 'lucide-react-native/icons/plane';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { STRESS_LEVELS } from '../../../components/entries/describeEntries';
import { ListCard, OptionTiles, Section, SwitchRow } from '../../../components/ui';
import type { SectionProps } from './sectionProps';

export const StressAndTravelSection = memo(
  ({ stress, travel, onChange }: SectionProps<'stress' | 'travel'>) => {
    const { t } = useTranslation();
    return (
      <Section title={t('log.stressAndTravel')}>
        <OptionTiles
          label={t('log.stress')}
          options={STRESS_LEVELS.map((level, value) => ({
            value,
            label: t(`catalog.stressLevels.${level}`),
          }))}
          chosen={stress}
          onChoose={value => onChange({ stress: value === stress ? null : value })}
        />
        <ListCard>
          <SwitchRow
            glyph={Plane}
            label={t('catalog.travel')}
            hint={t('log.travelHint')}
            value={travel}
            onChange={isAway => onChange({ travel: isAway })}
          />
        </ListCard>
      </Section>
    );
  },
);
