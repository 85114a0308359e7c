import { FLOWS } from '@tidewren/core';
import CircleSmall from 'lucide-react-native/icons/circle-small';
import Droplet from 'lucide-react-native/icons/droplet';
import { useTranslation } from 'react-i18next';
import { Icon, OptionTiles, Row, Section } from '../../../components/ui';
import { useEntry } from '../draft';

const DROPS = {
  spotting: [CircleSmall],
  light: [Droplet],
  medium: [Droplet, Droplet],
  heavy: [Droplet, Droplet, Droplet],
};

export function FlowSection() {
  const { t } = useTranslation();
  const [flow, setFlow] = useEntry('flow');
  const options = FLOWS.map(value => ({
    value,
    label: t(`catalog.flows.${value}`),
    picture: (
      <Row gap="xs">
        {DROPS[value].map((glyph, index) => (
          <Icon key={index} glyph={glyph} size={16} color="period" />
        ))}
      </Row>
    ),
  }));
  return (
    <Section title={t('log.flow')}>
      <OptionTiles
        label={t('log.flow')}
        tone="menstrual"
        options={options}
        chosen={flow}
        onChoose={value => setFlow(value === flow ? null : value)}
      />
    </Section>
  );
}
