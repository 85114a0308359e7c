import { useTranslation } from 'react-i18next';
import { Tally } from '../../../components/ui';

export function StepDashes({ step, count }: { step: number; count: number }) {
  const { t } = useTranslation();
  const label = t('onboarding.step', { step, count });
  return <Tally thin count={step} total={count} accessible role="img" aria-label={label} />;
}
