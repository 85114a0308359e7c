import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { PALETTES } from '../theme';

// The paths of assets/logo.svg.
const WREN =
  'M79 30.8C75.6 31.8 72.6 33.4 70 36C72 51 63.5 63 50 63C42.5 63 36.6 59.8 33 54C46 56.5 56.5 51.5 56.5 40.5C53.5 49 44.5 52.2 30.8 49.8C27.5 41.5 23 32 18.5 25C19.8 22.9 21.6 21.2 23.7 20L29.8 34L26.2 18.7C28.2 17.7 30.3 17.2 32.5 17.2C32.2 23 32.5 29 33.4 33.5C34 36.5 36 37.7 39 37C47.5 35 50 25.5 59 25.5C63.3 25.5 66.7 27.7 68.5 31.2C72 30.5 75.5 30.4 79 30.8ZM62.3 31.3A1.8 1.8 0 1 0 62.3 34.9A1.8 1.8 0 0 0 62.3 31.3Z';
const TIDE =
  'M19 71C26 63.5 34.5 64.8 45 69C56 73.4 67 74.6 77 68C69.5 79.5 57 80.6 44 75.4C33.5 71.2 26.5 68 19 71Z';

export function Logo({ size }: { size: number }) {
  const { brand, onBrand } = PALETTES.light;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={22} fill={brand} />
        <Path d={WREN} fill={onBrand} />
        <Path d={TIDE} fill={onBrand} />
      </Svg>
    </View>
  );
}
