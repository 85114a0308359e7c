import type { Locator, Page } from 'playwright-core';
import type { SwitchName } from '../../dev/preview/phone/switches';
import { labelled } from '../../dev/testing/labelled';

type Name = string | RegExp;

const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'switch', 'tab', 'link'] as const;

/** Drives the app as a screen reader does: by roles and spoken labels alone. */
export function drivePhone(page: Page) {
  const control = (name: Name): Locator =>
    CONTROL_ROLES.map(role => page.getByRole(role, { name: labelled(name) }))
      .reduce((either, other) => either.or(other))
      .first();

  const text = (words: Name): Locator =>
    page
      .getByText(words)
      .and(page.locator(':not([aria-hidden=true] *)'))
      .filter({ visible: true })
      .first();

  return {
    page,
    control,
    text,
    tap: (name: Name) => control(name).click(),
    type: (name: string, words: string) =>
      page.getByRole('textbox', { name, exact: true }).fill(words),
    /** Waits for the words, and fails with a timeout that names them if they never come. */
    shows: (words: Name) =>
      text(words)
        .waitFor()
        .then(() => true),
    /** Waits for a control, as `shows` does for words. */
    offers: (name: Name) =>
      control(name)
        .waitFor()
        .then(() => true),
    setSwitch: (name: SwitchName, isOn: boolean) =>
      page.evaluate(change => window.setSwitch(change.name, change.isOn), { name, isOn }),
    openLink: (url: string) => page.evaluate(link => window.phone.links.deliver(link), url),
    async drag(from: Locator, by: { x: number; y: number }) {
      await from.hover();
      const { x, y, width, height } = await from.evaluate(node => node.getBoundingClientRect());
      await page.mouse.down();
      await page.mouse.move(x + width / 2 + by.x, y + height / 2 + by.y, { steps: 8 });
      await page.mouse.up();
    },
    /** Sends the app to the background, and brings it back that much later. */
    async leaveFor(seconds: number) {
      await page.evaluate(() => window.setSwitch('background', true));
      await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + seconds * 1000);
      await page.evaluate(() => window.setSwitch('background', false));
    },
    /** Taps the control that opens the file picker, and picks this file. */
    async pickFile(opener: Name, name: string, content: string) {
      const [picker] = await Promise.all([
        page.waitForEvent('filechooser'),
        control(opener).click(),
      ]);
      await picker.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
    },
    restart: () => page.reload(),
  };
}

export type Phone = ReturnType<typeof drivePhone>;
