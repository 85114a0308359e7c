import { parseArgs } from 'node:util';
import { SCENES } from './scenes';
import { reachScene, settle } from './scenes/scene';
import { buildPreview } from './support/preview';
import { SCREENS, startStage } from './support/stage';

const TALL_HEIGHT = 1800;

/** Photographs the scenes whose names match a pattern, light and dark, into screenshots/. */
async function main() {
  const flag = { type: 'boolean' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { small: flag, 'large-text': flag, tall: flag },
  });
  const pattern = new RegExp(positionals[0] ?? '');
  const screen = values.small ? 'small' : 'regular';
  const textScale = values['large-text'] ? '2' : '1';

  buildPreview();
  const stage = await startStage();
  try {
    for (const [name, scene] of Object.entries(SCENES).filter(([key]) => pattern.test(key))) {
      const phone = await reachScene(scene, stage, { screen, textScale });
      if (values.tall) {
        await phone.page.setViewportSize({ ...SCREENS[screen].viewport, height: TALL_HEIGHT });
      }
      for (const colorScheme of ['light', 'dark'] as const) {
        const path = `screenshots/${[name, ...Object.keys(values), colorScheme].join('.')}.png`;
        await phone.page.emulateMedia({ colorScheme });
        await settle(phone);
        await phone.page.screenshot({ path });
        console.log(path);
      }
      await stage.closePhones();
    }
  } finally {
    await stage.close();
  }
}

void main();
