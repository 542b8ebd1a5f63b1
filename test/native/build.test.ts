import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { codegenConfig, version } from '../../package.json';
import { PROJECT_DIRECTORY, readProjectFile } from './readProjectFile';

const xcodeProject = readProjectFile('ios/Stillroom.xcodeproj/project.pbxproj');

function listFileNames(relativePath: string, pattern: RegExp): string[] {
  return readdirSync(join(PROJECT_DIRECTORY, relativePath), { recursive: true, encoding: 'utf8' })
    .map((path) => basename(path))
    .filter((fileName) => pattern.test(fileName))
    .sort();
}

function listBuildPhaseFileNames(phase: 'Sources' | 'Resources') {
  const entries = xcodeProject.matchAll(new RegExp(`/\\* (\\S+) in ${phase} \\*/,`, 'g'));
  return Array.from(entries, (entry) => entry[1]).sort();
}

const moduleNames = listFileNames(codegenConfig.jsSrcsDir, /^Native\w+\.ts$/).map((fileName) =>
  fileName.replace(/^Native|\.ts$/g, ''),
);

test('Xcode compiles exactly the native sources on disk', () => {
  const sourceFileNames = listFileNames('ios/Stillroom', /\.(swift|mm?)$/);

  expect(listBuildPhaseFileNames('Sources')).toEqual(sourceFileNames);
});

test('Xcode bundles the privacy manifest', () => {
  expect(listBuildPhaseFileNames('Resources')).toContain('PrivacyInfo.xcprivacy');
});

test.each(listFileNames('assets/fonts', /\.ttf$/))('iOS bundles and registers %s', (fileName) => {
  expect(listBuildPhaseFileNames('Resources')).toContain(fileName);
  expect(readProjectFile('ios/Stillroom/Info.plist')).toContain(`<string>${fileName}</string>`);
});

test.each(moduleNames)('iOS registers the module %s', (name) => {
  expect(codegenConfig.ios.modulesProvider).toHaveProperty(name, `RCT${name}`);
  expect(readProjectFile(`ios/Stillroom/${name}/RCT${name}.mm`)).toContain(
    `@implementation RCT${name}`,
  );
});

test.each(moduleNames)('Android registers the module %s', (name) => {
  const source = readProjectFile('android/app/src/main/java/app/stillroom/StillroomPackage.kt');

  expect(source).toMatch(new RegExp(`Native${name}Spec.NAME to .*${name}Module`));
});

test('both projects carry the version of package.json', () => {
  expect(xcodeProject).toContain(`MARKETING_VERSION = ${version};`);
  expect(readProjectFile('android/app/build.gradle')).toContain(`versionName "${version}"`);
});
