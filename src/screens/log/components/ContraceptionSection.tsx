import { CONTRACEPTION_METHODS, joinMethods, splitMethods } from '@tidewren/core';
import { useTranslation } from 'react-i18next';
import { Chip, Row, Section } from '../../../components/ui';
import { toggled } from '../toggled';
import { useEntry } from '../draft';

export function ContraceptionSection() {
  const { t } = useTranslation();
  const [contraception, setContraception] = useEntry('contraception');
  const chosen = splitMethods(contraception);
  // Chat and imports can name a method that the list lacks.
  const methods = [...new Set([...CONTRACEPTION_METHODS, ...chosen])];
  return (
    <Section title={t('log.contraception')}>
      <Row wrap>
        {methods.map(method => (
          <Chip
            key={method}
            label={method}
            checked={chosen.includes(method)}
            onPress={() => setContraception(joinMethods(toggled(chosen, method)))}
          />
        ))}
      </Row>
    </Section>
  );
}
