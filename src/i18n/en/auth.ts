export const auth = {
  tagline: 'Your cycle, in your own words',
  welcome: 'Welcome',
  intro: "We'll email you a link. No password needed.",
  email: 'Email address',
  emailInvalid: 'Enter your full email address, like name@example.com.',
  sendLink: 'Email me a sign-in link',
  or: 'or',
  appleFailed: "Couldn't sign in with Apple. Check your connection, or use your email address.",
  signedOut: {
    expired: 'Please sign in again. Entries that had not synced are kept for when you do.',
    erased: 'Your account and all its data have been deleted.',
  },
  checkMail: {
    title: 'Check your mail',
    message:
      'We sent a link to {{email}}. Open it on this phone, or type its code here. It works for 15 minutes.',
    code: 'Sign-in code',
    codeIncomplete: 'The code has {{count}} letters and numbers.',
    signIn: 'Sign in',
    resend: 'Send a new link',
    resent: 'A new link is on its way',
    spam: 'Nothing after a minute? Look in your spam folder.',
  },
  foreignLink: {
    title: 'Sign in with this address?',
    message:
      'This link is for {{email}}, and was not asked for on this phone. Continue only if that address is yours.',
  },
  alreadySignedIn: 'You are already signed in. To use another account, sign out in Settings first.',
  errors: {
    code_wrong: 'That code does not match. Check it against the newest email.',
    code_used: 'That code has already been used. Send a new link.',
    code_expired: 'That code has expired. Send a new link.',
    code_locked: 'That was too many tries. Send a new link.',
    rate_limited: 'That was too many tries for now. Wait a while, then try again.',
    mail_failed: "We couldn't send the email. Check the address, and try again in a moment.",
    unreachable: "Couldn't reach Tidewren. Check your connection and try again.",
    other: 'Something went wrong on our side. Try again in a moment.',
  },
};
