import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  ListCard,
  ListRow,
  Screen,
  Section,
  SwitchRow,
  Text,
} from '../../../components/ui';
import { useRecords } from '../../../hooks/useAccount';
import { useBackButton } from '../../../hooks/useBackButton';
import type { ImportPreview } from '../importFile';
import { SkippedList } from './SkippedList';

const KINDS = ['periods', 'logs', 'messages', 'samples'] as const;

interface Props {
  preview: ImportPreview;
  onConfirm(accepted: ImportPreview): void;
  onBack(): void;
}

export function PreviewStep({ preview, onConfirm, onBack }: Props) {
  const { t } = useTranslation(undefined, { keyPrefix: 'importing' });
  const { alreadyThere } = preview;
  // Someone who already tracks here has settings of their own, and keeps them unless they say so.
  const [takesSettings, setTakesSettings] = useState(
    useRecords(records => records.periods.length === 0),
  );
  useBackButton(onBack);

  const settings = takesSettings ? preview.settings : null;
  const kindsFound = KINDS.filter(kind => preview[kind].length + alreadyThere[kind] > 0);
  const addsSomething = settings !== null || KINDS.some(kind => preview[kind].length > 0);
  const action = addsSomething
    ? { label: t('confirm'), onPress: () => onConfirm({ ...preview, settings }) }
    : { label: t('chooseAnother'), onPress: onBack };

  return (
    <Screen title={t('title')} onBack={onBack} footer={<Button {...action} />}>
      <Section title={t('found')}>
        <ListCard>
          <ListRow
            glyph={FileText}
            label={preview.fileName}
            hint={t(`formats.${preview.format}`)}
          />
          {kindsFound.map(kind => (
            <ListRow
              key={kind}
              label={t(`kinds.${kind}`)}
              hint={
                alreadyThere[kind] > 0 ? t('alreadyHere', { count: alreadyThere[kind] }) : undefined
              }
            >
              <Badge
                tone={preview[kind].length > 0 ? 'brand' : 'unknown'}
                label={t('newCount', { count: preview[kind].length })}
              />
            </ListRow>
          ))}
          {preview.settings && (
            <SwitchRow
              label={t('settings')}
              hint={t('settingsHint')}
              value={takesSettings}
              onChange={setTakesSettings}
            />
          )}
        </ListCard>
        <Text variant="label" color="muted">
          {t(addsSomething ? 'yoursWins' : 'nothingNew')}
        </Text>
      </Section>
      {preview.skipped.length > 0 && <SkippedList skipped={preview.skipped} />}
    </Screen>
  );
}
