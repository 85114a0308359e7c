import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '../../components/ui';
import { useSyncStatus } from './useSyncStatus';

/** Keeps one size, so a change of status moves nothing. A tap leads to the details. */
export function SyncIndicator() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useSyncStatus();
  if (!status) {
    return null;
  }

  const { isSynced, glyph, word, detail } = status;
  const tone = isSynced ? undefined : 'warning';
  return (
    <Touchable
      label={t('sync.label', { status: word })}
      accessibilityHint={detail}
      onPress={() => navigation.navigate('Settings')}
      style={styles.indicator}
    >
      <Icon glyph={glyph} size={18} color="faint" tone={tone} />
      <Text variant="gridLabel" color="faint" tone={tone}>
        {word}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { width: 56, alignItems: 'center' },
});
