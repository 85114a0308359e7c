import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EstimateReminder } from '../../components/EstimateReminder';
import { FormScrollView, Stack, Text } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useStores';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { AppleOption } from './components/AppleOption';
import { BrandHero } from './components/BrandHero';
import { EmailForm, type EmailFormProps } from './components/EmailForm';

export function WelcomeScreen(form: EmailFormProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { appleSignIn } = useServices();
  const signedOutBecause = useSession(session => session.signedOutBecause);
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.sm;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <FormScrollView>
        <BrandHero />
        <Stack gap="lg" style={[styles.panel, { paddingBottom }]}>
          <Stack>
            <Text variant="title" role="heading">
              {t('auth.welcome')}
            </Text>
            <Text color="muted">
              {t(signedOutBecause ? `auth.signedOut.${signedOutBecause}` : 'auth.intro')}
            </Text>
          </Stack>
          <EmailForm {...form} />
          {appleSignIn && <AppleOption apple={appleSignIn} />}
          <Stack gap="xs">
            <Text variant="caption" color="muted">
              {t('common.disclaimer')}
            </Text>
            <EstimateReminder />
          </Stack>
        </Stack>
      </FormScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(colors => ({
  screen: { flex: 1 },
  panel: {
    marginTop: -RADIUS.sheet,
    padding: SPACE.xl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.page,
  },
}));
