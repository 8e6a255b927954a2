import { existsSync } from 'node:fs';
import { name as componentName } from '../../app.json';
import { version } from '../../package.json';
import { DEFAULT_SETTINGS } from '../../src/constants/defaults';
import { ACCENT_COLORS } from '../../src/constants/palette';
import { FONTS } from '../../src/constants/theme';
import {
  ANDROID_NOTIFICATION_ICON,
  ANDROID_SOUND_RESOURCES,
} from '../../src/services/notificationAssets';
import { SOUNDS } from '../../src/types/reminder';
import { ANDROID_MAIN, ANDROID_RESOURCES, readText, readXml } from './projectFiles';

const DENSITIES = ['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'];

const buildScript = readText('android/app/build.gradle');

describe('Android project', () => {
  it('starts the component that index.js registers', () => {
    const activity = readText(`${ANDROID_MAIN}/java/app/pouncebook/MainActivity.kt`);

    expect(activity).toContain(`getMainComponentName(): String = "${componentName}"`);
  });

  it('has the version of package.json', () => {
    expect(buildScript).toContain(`versionName "${version}"`);
  });

  it.each(SOUNDS)('has a raw resource for the %s sound', sound => {
    const path = `${ANDROID_RESOURCES}/raw/${ANDROID_SOUND_RESOURCES[sound]}.wav`;

    expect(existsSync(path)).toBe(true);
  });

  it('packages src/assets as an asset directory', () => {
    expect(buildScript).toContain('main.assets.srcDir("../../src/assets")');
  });

  it.each(Object.values(FONTS))('has an asset for the font %s', font => {
    expect(existsSync(`src/assets/fonts/${font}.ttf`)).toBe(true);
  });

  it.each([
    ['drawable', ANDROID_NOTIFICATION_ICON],
    ['drawable', 'launch_logo'],
    ['mipmap', 'ic_launcher'],
    ['mipmap', 'ic_launcher_background'],
    ['mipmap', 'ic_launcher_foreground'],
    ['mipmap', 'ic_launcher_monochrome'],
  ])('has the image %s/%s at every density', (type, name) => {
    const paths = DENSITIES.map(density => `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`);

    expect(paths.filter(path => !existsSync(path))).toEqual([]);
  });

  it.each([
    `@drawable/${ANDROID_NOTIFICATION_ICON}`,
    ...SOUNDS.map(sound => `@raw/${ANDROID_SOUND_RESOURCES[sound]}`),
  ])('exempts %s from resource shrinking', resource => {
    const { resources } = readXml(`${ANDROID_RESOURCES}/raw/app_pouncebook_keep.xml`);

    expect(resources.keep.split(',')).toContain(resource);
  });

  it.each([
    ['light', 'values'],
    ['dark', 'values-night'],
  ])('has the %s colors of the default accent', (colorScheme, directory) => {
    const { page, card, action } = ACCENT_COLORS[DEFAULT_SETTINGS.accent][colorScheme];

    const { resources } = readXml(`${ANDROID_RESOURCES}/${directory}/colors.xml`);
    const colors = Object.fromEntries(resources.color.map(color => [color.name, color['#text']]));

    expect(colors).toEqual({ page, card, action });
  });
});
