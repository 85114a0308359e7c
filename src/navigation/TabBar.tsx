import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Icon, Text, Touchable, type Glyph } from '../components/ui';
import { SPACE, themedStyles } from '../theme';
import type { TabRoutes } from './routes';

const GLYPHS: Record<keyof TabRoutes, Glyph> = {
  Today: Sun,
  Calendar: CalendarDays,
  Chat: MessageCircle,
  Insights: ChartColumn,
};

/** VoiceOver has no trait for a tab, and would read one as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Unlike the stock bar, its height follows the text size, so labels are never clipped. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const names = state.routeNames as (keyof TabRoutes)[];
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {names.map((name, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'brand' : 'faint';
        const label = t(`common.tabs.${name}`);
        return (
          <Touchable
            key={name}
            role={TAB_ROLE}
            label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon glyph={GLYPHS[name]} size={24} color={color} />
            <Text variant="tab" weight={isSelected ? 'bold' : 'regular'} color={color}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACE.sm },
}));
