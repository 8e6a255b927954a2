import { readFileSync } from 'node:fs';
import { posix } from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';
import xcode from 'xcode';

// Paths are relative to the repository root, which is Jest's working directory.

export const ANDROID_MAIN = 'android/app/src/main';
export const ANDROID_RESOURCES = `${ANDROID_MAIN}/res`;
export const IOS_APP = 'ios/Pouncebook';

const REPEATED_ELEMENTS = ['color', 'exclude', 'uses-permission'];

const xmlParser = new XMLParser({
  attributeNamePrefix: '',
  ignoreAttributes: false,
  isArray: name => REPEATED_ELEMENTS.includes(name),
  removeNSPrefix: true,
});

export function readText(path) {
  return readFileSync(path, 'utf8');
}

/** Attributes become properties, without their namespace prefix. */
export function readXml(path) {
  return xmlParser.parse(readText(path));
}

export function readPlist(path) {
  return plist.parse(readText(path));
}

export function readIosAssetSet(name) {
  return JSON.parse(readText(`${IOS_APP}/Images.xcassets/${name}/Contents.json`));
}

/** Returns the path of every file in the Xcode target's resources build phase. */
export function listXcodeResources() {
  const project = xcode.project(`${IOS_APP}.xcodeproj/project.pbxproj`).parseSync();
  const groups = Object.values(project.getPBXObject('PBXGroup'));
  const { files } = project.pbxResourcesBuildPhaseObj(project.getFirstTarget().uuid);

  return files.map(buildFile => {
    const { fileRef } = project.pbxBuildFileSection()[buildFile.value];
    const group = groups.find(({ children }) => children?.some(({ value }) => value === fileRef));
    const { path } = project.pbxFileReferenceSection()[fileRef];
    return posix.join('ios', group.path ?? '', path.replaceAll('"', ''));
  });
}
