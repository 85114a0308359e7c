import type { ReactNode } from 'react';
import { useLargeText } from '../../hooks/useLargeText';
import { RADIUS, SPACE, themedStyles, useColors, type ToneName } from '../../theme';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: { value: Value; label: string; picture?: ReactNode }[];
  chosen: Value | null;
  onChoose(value: Value): void;
  tone?: ToneName;
}

/** One choice among a few, side by side. */
export function OptionTiles<Value>({
  label,
  options,
  chosen,
  onChoose,
  tone = 'brand',
}: Props<Value>) {
  const styles = useStyles();
  const { shape, tint } = useColors().tones[tone];
  const isLarge = useLargeText();
  return (
    <Row role="radiogroup" aria-label={label} align="stretch" wrap>
      {options.map(option => {
        const isChosen = option.value === chosen;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isChosen}
            onPress={() => onChoose(option.value)}
            style={[
              styles.tile,
              isLarge && styles.twoPerRow,
              isChosen && [styles.chosen, { borderColor: shape, backgroundColor: tint }],
            ]}
          >
            {option.picture}
            <Text
              variant="label"
              weight={isChosen ? 'bold' : 'regular'}
              tone={isChosen ? tone : undefined}
              centered
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  tile: {
    flexGrow: 1,
    flexBasis: 60,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  twoPerRow: { flexBasis: '40%' },
  chosen: { borderWidth: 2, paddingVertical: 9 },
}));
