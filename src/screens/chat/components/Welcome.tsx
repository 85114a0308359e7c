import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Logo } from '../../../components/Logo';
import { Stack, Text } from '../../../components/ui';
import { SPACE } from '../../../theme';

/** Stands in for the messages until there is one. */
export function Welcome() {
  const { t } = useTranslation(undefined, { keyPrefix: 'chat.welcome' });
  return (
    <Stack gap="sm" centered style={styles.welcome}>
      <Logo size={48} />
      <Text variant="heading" role="heading" centered>
        {t('title')}
      </Text>
      <Text variant="label" color="muted" centered>
        {t('message')}
      </Text>
      <Text variant="label" color="muted" centered>
        {t('asWritten')}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  welcome: { paddingHorizontal: SPACE.sm, paddingBottom: SPACE.lg },
});
