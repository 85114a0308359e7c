import { useTranslation } from 'react-i18next';
import { HelpLines } from '../../../components/HelpLines';
import { Card, Row, Section, Stack, Text } from '../../../components/ui';

export function EmergencySection() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.emergency' });
  return (
    <Section title={t('title')}>
      <Card>
        <Text weight="semibold">{t('intro')}</Text>
        <Stack gap="xs">
          {t('signs', { returnObjects: true }).map(sign => (
            <Row key={sign} align="flex-start">
              <Text aria-hidden variant="label" color="muted">
                •
              </Text>
              <Stack fill>
                <Text variant="label" color="muted">
                  {sign}
                </Text>
              </Stack>
            </Row>
          ))}
        </Stack>
        <HelpLines withCrisisLine />
      </Card>
    </Section>
  );
}
