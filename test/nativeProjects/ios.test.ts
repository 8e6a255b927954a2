import { existsSync } from 'node:fs';
import { name as componentName } from '../../app.json';
import { version } from '../../package.json';
import { DEFAULT_SETTINGS } from '../../src/constants/defaults';
import { ACCENT_COLORS } from '../../src/constants/palette';
import { FONTS } from '../../src/constants/theme';
import { IOS_SOUND_FILES } from '../../src/services/notificationAssets';
import { SOUNDS } from '../../src/types/reminder';
import { IOS_APP, listXcodeResources, readIosAssetSet, readPlist, readText } from './projectFiles';

const infoPlist = readPlist(`${IOS_APP}/Info.plist`);
const resourcePaths = listXcodeResources();

function toHexColor({ red, green, blue }) {
  return `#${red}${green}${blue}`.replaceAll('0x', '');
}

describe('iOS project', () => {
  it('starts the component that index.js registers', () => {
    const appDelegate = readText(`${IOS_APP}/AppDelegate.swift`);

    expect(appDelegate).toContain(`reactNativeFactoryModuleName = "${componentName}"`);
  });

  it('has the version of package.json in both configurations', () => {
    const project = readText(`${IOS_APP}.xcodeproj/project.pbxproj`);

    expect(project.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([version, version]);
  });

  it('has a file for every entry of the resources build phase', () => {
    expect(resourcePaths.filter(path => !existsSync(path))).toEqual([]);
  });

  it.each(SOUNDS)('bundles the %s sound', sound => {
    expect(resourcePaths).toContain(`${IOS_APP}/Sounds/${IOS_SOUND_FILES[sound]}`);
  });

  it.each(Object.values(FONTS))('bundles the font %s', font => {
    expect(resourcePaths).toContain(`src/assets/fonts/${font}.ttf`);
  });

  it.each(Object.values(FONTS))('registers the font %s', font => {
    expect(infoPlist.UIAppFonts).toContain(`${font}.ttf`);
  });

  it.each([
    `${infoPlist.UILaunchStoryboardName}.storyboard`,
    'Images.xcassets',
    'PrivacyInfo.xcprivacy',
  ])('bundles %s', fileName => {
    expect(resourcePaths).toContain(`${IOS_APP}/${fileName}`);
  });

  it.each(['AppIcon.appiconset', 'LaunchLogo.imageset'])('has every image of %s', assetSet => {
    const paths = readIosAssetSet(assetSet)
      .images.filter(image => image.filename)
      .map(image => `${IOS_APP}/Images.xcassets/${assetSet}/${image.filename}`);

    expect(paths).not.toEqual([]);
    expect(paths.filter(path => !existsSync(path))).toEqual([]);
  });

  it('has the light and dark page colors of the default accent', () => {
    const { light, dark } = ACCENT_COLORS[DEFAULT_SETTINGS.accent];

    const { colors } = readIosAssetSet('Page.colorset');
    const hexColors = colors.map(({ color }) => toHexColor(color.components));

    expect(hexColors).toEqual([light.page, dark.page]);
  });
});
