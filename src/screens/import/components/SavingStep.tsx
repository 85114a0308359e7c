import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileInput from 'lucide-react-native/icons/file-input';
import { useTranslation } from 'react-i18next';
import { PercentBar, StatementScreen } from '../../../components/ui';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useColors } from '../../../theme';

/** Leaving early is fine: the import goes on without this screen. */
export function SavingStep({ progress, isDone }: { progress: number; isDone: boolean }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'importing' });
  const colors = useColors();
  const navigation = useNavigation();
  const words = isDone ? 'done' : 'saving';
  const percent = Math.round(progress * 100);
  useAnnouncement(t(`${words}.title`));

  return (
    <StatementScreen
      glyph={isDone ? CircleCheck : FileInput}
      title={t(`${words}.title`)}
      message={t(`${words}.message`)}
      action={{
        label: t('done.finish'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Today' }, { pop: true }),
      }}
    >
      {!isDone && (
        <PercentBar
          accessible
          role="progressbar"
          aria-label={t('saving.title')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          percent={percent}
          color={colors.brand}
          trackColor={colors.border}
        />
      )}
    </StatementScreen>
  );
}
