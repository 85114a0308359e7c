import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Notice,
  Section,
  Sheet,
  Text,
  useOpenSheet,
  useSheet,
} from '../../../components/ui';
import { useSync } from '../../../hooks/useAccount';
import { useDates } from '../../../hooks/useDates';
import type { NoticeOf } from '../noticeParts';

const CHOICES = ['mine', 'theirs'] as const;

export function TwoNotesNotice(notice: NoticeOf<'notesTooLong'>) {
  const { t } = useTranslation(undefined, { keyPrefix: 'sync.twoNotes' });
  const openSheet = useOpenSheet();
  const title = t('title', { day: useDates().short(notice.date) });
  const choose = () => openSheet(<TwoNotesSheet title={title} notice={notice} />);
  return (
    <Notice
      glyph={NotebookPen}
      tone="warning"
      title={title}
      message={t('message')}
      actions={[{ label: t('choose'), onPress: choose }]}
    />
  );
}

function TwoNotesSheet({ title, notice }: { title: string; notice: NoticeOf<'notesTooLong'> }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'sync.twoNotes' });
  const { close } = useSheet();
  const keepNote = useSync(sync => sync.keepNote);

  function keep(choice: (typeof CHOICES)[number]) {
    keepNote(notice.id, choice);
    close();
  }

  return (
    <Sheet title={title}>
      <Text color="muted">{t('hint')}</Text>
      {CHOICES.map(choice => (
        <Section key={choice} title={t(choice)}>
          <Card>
            <Text variant="label" selectable>
              {notice[choice]}
            </Text>
            <Button
              compact
              kind="outline"
              label={t(`keep.${choice}`)}
              onPress={() => keep(choice)}
            />
          </Card>
        </Section>
      ))}
    </Sheet>
  );
}
