import { useMutation } from '@tanstack/react-query';
import { SIGN_IN_CODE_LENGTH } from '@tidewren/core';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, Stack, Statement, Text, TextField, useToast } from '../../components/ui';
import { useBackButton } from '../../hooks/useBackButton';
import { useStores } from '../../hooks/useStores';
import { describeSignInError } from './signInError';

export function CheckMailScreen({ email }: { email: string }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { requestLink, cancelLink, signInWithCode } = useStores().session.getState();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  useBackButton(cancelLink);

  const showErrors = {
    onMutate: () => setError(undefined),
    onError: (cause: Error) => setError(describeSignInError(cause, t)),
  };
  const signIn = useMutation({ ...showErrors, mutationFn: signInWithCode });
  const resend = useMutation({
    ...showErrors,
    mutationFn: requestLink,
    onSuccess() {
      setCode('');
      toast({ message: t('auth.checkMail.resent') });
    },
  });

  function submit() {
    if (code.trim().length < SIGN_IN_CODE_LENGTH) {
      setError(t('auth.checkMail.codeIncomplete', { count: SIGN_IN_CODE_LENGTH }));
    } else {
      signIn.mutate({ email, code });
    }
  }

  return (
    <Screen onBack={cancelLink}>
      <Statement
        glyph={MailCheck}
        title={t('auth.checkMail.title')}
        message={t('auth.checkMail.message', { email })}
      />
      <Stack gap="md">
        <TextField
          label={t('auth.checkMail.code')}
          glyph={KeyRound}
          value={code}
          error={error}
          onChangeText={setCode}
          onSubmitEditing={submit}
          maxLength={2 * SIGN_IN_CODE_LENGTH}
          autoComplete="one-time-code"
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="go"
        />
        <Button label={t('auth.checkMail.signIn')} busy={signIn.isPending} onPress={submit} />
        <Button
          kind="plain"
          label={t('auth.checkMail.resend')}
          busy={resend.isPending}
          onPress={() => resend.mutate(email)}
        />
        <Text variant="caption" color="muted" centered>
          {t('auth.checkMail.spam')}
        </Text>
      </Stack>
    </Screen>
  );
}
