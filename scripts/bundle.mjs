// Builds the iOS and Android release bundles into build/ and compiles them to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'bench'];
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const projectDirectory = fileURLToPath(new URL('..', import.meta.url));
const cliPath = path.join(projectDirectory, 'node_modules/react-native/cli.js');
const hermescPath = path.join(
  projectDirectory,
  'node_modules/hermes-compiler/hermesc',
  HERMESC_PATHS[process.platform],
);

function runCommand(executablePath, parameters) {
  execFileSync(executablePath, parameters, { cwd: projectDirectory, stdio: 'inherit' });
}

function findDevelopmentSources(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources
    .map((source) => path.relative(projectDirectory, path.resolve(projectDirectory, source)))
    .filter((source) => DEVELOPMENT_DIRECTORIES.includes(source.split(path.sep)[0]));
}

function buildBundle(platform) {
  const outputDirectory = path.join(projectDirectory, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  // The options of React Native's own release build: Hermes needs no minification.
  runCommand(process.execPath, [
    cliPath,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);

  const developmentSources = findDevelopmentSources(sourceMapPath);
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code: ${developmentSources.join(', ')}`,
    );
  }

  // `-output-source-map` moves the debug information out of the bytecode, as in a release build.
  runCommand(hermescPath, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  console.log(
    `${platform}: ${(statSync(bytecodePath).size / 1e6).toFixed(2)} MB of Hermes bytecode`,
  );
}

buildBundle('ios');
buildBundle('android');
