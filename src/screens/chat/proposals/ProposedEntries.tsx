import type { ProposedLog } from '@tidewren/core';
import Droplet from 'lucide-react-native/icons/droplet';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  describeEntries,
  type EntryDescription,
} from '../../../components/entries/describeEntries';
import { Badge, Icon, Row, Text } from '../../../components/ui';
import { RADIUS, SPACE, useColors, type ToneName } from '../../../theme';

interface Entry extends EntryDescription {
  tone?: ToneName;
}

export function ProposedEntries({
  proposal,
  isSettled,
}: {
  proposal: ProposedLog;
  isSettled?: boolean;
}) {
  const { t } = useTranslation();
  const { period, note } = proposal;
  const entries: Entry[] = describeEntries(proposal, t);
  if (period) {
    entries.unshift({ label: t(`chat.proposal.${period}`), glyph: Droplet, tone: 'menstrual' });
  }

  if (isSettled) {
    return (
      <Row wrap gap="xs">
        {entries.map(({ label, glyph }, index) => (
          <Badge key={index} label={label} glyph={glyph} />
        ))}
      </Row>
    );
  }
  return (
    <>
      <Row wrap>
        {entries.map((entry, index) => (
          <EntryPill key={index} {...entry} />
        ))}
      </Row>
      {note ? <Text color="muted">{t('chat.proposal.note', { note })}</Text> : null}
    </>
  );
}

function EntryPill({ label, glyph, tone = 'brand' }: Entry) {
  const backgroundColor = useColors().tones[tone].tint;
  return (
    <Row style={[styles.pill, { backgroundColor }]}>
      <Icon glyph={glyph} size={16} tone={tone} />
      <Text variant="label" weight="bold" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
  },
});
