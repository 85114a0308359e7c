import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { HEALTH_TYPES, type HealthType } from '@tidewren/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { Button, ListCard, Notice, Screen, Stack, Text } from '../../components/ui';
import { useHealth } from '../../health/useHealth';
import { useServices } from '../../hooks/useServices';
import { HealthTypeRow } from './HealthTypeRow';
import { LastSync } from './LastSync';

export function HealthScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { links } = useServices();
  const { settings, trouble, typesOn, typesWithData, actions } = useHealth();
  const sync = useMutation({
    mutationFn: async (types: readonly HealthType[]) => actions?.sync(types),
  });

  function doubtAbout(type: HealthType) {
    if (trouble === 'denied') {
      return 'notAllowed';
    }
    const isSilent = typesOn.includes(type) && !typesWithData.includes(type);
    return isSilent && !sync.isPending && !trouble ? 'maybeNotAllowed' : null;
  }
  const hasDoubts = HEALTH_TYPES.some(doubtAbout);

  return (
    <Screen
      title={t('health.title')}
      onBack={navigation.goBack}
      footer={
        typesOn.length === 0 && (
          <Button
            label={t('health.connect')}
            busy={sync.isPending}
            onPress={() => sync.mutate(HEALTH_TYPES)}
          />
        )
      }
    >
      {hasDoubts ? (
        <Notice
          glyph={ShieldOff}
          tone="warning"
          title={t('health.access.title')}
          message={t('health.access.message')}
          actions={[{ label: t('health.openSettings'), onPress: links.openSystemSettings }]}
        />
      ) : (
        <Notice
          glyph={Smartphone}
          title={t('health.intro.title')}
          message={t('health.intro.message')}
        />
      )}{' '}
      <Stack gap="sm">
        <ListCard>
          {HEALTH_TYPES.map(type => (
            <HealthTypeRow
              key={type}
              type={type}
              doubt={doubtAbout(type)}
              onTurnOn={() => sync.mutate([type])}
            />
          ))}
        </ListCard>
        <Text variant="caption" color="muted">
          {t('health.turningOff')}
        </Text>
      </Stack>
      {trouble === 'readFailed' && (
        <Notice
          glyph={CircleAlert}
          tone="warning"
          title={t('health.readFailed.title')}
          message={t('health.readFailed.message')}
          actions={[{ label: t('common.tryAgain'), onPress: () => sync.mutate([]) }]}
        />
      )}
      {typesOn.length > 0 && <LastSync at={settings.lastHealthSyncAt} />}
    </Screen>
  );
}
