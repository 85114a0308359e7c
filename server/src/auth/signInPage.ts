import { createHash } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@tidewren/core';
import { CODE_MINUTES } from './codeRules';
import { CODE_FONT, DARK, LIGHT, TEXT_FONT } from './look';

const variables = (colours: typeof LIGHT) =>
  Object.entries(colours)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(' ');

const STYLE = `
  :root { color-scheme: light dark; ${variables(LIGHT)} }
  @media (prefers-color-scheme: dark) { :root { ${variables(DARK)} } }
  * { box-sizing: border-box; margin: 0; }
  body {
    display: grid; place-items: center; min-height: 100dvh; padding: 32px 16px;
    background: var(--page); color: var(--quiet); font: 1rem/1.5 ${TEXT_FONT};
  }
  main { width: 100%; max-width: 26rem; text-align: center; overflow-wrap: anywhere; }
  header { margin-bottom: 20px; color: var(--brand); font-size: 1.375rem; font-weight: 700; }
  section {
    padding: 32px 24px; border: 1px solid var(--border); border-radius: 24px;
    background: var(--card);
  }
  h1 { margin-bottom: 4px; font-size: 1.5rem; }
  h1, strong { color: var(--text); }
  small { font-size: 0.875rem; }
  #open {
    display: block; margin: 24px 0 28px; padding: 14px; border-radius: 16px;
    background: var(--brand); color: var(--onBrand); font-weight: 700; text-decoration: none;
  }
  #open:active { opacity: 0.85; }
  #open:focus-visible { outline: 2px solid var(--brand); outline-offset: 3px; }
  #code {
    margin: 8px 0 20px; padding: 14px 0; border-radius: 16px; background: var(--tint);
    color: var(--brand); font: 700 1.75rem ${CODE_FONT}; letter-spacing: 5px; user-select: all;
  }
`;

const SCRIPT = `
  const element = id => document.getElementById(id);
  const fragment = new URLSearchParams(location.hash.slice(1));
  const email = fragment.get('email');
  const code = fragment.get('code');
  if (email && /^[A-Z0-9]{${SIGN_IN_CODE_LENGTH}}$/.test(code)) {
    element('email').textContent = email;
    element('code').textContent = code;
    element('open').href = 'tidewren://sign-in#' + new URLSearchParams({ email, code });
    element('ready').hidden = false;
    element('unreadable').hidden = true;
    // A computer has no app to open, and its browser would show an error.
    if (matchMedia('(pointer: coarse)').matches) {
      element('open').click();
    }
  }
  addEventListener('hashchange', () => location.reload());
`;

/** Shown when the mail's link opens in a browser instead of the app. */
export const SIGN_IN_PAGE = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>Sign in to Tidewren</title>
<style>${STYLE}</style>
</head>
<body>
<main>
  <header>Tidewren</header>
  <section id="ready" hidden>
    <h1>Nearly there</h1>
    <p>Open the app to sign in as <strong id="email"></strong></p>
    <a id="open">Open Tidewren</a>
    <p>Or type this code on your phone:</p>
    <p id="code"></p>
    <small>It works once, for ${CODE_MINUTES} minutes.</small>
  </section>
  <section id="unreadable">
    <h1>Use the code instead</h1>
    <p>This link could not be read. Open Tidewren and type the code from your email.</p>
  </section>
</main>
<script>${SCRIPT}</script>
</body>
</html>`;

const only = (source: string) => `'sha256-${createHash('sha256').update(source).digest('base64')}'`;

/** The page may run its own style and script, and can load or send nothing. */
export const SIGN_IN_PAGE_POLICY = [
  "default-src 'none'",
  `style-src ${only(STYLE)}`,
  `script-src ${only(SCRIPT)}`,
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');
