import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui';
import { useDismissNotice, useSpellPeriod, type NoticeOf } from '../noticeParts';

/** An import can have years of periods refused at once. */
const MOST_LISTED = 6;

export function TakenBackNotice({ id, reason, periods }: NoticeOf<'periodsTakenBack'>) {
  const { t } = useTranslation(undefined, { keyPrefix: 'sync.takenBack' });
  const navigation = useNavigation();
  const dismiss = useDismissNotice(id);
  const spellPeriod = useSpellPeriod();

  const listed = periods.slice(0, MOST_LISTED).map(spellPeriod);
  if (periods.length > MOST_LISTED) {
    listed.push(t('more', { count: periods.length - MOST_LISTED }));
  }
  const openCalendar = () => navigation.navigate('Tabs', { screen: 'Calendar' });

  return (
    <Notice
      glyph={CalendarX}
      tone="warning"
      title={t(`${reason}.title`)}
      message={t(`${reason}.message`, { count: periods.length, dates: listed.join(', ') })}
      actions={[{ label: t('openCalendar'), onPress: openCalendar }, dismiss]}
    />
  );
}
