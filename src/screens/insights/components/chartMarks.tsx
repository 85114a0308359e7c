import Asterisk from 'lucide-react-native/icons/asterisk';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Droplet from 'lucide-react-native/icons/droplet';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Svg, { Line } from 'react-native-svg';
import { Icon } from '../../../components/ui';
import { useColors } from '../../../theme';

const MARKS = {
  periodDays: { glyph: Droplet, tone: 'menstrual' },
  guessed: { glyph: CircleQuestionMark, tone: 'menstrual' },
  outlier: { glyph: Asterisk, tone: 'unknown' },
  leftOut: { glyph: EyeOff, tone: 'unknown' },
} as const;

export type MarkName = keyof typeof MARKS;

/** A small sign that the chart draws and its legend explains. */
export function Mark({ name }: { name: MarkName }) {
  return <Icon {...MARKS[name]} size={13} />;
}

export function AverageLine() {
  const { outline } = useColors();
  return (
    <Svg width="100%" height={2}>
      <Line x2="100%" y1={1} y2={1} stroke={outline} strokeWidth={1.5} strokeDasharray="4 3" />
    </Svg>
  );
}
