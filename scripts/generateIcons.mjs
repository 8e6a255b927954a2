// Renders the SVG files in assets/ as the icons and launch logos of both native projects.
import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp from 'sharp';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_APP_ICON = 'ios/Pouncebook/Images.xcassets/AppIcon.appiconset';
const IOS_LAUNCH_LOGO = 'ios/Pouncebook/Images.xcassets/LaunchLogo.imageset';
const IOS_ICON_SIZE = 1024;

const BACKGROUND = 'assets/icon-background.svg';
const FOREGROUND = 'assets/icon-foreground.svg';

// An icon layer is 2160 px square and includes the margin of an Android adaptive icon.
const ROUND_REGION = { left: 360, top: 360, width: 1440, height: 1440 };
const SQUARE_REGION = { left: 400, top: 420, width: 1360, height: 1360 };

const LAUNCH_LOGO_SIZE_DP = 144;

async function writePng(image, size, outputPath) {
  mkdirSync(dirname(outputPath), { recursive: true });
  await image.resize(size, size).png({ compressionLevel: 9 }).toFile(outputPath);
}

async function writeAndroidImage(input, sizeDp, resourceType, resourceName) {
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    const outputPath = `${ANDROID_RESOURCES}/${resourceType}-${density}/${resourceName}.png`;
    await writePng(sharp(input), sizeDp * scale, outputPath);
  }
}

function cropToCircle(input) {
  const { width } = ROUND_REGION;
  const mask = `<svg width="${width}" height="${width}"><circle cx="50%" cy="50%" r="50%"/></svg>`;
  return sharp(input)
    .extract(ROUND_REGION)
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .toBuffer();
}

async function writeAndroidImages(roundIcon) {
  await writeAndroidImage(BACKGROUND, 108, 'mipmap', 'ic_launcher_background');
  await writeAndroidImage(FOREGROUND, 108, 'mipmap', 'ic_launcher_foreground');
  await writeAndroidImage('assets/icon-monochrome.svg', 108, 'mipmap', 'ic_launcher_monochrome');
  await writeAndroidImage(roundIcon, 48, 'mipmap', 'ic_launcher');
  await writeAndroidImage('assets/notification-icon.svg', 24, 'drawable', 'ic_notification');

  // Android scales the launch drawable to 288 dp, so padding sets the size of the logo.
  const margin = ROUND_REGION.width / 2;
  const paddedLogo = await sharp(roundIcon)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: 'transparent' })
    .toBuffer();
  await writeAndroidImage(paddedLogo, 2 * LAUNCH_LOGO_SIZE_DP, 'drawable', 'launch_logo');
}

async function writeIosImages(icon, roundIcon) {
  const variants = {
    // App Store Connect rejects a default icon that has an alpha channel.
    default: sharp(icon).removeAlpha(),
    dark: sharp(FOREGROUND),
    tinted: sharp(FOREGROUND).flatten().grayscale(),
  };
  for (const [name, image] of Object.entries(variants)) {
    await writePng(image.extract(SQUARE_REGION), IOS_ICON_SIZE, `${IOS_APP_ICON}/${name}.png`);
  }
  for (const scale of [2, 3]) {
    const outputPath = `${IOS_LAUNCH_LOGO}/logo@${scale}x.png`;
    await writePng(sharp(roundIcon), LAUNCH_LOGO_SIZE_DP * scale, outputPath);
  }
}

async function generateIcons() {
  const icon = await sharp(BACKGROUND)
    .composite([{ input: FOREGROUND }])
    .toBuffer();
  const roundIcon = await cropToCircle(icon);
  await writeAndroidImages(roundIcon);
  await writeIosImages(icon, roundIcon);
}

await generateIcons();
