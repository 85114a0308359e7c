import { LIMITS } from '@tidewren/core';
import { useTranslation } from 'react-i18next';
import { Button, ErrorText } from '../../../components/ui';
import { useEntry } from '../draft';

export function SaveButton({ onSave }: { onSave(): void }) {
  const { t } = useTranslation();
  const [{ length }] = useEntry('note');
  const isNoteTooLong = length > LIMITS.noteLength;
  return (
    <>
      {isNoteTooLong && (
        <ErrorText>{t('log.noteTooLong', { limit: LIMITS.noteLength, length })}</ErrorText>
      )}
      <Button label={t('common.save')} disabled={isNoteTooLong} onPress={onSave} />
    </>
  );
}
