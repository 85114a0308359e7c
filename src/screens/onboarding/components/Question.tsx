import { Stack, Text } from '../../../components/ui';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

export function Question({ title, hint }: { title: string; hint: string }) {
  useAnnouncement(title);
  return (
    <Stack gap="sm">
      <Text variant="display" role="heading">
        {title}
      </Text>
      <Text color="muted">{hint}</Text>
    </Stack>
  );
}
