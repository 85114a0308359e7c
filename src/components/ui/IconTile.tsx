import { StyleSheet, View } from 'react-native';
import { useColors, type ToneName } from '../../theme';
import { Icon, type Glyph } from './Icon';

interface Props {
  glyph: Glyph;
  size?: number;
  tone?: ToneName;
}

export function IconTile({ glyph, size = 42, tone = 'brand' }: Props) {
  const backgroundColor = useColors().tones[tone].tint;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon glyph={glyph} size={size * 0.47} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
