import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Columns } from './Columns';
import type { Glyph } from './Icon';
import { Sheet } from './Sheet';
import { useSheet } from './SheetHost';
import { Statement } from './Statement';

interface Props {
  glyph: Glyph;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm(): void;
}

export function ConfirmSheet({
  glyph,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  onConfirm,
}: Props) {
  const { t } = useTranslation();
  const { close, titleRef } = useSheet();
  const confirm = () => {
    close();
    onConfirm();
  };
  return (
    <Sheet
      title={title}
      header={null}
      footer={
        <Columns>
          <Button kind="outline" label={cancelLabel ?? t('common.cancel')} onPress={close} />
          <Button
            kind={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={confirm}
          />
        </Columns>
      }
    >
      <Statement
        glyph={glyph}
        tone={destructive ? 'danger' : 'brand'}
        title={title}
        titleRef={titleRef}
        message={message}
      />
    </Sheet>
  );
}
