import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../../components/ui';
import { themedStyles } from '../../../theme';

export function StepDashes({ step, count }: { step: number; count: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row accessible role="img" aria-label={t('onboarding.step', { step, count })}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.dash, index < step && styles.reached]} />
      ))}
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  dash: { flex: 1, height: 4, borderRadius: 2, backgroundColor: colors.border },
  reached: { backgroundColor: colors.brand },
}));
