import { noop } from 'es-toolkit/function';
import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Icon, Touchable } from '../../../components/ui';
import { RADIUS, themedStyles, TOUCH_SIZE } from '../../../theme';
import type { Dictation } from './useDictation';

const HOLD_MS = 250;
const SLIDE_TO_CANCEL = 80;

const hasSlidAway = ({ translationX }: { translationX: number }) => translationX < -SLIDE_TO_CANCEL;

interface Props {
  dictation: Dictation;
  /** False when Send stands beside it. */
  isMain: boolean;
  /** A recording that is under way can still be finished. */
  disabled: boolean;
}

/** Hold it to talk, or tap it to start and again to finish, as a screen reader does. */
export function MicButton({ dictation, isMain, disabled }: Props) {
  const { t } = useTranslation(undefined, { keyPrefix: 'chat.voice' });
  const styles = useStyles();
  const { stage, grip, isAvailable, start, setGrip, end } = dictation;
  const isRecording = stage === 'recording';
  const isEnabled = isRecording || (stage === 'idle' && !disabled);
  const isFilled = isRecording || (isMain && isAvailable);
  const microphone = isAvailable ? Mic : MicOff;

  const hold = usePanGesture({
    testID: 'hold-to-talk',
    runOnJS: true,
    enabled: isEnabled,
    activateAfterLongPress: HOLD_MS,
    onActivate: () => start('held'),
    onUpdate: event => setGrip(hasSlidAway(event) ? 'slidAway' : 'held'),
    onDeactivate: event => {
      const ending = hasSlidAway(event) ? 'cancelled' : 'finished';
      end(event.canceled ? 'interrupted' : ending);
    },
  });

  return (
    <GestureDetector gesture={hold}>
      <View collapsable={false}>
        <Touchable
          label={t(isRecording ? 'finish' : 'start')}
          accessibilityHint={isRecording ? undefined : t('hint')}
          disabled={!isEnabled}
          onPress={() => (isRecording ? end('finished') : start('tapped'))}
          // With a long press of its own, the button never takes the end of a hold for a tap.
          onLongPress={noop}
          delayLongPress={HOLD_MS}
          style={[styles.button, isFilled && styles.filled, isRecording && styles.recording]}
        >
          <Icon
            glyph={isRecording && grip === 'tapped' ? Check : microphone}
            color={isFilled ? 'onBrand' : 'muted'}
          />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    width: TOUCH_SIZE,
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.inset,
  },
  filled: { backgroundColor: colors.brand },
  recording: { boxShadow: `0 0 0 5px ${colors.tones.brand.tint}` },
}));
