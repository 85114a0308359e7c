import { useNavigation } from '@react-navigation/native';
import { ImportError, type ImportFormat } from '@tidewren/core';
import FileInput from 'lucide-react-native/icons/file-input';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorText,
  ListCard,
  ListRow,
  Screen,
  Statement,
  Text,
} from '../../../components/ui';
import { useSync } from '../../../hooks/useAccount';

const FORMATS: ImportFormat[] = ['clue', 'flo', 'drip', 'spreadsheet', 'tidewren'];

interface Props {
  error: Error | null;
  isReading: boolean;
  onChoose(): void;
}

export function ChooseFileStep({ error, isReading, onChoose }: Props) {
  const { t } = useTranslation(undefined, { keyPrefix: 'importing' });
  const navigation = useNavigation();
  // Until then, the phone cannot tell what in a file is new.
  const hasPulled = useSync(sync => sync.hasPulled);
  return (
    <Screen
      title={t('title')}
      onBack={navigation.goBack}
      footer={
        <>
          {error && (
            <ErrorText>{error instanceof ImportError ? error.message : t('unreadable')}</ErrorText>
          )}
          {!hasPulled && (
            <Text variant="label" color="muted">
              {t('waitingForHistory')}
            </Text>
          )}
          <Button label={t('choose')} busy={isReading} disabled={!hasPulled} onPress={onChoose} />
        </>
      }
    >
      <Statement glyph={FileInput} title={t('intro.title')} message={t('intro.message')} />
      <ListCard>
        {FORMATS.map(format => (
          <ListRow key={format} label={t(`formats.${format}`)} hint={t(`formatHints.${format}`)} />
        ))}
      </ListCard>
    </Screen>
  );
}
