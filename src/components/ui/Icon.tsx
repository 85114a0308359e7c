import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useColors, type ColorName, type ToneName } from '../../theme';

/** Import each from `lucide-react-native/icons/…`: the package's index adds 1.8 MB to the app. */
export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  size?: number;
  color?: ColorName;
  tone?: ToneName;
}

/** Always decoration: the control or the words beside it carry the meaning. */
export function Icon({ glyph: Shape, size = 20, color = 'text', tone }: Props) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Shape size={size} color={tone ? colors.tones[tone].text : colors[color]} />
    </View>
  );
}
