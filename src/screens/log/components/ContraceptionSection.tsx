import { CONTRACEPTION_METHODS, joinMethods, splitMethods } from '@tidewren/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Row, Section } from '../../../components/ui';
import { toggled } from '../toggled';
import type { SectionProps } from './sectionProps';

export const ContraceptionSection = memo(
  ({ contraception, onChange }: SectionProps<'contraception'>) => {
    const { t } = useTranslation();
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
              onPress={() => onChange({ contraception: joinMethods(toggled(chosen, method)) })}
            />
          ))}
        </Row>
      </Section>
    );
  },
);
