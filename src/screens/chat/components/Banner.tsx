import Info from 'lucide-react-native/icons/info';
import Phone from 'lucide-react-native/icons/phone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Button, Icon, Row, Text, Touchable, useOpenSheet } from '../../../components/ui';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLargeText } from '../../../hooks/useLargeText';
import { useOnline } from '../../../hooks/useStores';
import { RADIUS, SPACE, themedStyles } from '../../../theme';
import { HelpSheet } from './HelpSheet';
import { WhatItSeesSheet } from './WhatItSeesSheet';

/** Pinned above the messages. */
export function Banner() {
  return useOnline() ? <Disclaimer /> : <Offline />;
}

function Disclaimer() {
  const { t } = useTranslation();
  const styles = useStyles();
  const openSheet = useOpenSheet();
  const inFull = `${t('chat.disclaimer')} ${t('estimate.reminder')}`;
  // In full, large text would push the text box under the keyboard. Replies carry the reminder too.
  const shown = useLargeText() ? t('chat.disclaimer') : inFull;
  return (
    <Touchable
      label={inFull}
      accessibilityHint={t('chat.sees.title')}
      onPress={() => openSheet(<WhatItSeesSheet />)}
      style={[styles.banner, styles.disclaimer]}
    >
      <Row>
        <Icon glyph={Info} size={16} color="muted" />
        <Text variant="small" color="muted">
          {shown}
        </Text>
      </Row>
    </Touchable>
  );
}

/** Nothing can be typed now, so the help lines are one tap away. */
function Offline() {
  const { t } = useTranslation();
  const styles = useStyles();
  const openSheet = useOpenSheet();
  useAnnouncement(t('chat.offline'));
  return (
    <Row wrap spread style={[styles.banner, styles.offline]}>
      <Row role="status" style={styles.status}>
        <Icon glyph={WifiOff} size={16} tone="warning" />
        <Text variant="caption" weight="semibold" tone="warning">
          {t('chat.offline')}
        </Text>
      </Row>
      <Button
        compact
        kind="plain"
        glyph={Phone}
        label={t('chat.help.short')}
        onPress={() => openSheet(<HelpSheet />)}
      />
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  banner: { marginHorizontal: SPACE.lg, borderRadius: RADIUS.control },
  disclaimer: {
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    paddingVertical: SPACE.sm,
    backgroundColor: colors.inset,
  },
  offline: { gap: 0, backgroundColor: colors.tones.warning.tint },
  status: { maxWidth: '100%', paddingLeft: SPACE.md, paddingVertical: SPACE.sm },
}));
