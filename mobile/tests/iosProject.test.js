import { existsSync } from 'node:fs';
import plist from 'plist';
import xcode from 'xcode';
import appConfig from '../app.json';
import { fontFamilies } from '../src/design-system/tokens/typography.js';
import { readProjectFile, resolveProjectPath } from './projectFiles.js';

const infoPlist = plist.parse(readProjectFile('ios/Leadlark/Info.plist'));
const appDelegateSource = readProjectFile('ios/Leadlark/AppDelegate.swift');
const project = xcode
  .project(resolveProjectPath('ios/Leadlark.xcodeproj/project.pbxproj'))
  .parseSync();

function getResourcePaths() {
  const { files } = project.pbxResourcesBuildPhaseObj(project.getFirstTarget().uuid);
  return files.map(file => {
    const { fileRef } = project.pbxBuildFileSection()[file.value];
    return project.pbxFileReferenceSection()[fileRef].path.replaceAll('"', '');
  });
}

function findMissingPaths(directory, relativePaths) {
  return relativePaths.filter(
    relativePath => !existsSync(resolveProjectPath(directory, relativePath)),
  );
}

test.each(['Debug', 'Release'])('the %s bundle identifier is com.leadlark.app', configuration => {
  expect(project.getBuildProperty('PRODUCT_BUNDLE_IDENTIFIER', configuration)).toMatch(
    /^"?com\.leadlark\.app"?$/,
  );
});

test('copies the icons, splash screen, fonts and privacy manifest into the app', () => {
  expect(getResourcePaths().sort()).toEqual([
    '../assets/fonts',
    'Leadlark/BootSplash.storyboard',
    'Leadlark/Colors.xcassets',
    'Leadlark/Images.xcassets',
    'Leadlark/PrivacyInfo.xcprivacy',
  ]);
});

test('every resource of the Xcode project exists', () => {
  expect(findMissingPaths('ios', getResourcePaths())).toEqual([]);
});

test.each(Object.values(fontFamilies))('registers the font %s', fontFamily => {
  expect(infoPlist.UIAppFonts).toContain(`fonts/${fontFamily}.ttf`);
});

test('every registered font file exists', () => {
  expect(findMissingPaths('assets', infoPlist.UIAppFonts)).toEqual([]);
});

test('launches with the splash storyboard', () => {
  expect(infoPlist.UILaunchStoryboardName).toBe('BootSplash');
});

test('registers the leadlark scheme', () => {
  expect(infoPlist.CFBundleURLTypes).toMatchObject([{ CFBundleURLSchemes: ['leadlark'] }]);
});

test('queries the whatsapp, tel and sms schemes', () => {
  expect(infoPlist.LSApplicationQueriesSchemes).toEqual(['whatsapp', 'tel', 'sms']);
});

test('permits background fetch', () => {
  expect(infoPlist).toMatchObject({
    UIBackgroundModes: ['fetch'],
    BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
  });
});

test('forbids arbitrary cleartext connections', () => {
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('has a usage description only for the photo library, which react-native-share links', () => {
  expect(Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'))).toEqual([
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('the privacy manifest declares no tracking', () => {
  const privacyManifest = plist.parse(readProjectFile('ios/Leadlark/PrivacyInfo.xcprivacy'));

  expect(privacyManifest.NSPrivacyTracking).toBe(false);
});

test('AppDelegate renders the component that index.js registers', () => {
  expect(appDelegateSource).toContain(`withModuleName: "${appConfig.name}"`);
});

test('AppDelegate forwards opened URLs to Linking', () => {
  expect(appDelegateSource).toContain('RCTLinkingManager.application(app, open: url');
});
