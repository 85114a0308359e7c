import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { useSheet } from './SheetHost';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  onClose(): void;
  /** Controls before the close button. */
  children?: ReactNode;
}

export function SheetTitle({ title, subtitle, onClose, children }: Props) {
  const { t } = useTranslation();
  const { titleRef } = useSheet();
  return (
    <Row>
      <Stack fill>
        <Text ref={titleRef} accessible variant="heading" role="heading">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {children}
      <IconButton glyph={X} label={t('common.close')} onPress={onClose} />
    </Row>
  );
}
