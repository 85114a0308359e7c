import { useEffect, useState } from 'react';
import { SheetHost } from '../components/ui';
import { useServices } from '../hooks/useServices';
import { useSession } from '../hooks/useStores';
import { EndReminders } from '../reminders/EndReminders';
import { SignInFlow } from '../screens/auth/SignInFlow';
import { SignInLinks } from '../screens/auth/SignInLinks';
import { SignUpFlow } from '../screens/onboarding/SignUpFlow';
import { TooYoungScreen } from '../screens/onboarding/TooYoungScreen';
import { UnreadableScreen } from '../screens/trouble/UnreadableScreen';
import { SignedIn } from './SignedIn';

/** Picks the part of the app that the session allows. */
export function Root() {
  const { splash } = useServices();
  const status = useSession(session => session.status);
  const account = useSession(session => session.account);
  // Kept here because the message has to outlive the sign-out that comes with it.
  const [unmetAge, setUnmetAge] = useState<number | null>(null);
  const [opensOnImport, setOpensOnImport] = useState(false);

  const isLoading = status === 'loading';
  useEffect(() => {
    if (!isLoading) {
      splash.hide();
    }
  }, [isLoading, splash]);

  if (isLoading) {
    return null;
  }
  if (status === 'unreadable') {
    return <UnreadableScreen />;
  }

  function flow() {
    if (account) {
      return (
        <SignedIn
          key={account.uid}
          account={account}
          opensOnImport={opensOnImport}
          onOpened={() => setOpensOnImport(false)}
        />
      );
    }
    if (unmetAge) {
      return <TooYoungScreen minimumAge={unmetAge} onDone={() => setUnmetAge(null)} />;
    }
    return status === 'needsProfile' ? (
      <SignUpFlow onTooYoung={setUnmetAge} onWantsImport={setOpensOnImport} />
    ) : (
      <SignInFlow />
    );
  }

  return (
    <SheetHost>
      <SignInLinks />
      {!account && <EndReminders />}
      {flow()}
    </SheetHost>
  );
}
