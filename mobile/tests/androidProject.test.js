import { existsSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import appConfig from '../app.json';
import { readProjectFile, resolveProjectPath } from './projectFiles.js';

const MAIN_DIRECTORY = 'android/app/src/main';

function readXml(relativePath) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  });
  return parser.parse(readProjectFile(MAIN_DIRECTORY, relativePath));
}

const { manifest } = readXml('AndroidManifest.xml');
const mainActivitySource = readProjectFile(MAIN_DIRECTORY, 'java/com/leadlark/app/MainActivity.kt');

test('declares no permission that Google Play restricts', () => {
  expect(manifest['uses-permission'].map(permission => permission.name)).toEqual([
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.SCHEDULE_EXACT_ALARM',
  ]);
});

test('removes the maxSdkVersion that background fetch adds to SCHEDULE_EXACT_ALARM', () => {
  expect(manifest['uses-permission']).toContainEqual({
    name: 'android.permission.SCHEDULE_EXACT_ALARM',
    remove: 'android:maxSdkVersion',
  });
});

test('queries the whatsapp, tel and sms schemes', () => {
  expect(manifest.queries.intent.map(intent => intent.data.scheme)).toEqual([
    'whatsapp',
    'tel',
    'sms',
  ]);
});

test('queries WhatsApp and WhatsApp Business', () => {
  expect(manifest.queries.package).toEqual([
    { name: 'com.whatsapp' },
    { name: 'com.whatsapp.w4b' },
  ]);
});

test('opens leadlark:// links', () => {
  expect(manifest.application.activity['intent-filter']).toContainEqual({
    action: { name: 'android.intent.action.VIEW' },
    category: [
      { name: 'android.intent.category.DEFAULT' },
      { name: 'android.intent.category.BROWSABLE' },
    ],
    data: { scheme: 'leadlark' },
  });
});

test('starts a single activity with the splash theme', () => {
  expect(manifest.application.activity).toMatchObject({
    launchMode: 'singleTask',
    theme: '@style/BootTheme',
  });
});

test('disables backups', () => {
  expect(manifest.application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])('excludes app data from %s', mode => {
  const rules = readXml('res/xml/data_extraction_rules.xml')['data-extraction-rules'];

  expect(rules[mode].exclude.map(rule => rule.domain)).toEqual(
    expect.arrayContaining(['root', 'file', 'database', 'sharedpref', 'external']),
  );
});

test('has a white notification icon', () => {
  expect(readXml('res/drawable/ic_notification.xml').vector.group.path.fillColor).toBe('#FFFFFF');
});

test('enables edge-to-edge', () => {
  expect(readProjectFile('android/gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m);
});

test('MainActivity renders the component that index.js registers', () => {
  expect(mainActivitySource).toContain(`getMainComponentName(): String = "${appConfig.name}"`);
});

test('MainActivity installs the fragment factory before super.onCreate', () => {
  expect(mainActivitySource).toMatch(/= RNScreensFragmentFactory\(\).*super\.onCreate/s);
});

test('signs release builds with the release key', () => {
  expect(readProjectFile('android/app/build.gradle')).toMatch(
    /release \{\s+signingConfig signingConfigs\.release/,
  );
});

test.each(['settings.gradle', 'build.gradle', 'app/build.gradle'])(
  'every node_modules path in %s exists',
  fileName => {
    const relativePaths = readProjectFile('android', fileName).match(
      /(\.\.\/)+node_modules[^"%]+/g,
    );

    const missingPaths = relativePaths.filter(
      relativePath => !existsSync(resolveProjectPath('android', relativePath)),
    );

    expect(missingPaths).toEqual([]);
  },
);
