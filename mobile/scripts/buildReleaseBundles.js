// Builds and checks both release bundles. Command-line arguments are passed on to Metro.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { assertBundleSize, assertProductSources } from './bundleChecks.js';
import {
  BUILD_DIRECTORY,
  MOBILE_DIRECTORY,
  NODE_MODULES_DIRECTORY,
  REACT_NATIVE_CLI_PATH,
  REPOSITORY_DIRECTORY,
} from './paths.js';

// Gradle and Xcode build their own bundles. These are never installed, so any origin will do.
const DEFAULT_API_URL = 'https://leadlark.invalid';

const HERMESC_PATH_BY_HOST = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};
const HOST = `${process.platform}-${process.arch}`;

function runMetro(platform, bundlePath) {
  execFileSync(
    process.execPath,
    [
      REACT_NATIVE_CLI_PATH,
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=true',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${path.dirname(bundlePath)}`,
      ...process.argv.slice(2),
    ],
    { cwd: MOBILE_DIRECTORY, env: { API_URL: DEFAULT_API_URL, ...process.env }, stdio: 'inherit' },
  );
}

function compileBytecode(bundlePath, bytecodePath) {
  const hermescPath = path.join(
    NODE_MODULES_DIRECTORY,
    'hermes-compiler/hermesc',
    HERMESC_PATH_BY_HOST[HOST],
  );
  // -w disables the warnings about globals that React Native defines at run time.
  execFileSync(hermescPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
}

function formatFileSize(filePath) {
  return `${(statSync(filePath).size / 1_000_000).toFixed(2)} MB`;
}

for (const platform of ['android', 'ios']) {
  const outputDirectory = path.join(BUILD_DIRECTORY, platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runMetro(platform, bundlePath);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  assertProductSources(sources, REPOSITORY_DIRECTORY);
  assertBundleSize(statSync(bundlePath).size);
  console.log(`${platform}: ${formatFileSize(bundlePath)} of JavaScript`);

  if (HOST in HERMESC_PATH_BY_HOST) {
    compileBytecode(bundlePath, bytecodePath);
    console.log(`${platform}: ${formatFileSize(bytecodePath)} of Hermes bytecode`);
  } else {
    console.warn(`${platform}: bytecode was not compiled; hermes-compiler has no ${HOST} binary`);
  }
}
