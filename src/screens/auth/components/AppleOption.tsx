import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorText, Row, Stack, Text } from '../../../components/ui';
import { useSession } from '../../../hooks/useStores';
import type { AppleSignIn } from '../../../services/appleSignIn';
import { themedStyles, useScheme } from '../../../theme';

export function AppleOption({ apple }: { apple: AppleSignIn }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const scheme = useScheme();
  const signInWithApple = useSession(session => session.signInWithApple);
  const signIn = useMutation({
    async mutationFn() {
      const request = await apple.request();
      if (request) {
        await signInWithApple(request);
      }
    },
  });

  return (
    <Stack gap="md">
      <Row gap="md">
        <View style={styles.line} />
        <Text variant="caption" color="muted">
          {t('auth.or')}
        </Text>
        <View style={styles.line} />
      </Row>
      <apple.Button onDarkPage={scheme === 'dark'} onPress={() => signIn.mutate()} />
      {signIn.error && <ErrorText>{t('auth.appleFailed')}</ErrorText>}
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
