import type { Article } from '@tidewren/core';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { useOpenLink } from '../hooks/useOpenLink';
import { EstimateReminder } from './EstimateReminder';
import { Card, LinkRow, ListCard, Notice, Row, Section, Sheet, Stack, Text } from './ui';

/** One of the app's articles in full, with its source. */
export function ArticleSheet({ article }: { article: Article }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'chat.article' });
  const openLink = useOpenLink();
  const { title, summary, tips, seekCare, source, needsReminder } = article;

  return (
    <Sheet title={title} footer={needsReminder && <EstimateReminder />}>
      <Text>{summary}</Text>
      <Card>
        <Section title={t('tips')}>
          {tips.map(tip => (
            <Row key={tip} align="flex-start">
              <Text aria-hidden weight="bold" color="brand">
                •
              </Text>
              <Stack fill>
                <Text>{tip}</Text>
              </Stack>
            </Row>
          ))}
        </Section>
      </Card>
      {seekCare && (
        <Notice glyph={Stethoscope} tone="warning" title={t('seekCare')} message={seekCare} />
      )}
      <ListCard>
        <LinkRow
          glyph={ExternalLink}
          label={source.name}
          hint={t('source')}
          onPress={() => openLink(source.url)}
        />
      </ListCard>
      <Text variant="caption" color="muted">
        {t('general')}
      </Text>
    </Sheet>
  );
}
