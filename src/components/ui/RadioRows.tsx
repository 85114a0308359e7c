import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { ListCard, ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: { value: Value; label: string; glyph: Glyph }[];
  chosen: Value | null;
  onChoose(value: Value): void;
}

/** One choice among a few, for labels too long to stand side by side. */
export function RadioRows<Value>({ label, options, chosen, onChoose }: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ListCard>
        {options.map(({ value, ...row }) => (
          <Touchable
            key={row.label}
            role="radio"
            label={row.label}
            aria-checked={value === chosen}
            onPress={() => onChoose(value)}
          >
            <ListRow {...row}>
              {value === chosen ? (
                <Icon glyph={CircleCheck} size={26} color="brand" />
              ) : (
                <Icon glyph={Circle} size={26} color="outline" />
              )}
            </ListRow>
          </Touchable>
        ))}
      </ListCard>
    </View>
  );
}
