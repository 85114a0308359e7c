import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { createContext, useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { useShowAnimation } from '../../hooks/useShowAnimation';
import { DURATION, RADIUS, SPACE, themedStyles } from '../../theme';
import { Button, type Action } from './Button';
import { Columns } from './Columns';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';

const TIME_TO_READ_MS = 3500;
const TIME_TO_ACT_MS = 10_000;

interface ToastContent {
  message: string;
  isError?: boolean;
  actions?: Action[];
}

const ToastContext = createContext<((toast: ToastContent) => void) | null>(null);

/** Shows a short message at the top of the screen, in place of the one before. */
export const useToast = () => useRequiredContext(ToastContext);

export function ToastHost({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<{ key: number; content: ToastContent } | null>(null);
  const show = useCallback(
    (content: ToastContent) => setToast(last => ({ key: (last?.key ?? 0) + 1, content })),
    [],
  );
  return (
    <ToastContext value={show}>
      {children}
      {toast && <Toast key={toast.key} {...toast.content} onGone={() => setToast(null)} />}
    </ToastContext>
  );
}

function Toast({ message, isError, actions, onGone }: ToastContent & { onGone(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const top = useSafeAreaInsets().top + SPACE.sm;
  const [isShown, setShown] = useState(true);
  const opacity = useShowAnimation(isShown, DURATION.toast, { onHidden: onGone });
  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [-SPACE.xl, 0] });
  useAnnouncement(message);

  const needsAttention = Boolean(actions || isError);
  const timeShown = needsAttention ? TIME_TO_ACT_MS : TIME_TO_READ_MS;
  useEffect(() => {
    const timer = setTimeout(() => setShown(false), timeShown);
    return () => clearTimeout(timer);
  }, [timeShown]);

  // A double tap can arrive before the toast has gone.
  const hasActed = useRef(false);
  const act = (action: Action) => {
    if (!hasActed.current) {
      hasActed.current = true;
      onGone();
      action.onPress();
    }
  };

  return (
    <Animated.View
      role="status"
      style={[
        styles.toast,
        !needsAttention && styles.passing,
        { top, opacity, transform: [{ translateY }] },
      ]}
    >
      <Row>
        <Icon glyph={isError ? CircleAlert : CircleCheck} color={isError ? 'danger' : 'brand'} />
        <Stack fill>
          <Text variant="label" weight="semibold">
            {message}
          </Text>
        </Stack>
        {needsAttention && (
          <IconButton
            kind="plain"
            glyph={X}
            label={t('common.hideMessage')}
            onPress={() => setShown(false)}
          />
        )}
      </Row>
      {actions && (
        <Stack style={styles.actions}>
          <Columns>
            {actions.map(action => (
              <Button
                key={action.label}
                compact
                kind="outline"
                label={action.label}
                onPress={() => act(action)}
              />
            ))}
          </Columns>
        </Stack>
      )}
    </Animated.View>
  );
}

const useStyles = themedStyles(colors => ({
  toast: {
    position: 'absolute',
    left: SPACE.md,
    right: SPACE.md,
    padding: SPACE.xs,
    paddingLeft: SPACE.lg,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 8px 20px ${colors.shadow}`,
  },
  // Taps go through to the header beneath.
  passing: { paddingVertical: SPACE.lg, pointerEvents: 'none' },
  actions: { paddingRight: SPACE.md, paddingBottom: SPACE.md },
}));
