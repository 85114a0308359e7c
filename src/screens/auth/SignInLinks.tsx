import type { VerifyRequest } from '@tidewren/core';
import MailQuestionMark from 'lucide-react-native/icons/mail-question-mark';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, useOpenSheet, useToast } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { describeSignInError } from './signInError';
import { readSignInLink } from './signInLink';

/** Acts on the sign-in link that launched the app, and on any that arrives while it runs. */
export function SignInLinks() {
  const { t } = useTranslation();
  const { links } = useServices();
  const { session } = useStores();
  const openSheet = useOpenSheet();
  const toast = useToast();

  function signIn(request: VerifyRequest) {
    session
      .getState()
      .signInWithCode(request)
      .catch(error => toast({ message: describeSignInError(error, t), isError: true }));
  }

  const follow = useEffectEvent((url: string | null) => {
    const request = url ? readSignInLink(url) : null;
    if (!request) {
      return;
    }
    const { status, email, awaitedEmail } = session.getState();
    if (status !== 'signedOut') {
      if (request.email !== email) {
        toast({ message: t('auth.alreadySignedIn'), isError: true });
      }
    } else if (request.email === awaitedEmail) {
      signIn(request);
    } else {
      // Someone else's link must not quietly put this user's logs into their account.
      openSheet(
        <ConfirmSheet
          glyph={MailQuestionMark}
          title={t('auth.foreignLink.title')}
          message={t('auth.foreignLink.message', { email: request.email })}
          confirmLabel={t('common.continue')}
          onConfirm={() => signIn(request)}
        />,
      );
    }
  });

  useEffect(() => {
    void links.initialUrl().then(url => follow(url));
    return links.watch(url => follow(url));
  }, [links]);

  return null;
}
