import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title?: string;
  /** A small line above the title. */
  eyebrow?: string;
  onBack?(): void;
  /** A control at the end of the header. */
  action?: ReactNode;
}

export function ScreenHeader({ title, eyebrow, onBack, action }: ScreenHeaderProps) {
  const { t } = useTranslation();
  return (
    <Row gap="md" style={styles.header}>
      {onBack && <IconButton glyph={ChevronLeft} label={t('common.back')} onPress={onBack} />}
      <Stack fill>
        {eyebrow ? (
          <Text variant="caption" color="muted">
            {eyebrow}
          </Text>
        ) : null}
        {title ? (
          <Text variant="title" role="heading">
            {title}
          </Text>
        ) : null}
      </Stack>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 72,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm,
  },
});
