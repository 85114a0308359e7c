import type { ExportFile } from '@tidewren/core';
import { retry } from 'es-toolkit/function';
import { codeWithoutMail, seedAccount, type AccountSeed } from '../../dev/logins/seedAccount';
import { phoneAddress, type LaunchOptions } from '../../dev/preview/phone/launchOptions';
import { cannedSpeechEngine } from '../../dev/standIns/speechEngine';
import { anEmail } from '../../dev/testing/factories';
import { startTestServer } from '../../dev/testing/testServer';
import { NOW } from '../../dev/testing/today';
import { launchBrowser } from './browser';
import { drivePhone } from './phone';
import { servePreview } from './preview';

export const SCREENS = {
  regular: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 16 } },
};

export interface PhoneOptions extends LaunchOptions {
  screen?: keyof typeof SCREENS;
}

/** The real server on a database of its own, the built app, and Chromium. */
export async function startStage() {
  const [server, browser] = await Promise.all([
    startTestServer({ speechEngine: cannedSpeechEngine }),
    launchBrowser(),
  ]);
  const preview = await servePreview(server.url);

  /** A fresh install, in a browser profile of its own. */
  async function newPhone({ screen = 'regular', ...launch }: PhoneOptions = {}) {
    const { viewport, insets } = SCREENS[screen];
    const page = await browser.newPage({
      viewport,
      locale: 'en-GB',
      timezoneId: 'America/Toronto',
      reducedMotion: 'reduce',
    });
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    page.on('pageerror', error => console.error(error));
    await page.goto(preview.url + phoneAddress({ now: NOW, ...launch }));
    await page.getByRole('heading').first().waitFor();
    return drivePhone(page);
  }

  /** Another phone, signed in to this address. */
  async function phoneOf(email: string, options?: PhoneOptions) {
    const request = await codeWithoutMail(server.database, email);
    return { email, ...(await newPhone({ ...options, ...request })) };
  }

  return {
    server,
    newPhone,
    phoneOf,

    /** A phone on Today, signed in to a new account that holds `seed`. */
    async signedInPhone(seed: AccountSeed = {}, options?: PhoneOptions) {
      const email = anEmail();
      await seedAccount(server, email, seed);
      return phoneOf(email, options);
    },

    /** The server's copy of the account. */
    async stored(email: string) {
      const { http } = await server.signIn(email);
      return (await http.get<ExportFile>('/export')).data;
    },

    closePhones: () => Promise.all(browser.contexts().map(context => context.close())),

    async close() {
      await browser.close();
      await preview.close();
      await server.close();
    },
  };
}

export type Stage = Awaited<ReturnType<typeof startStage>>;

/** Repeats a check until it passes, for what the phone does in the background. */
export const eventually = (check: () => Promise<void>) =>
  retry(check, { retries: 150, delay: 100 });
