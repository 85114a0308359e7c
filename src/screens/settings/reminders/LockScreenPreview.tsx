import { REMINDER_KINDS } from '@tidewren/core';
import { useTranslation } from 'react-i18next';
import { Logo } from '../../../components/Logo';
import { Row, Section, Stack, Text } from '../../../components/ui';
import { RADIUS, SPACE, themedStyles } from '../../../theme';

/** The exact words, so that the user can judge who may see them before turning one on. */
export function LockScreenPreview() {
  const { t } = useTranslation(undefined, { keyPrefix: 'reminders' });
  const styles = useStyles();
  return (
    <Section title={t('preview.title')}>
      {REMINDER_KINDS.map(kind => (
        <Row key={kind} gap="md" style={styles.notification}>
          <Logo size={36} />
          <Stack fill>
            <Text variant="label" weight="bold">
              {t(`notification.${kind}.title`)}
            </Text>
            <Text variant="label" color="muted">
              {t(`notification.${kind}.body`)}
            </Text>
          </Stack>
        </Row>
      ))}
      <Text variant="caption" color="muted">
        {t('preview.hint')}
      </Text>
    </Section>
  );
}

const useStyles = themedStyles(colors => ({
  notification: { padding: SPACE.md, borderRadius: RADIUS.button, backgroundColor: colors.inset },
}));
