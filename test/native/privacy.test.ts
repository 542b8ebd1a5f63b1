import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../../package.json';
import { PROJECT_DIRECTORY, readProjectFile } from './readProjectFile';

describe('Android', () => {
  const mainManifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  const releaseManifest = readProjectFile('android/app/src/release/AndroidManifest.xml');
  const libraryManifests = Object.keys(dependencies)
    .map((packageName) => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(join(PROJECT_DIRECTORY, path)))
    .map(readProjectFile);
  const permissionElements =
    [mainManifest, releaseManifest, ...libraryManifests]
      .join('')
      .match(/<uses-permission[^>]+>/g) ?? [];

  function getPermissionNames({ isRemoved }: { isRemoved: boolean }) {
    return permissionElements
      .filter((element) => element.includes('tools:node="remove"') === isRemoved)
      .map((element) => element.match(/android\.permission\.(\w+)/)?.[1]);
  }

  test('the app and its packages request only the microphone, biometrics and vibration', () => {
    const removedNames = getPermissionNames({ isRemoved: true });

    const mergedNames = getPermissionNames({ isRemoved: false }).filter(
      (name) => !removedNames.includes(name),
    );

    expect(new Set(mergedNames)).toEqual(
      new Set(['RECORD_AUDIO', 'USE_BIOMETRIC', 'USE_FINGERPRINT', 'VIBRATE']),
    );
  });

  test.each(['INTERNET', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])(
    'the release manifest removes %s, which libraries merge in',
    (permissionName) => {
      expect(getPermissionNames({ isRemoved: true })).toContain(permissionName);
    },
  );

  test('the manifest disables backups and applies the extraction rules', () => {
    expect(mainManifest).toContain('android:allowBackup="false"');
    expect(mainManifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes the files directory', (section) => {
    const rules = readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml');

    const sectionRules = rules.match(new RegExp(`<${section}>(.*)</${section}>`, 's'))?.[1];

    expect(sectionRules).toContain('<exclude domain="file" path="." />');
  });
});

describe('iOS', () => {
  const privacyManifest = readProjectFile('ios/Stillroom/PrivacyInfo.xcprivacy');

  test('the privacy manifest declares no tracking', () => {
    expect(privacyManifest).toMatch(/<key>NSPrivacyTracking<\/key>\s*<false\/>/);
  });

  test('the privacy manifest declares no collected data', () => {
    expect(privacyManifest).toMatch(/<key>NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
  });

  test.each(['FileTimestamp', 'DiskSpace'])(
    'the privacy manifest declares the %s API that react-native-fs links',
    (category) => {
      expect(privacyManifest).toContain(`NSPrivacyAccessedAPICategory${category}`);
    },
  );

  test.each(['FaceID', 'Microphone', 'PhotoLibrary', 'SpeechRecognition'])(
    'Info.plist explains the use of %s',
    (resource) => {
      expect(readProjectFile('ios/Stillroom/Info.plist')).toMatch(
        new RegExp(`<key>NS${resource}UsageDescription</key>\\s*<string>\\w`),
      );
    },
  );
});
