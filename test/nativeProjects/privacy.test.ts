import { existsSync } from 'node:fs';
import { difference, uniq } from 'es-toolkit';
import { packages } from '../../package-lock.json';
import {
  ANDROID_MAIN,
  ANDROID_RESOURCES,
  IOS_APP,
  readPlist,
  readText,
  readXml,
} from './projectFiles';

function listPermissions(manifests, predicate) {
  const elements = manifests.flatMap(manifest => manifest['uses-permission'] ?? []);
  return uniq(elements.filter(predicate).map(element => element.name));
}

function listDeclaredPermissions(manifests) {
  return listPermissions(manifests, element => element.node !== 'remove');
}

function listRemovedPermissions(manifests) {
  return listPermissions(manifests, element => element.node === 'remove');
}

/** Covers npm packages only. Manifests inside Maven artifacts are merged by Gradle. */
function readLibraryManifests() {
  return Object.keys(packages)
    .map(directory => `./${directory}/android/src/main/AndroidManifest.xml`)
    .filter(path => existsSync(path))
    .map(path => readXml(path).manifest);
}

describe('Android privacy', () => {
  const mainManifest = readXml(`${ANDROID_MAIN}/AndroidManifest.xml`).manifest;
  const releaseManifest = readXml('android/app/src/release/AndroidManifest.xml').manifest;
  const appManifests = [mainManifest, releaseManifest];
  const { 'data-extraction-rules': extractionRules } = readXml(
    `${ANDROID_RESOURCES}/xml/data_extraction_rules.xml`,
  );

  it.each(['INTERNET', 'ACCESS_NETWORK_STATE', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])(
    'removes %s from a release build',
    permission => {
      expect(listRemovedPermissions(appManifests)).toContain(`android.permission.${permission}`);
    },
  );

  it('keeps only VIBRATE of the permissions that the app and its npm packages declare', () => {
    const declaredPermissions = listDeclaredPermissions([
      ...appManifests,
      ...readLibraryManifests(),
    ]);

    const keptPermissions = difference(declaredPermissions, listRemovedPermissions(appManifests));

    expect(keptPermissions).toEqual(['android.permission.VIBRATE']);
  });

  it('disables backup', () => {
    expect(mainManifest.application.allowBackup).toBe('false');
  });

  it('applies the data extraction rules', () => {
    expect(mainManifest.application.dataExtractionRules).toBe('@xml/data_extraction_rules');
  });

  it.each(['root', 'file', 'database'])('excludes the %s domain from cloud backup', domain => {
    expect(extractionRules['cloud-backup'].exclude).toContainEqual({ domain, path: '.' });
  });

  it('does not restrict device-to-device transfer', () => {
    expect(extractionRules).not.toHaveProperty('device-transfer');
  });

  it('does not log the options of a PDF conversion, which contain the diary', () => {
    const source = readText(
      'node_modules/react-native-html-to-pdf/android/src/main/java/com/htmltopdf/HtmlToPdfModule.kt',
    );

    expect(source).not.toMatch(/Log\..*\$\{?(options|html)/);
  });
});

describe('iOS privacy', () => {
  const infoPlist = readPlist(`${IOS_APP}/Info.plist`);
  const privacyManifest = readPlist(`${IOS_APP}/PrivacyInfo.xcprivacy`);

  it('has usage descriptions for the camera and the photo library only', () => {
    const keys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'));

    expect(keys).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  });

  it('links the camera permission handler only', () => {
    expect(readText('ios/Podfile')).toContain("setup_permissions(['Camera'])");
  });

  it('keeps App Transport Security enabled', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  it('declares no tracking', () => {
    expect(privacyManifest.NSPrivacyTracking).toBe(false);
  });

  it('declares no data collection', () => {
    expect(privacyManifest.NSPrivacyCollectedDataTypes).toEqual([]);
  });
});
