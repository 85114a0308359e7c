import { Card, CardHeading, Stack, Text } from '../../../components/ui';
import type { SummaryText } from '../summaryText';

export function NotesCard({ title, notes }: { title: string; notes: SummaryText['notes'] }) {
  return (
    <Card>
      <CardHeading title={title} />
      {notes.map(({ day, text }) => (
        <Stack key={day}>
          <Text variant="caption" weight="semibold" color="muted">
            {day}
          </Text>
          <Text>{text}</Text>
        </Stack>
      ))}
    </Card>
  );
}
