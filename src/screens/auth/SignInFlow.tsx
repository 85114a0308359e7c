import { useState } from 'react';
import { useSession } from '../../hooks/useStores';
import { CheckMailScreen } from './CheckMailScreen';
import { WelcomeScreen } from './WelcomeScreen';

export function SignInFlow() {
  const awaitedEmail = useSession(session => session.awaitedEmail);
  // Kept here so that going back to mend a typo finds the address still typed.
  const [typedEmail, setTypedEmail] = useState(awaitedEmail ?? '');
  return awaitedEmail ? (
    <CheckMailScreen email={awaitedEmail} />
  ) : (
    <WelcomeScreen email={typedEmail} onEmailChange={setTypedEmail} />
  );
}
