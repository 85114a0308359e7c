import { execFileSync } from 'node:child_process';
import { chromium } from 'playwright-core';

const chromiumPath = () =>
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

export const launchBrowser = () =>
  chromium.launch({
    executablePath: chromiumPath(),
    // Chromium's own test microphone, which beeps, and no prompt for it.
    args: [
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      '--disable-quic',
    ],
  });
