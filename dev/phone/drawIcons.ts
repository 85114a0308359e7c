/** Draws the launcher, notification and splash pictures of both platforms from the logo. */
import { mkdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp, { type Sharp } from 'sharp';

const ANDROID = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS = 'ios/Tidewren/Images.xcassets';
const IOS_ICON_PIXELS = [40, 58, 60, 80, 87, 120, 180, 1024];
const IOS_SCALES = [2, 3];
const SPLASH_LOGO_POINTS = 96;

const tile = readFileSync('src/assets/logo.svg', 'utf8');
const squareTile = tile.replace(/ rx="\d+"/, '');
const markAlone = tile.replace(/<rect .*\/>/, '');
const markCropped = markAlone.replace('viewBox="0 0 96 96"', 'viewBox="14 14 68 68"');

/** Sizes in dp: the picture, and the clear margin that Android wants on each side of it. */
const ANDROID_PICTURES = [
  { kind: 'mipmap', name: 'ic_launcher', svg: tile, size: 44, margin: 2 },
  { kind: 'mipmap', name: 'ic_launcher_foreground', svg: markAlone, size: 68, margin: 20 },
  { kind: 'drawable', name: 'ic_notification', svg: markCropped, size: 24, margin: 0 },
  { kind: 'drawable', name: 'splash_logo', svg: tile, size: SPLASH_LOGO_POINTS, margin: 96 },
];

const draw = (svg: string, pixels: number) => sharp(Buffer.from(svg)).resize(pixels);

async function save(path: string, picture: Sharp) {
  mkdirSync(dirname(path), { recursive: true });
  await picture.png({ compressionLevel: 9 }).toFile(path);
}

async function main() {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    for (const { kind, name, svg, size, margin } of ANDROID_PICTURES) {
      const edge = margin * scale;
      const edges = { top: edge, right: edge, bottom: edge, left: edge, background: 'transparent' };
      await save(
        `${ANDROID}/${kind}-${density}/${name}.png`,
        draw(svg, size * scale).extend(edges),
      );
    }
  }
  // iOS rounds the corners itself, and the App Store refuses an icon with an alpha channel.
  for (const pixels of IOS_ICON_PIXELS) {
    const icon = draw(squareTile, pixels).removeAlpha();
    await save(`${IOS}/AppIcon.appiconset/icon-${pixels}.png`, icon);
  }
  for (const scale of IOS_SCALES) {
    const logo = draw(tile, SPLASH_LOGO_POINTS * scale);
    await save(`${IOS}/SplashLogo.imageset/logo@${scale}x.png`, logo);
  }
}

void main();
