import { useNavigation } from '@react-navigation/native';
import { sentences, spellList, worthMentioning } from '@tidewren/core';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui';
import { useOverview } from '../../../hooks/useOverview';

/** Says what in the history is worth telling a doctor or nurse, and never why it might be so. */
export function CareNote() {
  const { t } = useTranslation(undefined, { keyPrefix: 'insights.care' });
  const navigation = useNavigation();
  const overview = useOverview();
  const signs = worthMentioning(overview).map(({ kind, days }) => t(`signs.${kind}`, { days }));
  if (signs.length === 0) {
    return null;
  }
  return (
    <Notice
      glyph={Stethoscope}
      title={t('title')}
      message={sentences(
        t('message', { signs: spellList(signs) }),
        overview.ageBand === '13-19' && t('teen'),
      )}
      actions={[{ label: t('summary'), onPress: () => navigation.navigate('Summary') }]}
    />
  );
}
