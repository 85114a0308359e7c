import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Logo } from '../../../components/Logo';
import { Text } from '../../../components/ui';
import { RADIUS, SPACE, themedStyles, useColors } from '../../../theme';

const RIPPLE_SIZES = [330, 240, 150];

export function BrandHero() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { heroTop, heroBottom } = useColors();
  const paddingTop = useSafeAreaInsets().top + SPACE.xl;

  return (
    <View style={[styles.hero, { paddingTop }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="tide" x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={heroTop} />
              <Stop offset={1} stopColor={heroBottom} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#tide)" />
        </Svg>
      </View>
      <View style={styles.mark}>
        {RIPPLE_SIZES.map(size => (
          <View key={size} style={[styles.ripple, { width: size, height: size }]} />
        ))}
        <Logo size={80} />
      </View>
      <Text variant="display" color="brand" centered>
        {t('common.appName')}
      </Text>
      <Text color="brand" centered>
        {t('auth.tagline')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  hero: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    paddingBottom: RADIUS.sheet + SPACE.xl,
    overflow: 'hidden',
  },
  mark: { alignItems: 'center', justifyContent: 'center', marginBottom: SPACE.lg },
  ripple: {
    position: 'absolute',
    borderRadius: RADIUS.pill,
    opacity: 0.18,
    backgroundColor: colors.card,
  },
}));
