import { useMutation } from '@tanstack/react-query';
import { emailSchema } from '@tidewren/core';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Stack, TextField } from '../../../components/ui';
import { useSession } from '../../../hooks/useStores';
import { describeSignInError } from '../signInError';

export interface EmailFormProps {
  email: string;
  onEmailChange(email: string): void;
}

export function EmailForm({ email, onEmailChange }: EmailFormProps) {
  const { t } = useTranslation();
  const [error, setError] = useState<string>();
  const request = useMutation({
    mutationFn: useSession(session => session.requestLink),
    onError: cause => setError(describeSignInError(cause, t)),
  });

  function submit() {
    const address = emailSchema.safeParse(email);
    setError(address.success ? undefined : t('auth.emailInvalid'));
    if (address.success) {
      request.mutate(address.data);
    }
  }

  return (
    <Stack gap="md">
      <TextField
        label={t('auth.email')}
        glyph={Mail}
        value={email}
        error={error}
        onChangeText={onEmailChange}
        onSubmitEditing={submit}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button label={t('auth.sendLink')} busy={request.isPending} onPress={submit} />
    </Stack>
  );
}
