import { useTranslation } from 'react-i18next';
import { Logo } from '../../components/Logo';
import { Stack, Text } from '../../components/ui';
import { themedStyles } from '../../theme';

/** What the task switcher shows in place of the app. */
export function Cover() {
  const { t } = useTranslation();
  return (
    <Stack centered gap="lg" style={useStyles().cover}>
      <Logo size={80} />
      <Text variant="title" role="heading">
        {t('common.appName')}
      </Text>
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  cover: { position: 'absolute', inset: 0, justifyContent: 'center', backgroundColor: colors.page },
}));
