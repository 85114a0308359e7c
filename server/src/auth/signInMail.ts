import escapeHtml from 'escape-html';
import { CODE_MINUTES } from './codeRules';
import { CODE_FONT, DARK, LIGHT, TEXT_FONT } from './look';
import type { Mail } from './mailer';

// Others may see this mail on a lock screen or in a shared inbox, so it never says what the app is.
const SUBJECT = 'Sign in to Tidewren';
const TYPE_THE_CODE = 'Or type this code in the app:';
const LIFETIME = `The link and the code work once, for ${CODE_MINUTES} minutes. Keep them to yourself.`;
const NOT_YOU = "If you didn't ask to sign in, you can ignore this email.";

const asText = (link: string, code: string) => `${SUBJECT}

Open this link on your phone:
${link}

${TYPE_THE_CODE}
${code}

${LIFETIME}
${NOT_YOU}
`;

// Tables and inline styles are what mail apps agree on.
const asHtml = (link: string, code: string) => `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${SUBJECT}</title>
<style>
  @media (prefers-color-scheme: dark) {
    .page { background: ${DARK.page} !important; }
    .card { background: ${DARK.card} !important; border-color: ${DARK.border} !important; }
    .title { color: ${DARK.text} !important; }
    .quiet { color: ${DARK.quiet} !important; }
    .name { color: ${DARK.brand} !important; }
    .button { background: ${DARK.brand} !important; color: ${DARK.onBrand} !important; }
    .code { background: ${DARK.tint} !important; color: ${DARK.brand} !important; }
  }
</style>
</head>
<body class="page" style="margin: 0; padding: 32px 16px; background: ${LIGHT.page};">
<table role="presentation" align="center" cellpadding="0" cellspacing="0"
  style="width: 100%; max-width: 440px; font: 16px/1.5 ${TEXT_FONT}; text-align: center;">
  <tr><td class="name"
    style="padding-bottom: 20px; font-size: 22px; font-weight: 700; color: ${LIGHT.brand};"
  >Tidewren</td></tr>
  <tr><td class="card quiet" style="padding: 32px 24px; border: 1px solid ${LIGHT.border};
    border-radius: 24px; background: ${LIGHT.card}; color: ${LIGHT.quiet};">
    <h1 class="title" style="margin: 0; font-size: 24px; color: ${LIGHT.text};">Your sign-in link</h1>
    <p style="margin: 4px 0 24px;">Tap the button on your phone.</p>
    <a class="button" href="${escapeHtml(link)}" style="display: block; padding: 14px;
      border-radius: 16px; background: ${LIGHT.brand}; color: ${LIGHT.onBrand}; font-weight: 700;
      text-decoration: none;">${SUBJECT}</a>
    <p style="margin: 28px 0 8px;">${TYPE_THE_CODE}</p>
    <p class="code" style="margin: 0; padding: 14px 0; border-radius: 16px; letter-spacing: 5px;
      font: 700 28px ${CODE_FONT}; background: ${LIGHT.tint}; color: ${LIGHT.brand};">${code}</p>
    <p style="margin: 20px 0 0; font-size: 14px;">${LIFETIME}</p>
  </td></tr>
  <tr><td class="quiet"
    style="padding: 20px 24px 0; font-size: 14px; color: ${LIGHT.quiet};">${NOT_YOU}</td></tr>
</table>
</body>
</html>`;

export function signInMail(publicUrl: string, email: string, code: string): Mail {
  // Mail scanners open links. A fragment reaches no server, so opening one spends nothing.
  const link = `${publicUrl}/sign-in#${new URLSearchParams({ email, code })}`;
  return { to: email, subject: SUBJECT, text: asText(link, code), html: asHtml(link, code) };
}
