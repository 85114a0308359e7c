import { HELPLINE_DIRECTORY_URL, helpLinesFor } from '@tidewren/core';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../hooks/useAccount';
import { useOpenLink } from '../hooks/useOpenLink';
import { useServices } from '../hooks/useServices';
import { countryName } from '../i18n/countries';
import { Button, Columns, ErrorText, Stack, Text } from './ui';

/** The numbers of the user's region as call buttons. They need no connection. */
export function HelpLines({ withCrisisLine }: { withCrisisLine?: boolean }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'chat.help' });
  const openLink = useOpenLink();
  const region = useRecords(records => records.profile.region);
  const { emergency, crisis } = helpLinesFor(region);
  // The user may be travelling, so the country stands beside every number.
  const country = countryName(region);
  const hasNumbers = emergency.length > 0;

  return (
    <Stack gap="md">
      {hasNumbers ? (
        <CallButtons kind="danger" title={t('emergency', { country })} numbers={emergency} />
      ) : (
        <Text weight="bold">{t('noNumbers')}</Text>
      )}
      {withCrisisLine && crisis && (
        <CallButtons kind="primary" title={t('crisis', { country })} numbers={[crisis]} />
      )}
      {hasNumbers && (
        <Text variant="caption" color="muted">
          {t('elsewhere')}
        </Text>
      )}
      {(withCrisisLine || !hasNumbers) && (
        <Button
          compact
          kind="outline"
          glyph={ExternalLink}
          label={t('directory')}
          onPress={() => openLink(HELPLINE_DIRECTORY_URL)}
        />
      )}
    </Stack>
  );
}

interface CallButtonsProps {
  kind: 'danger' | 'primary';
  title: string;
  numbers: string[];
}

function CallButtons({ kind, title, numbers }: CallButtonsProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'chat.help' });
  const { links } = useServices();
  const [failedNumber, setFailedNumber] = useState<string | null>(null);

  function call(number: string) {
    setFailedNumber(null);
    links.open(`tel:${number.replaceAll(' ', '')}`).catch(() => setFailedNumber(number));
  }

  return (
    <Stack gap="sm">
      <Text variant="label" weight="semibold">
        {title}
      </Text>
      <Columns>
        {numbers.map(number => (
          <Button
            key={number}
            kind={kind}
            glyph={Phone}
            label={t('call', { number })}
            onPress={() => call(number)}
          />
        ))}
      </Columns>
      {failedNumber && <ErrorText>{t('callFailed', { number: failedNumber })}</ErrorText>}
    </Stack>
  );
}
