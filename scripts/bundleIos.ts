import {execFileSync} from 'node:child_process';
import {mkdirSync, rmSync} from 'node:fs';
import path from 'node:path';
import {
  BUNDLE_DIRECTORY,
  BUNDLE_PATH,
  compileBytecode,
  readBundleSections,
  SOURCE_MAP_PATH,
} from './ios/bundle';

const BYTECODE_PATH = `${BUNDLE_DIRECTORY}/main.hbc`;
const TOOLING_PATH_PATTERN = /^(dev|test|e2e|bench)\//;

function createBundle(): void {
  execFileSync(
    'node_modules/.bin/react-native',
    [
      'bundle',
      '--platform=ios',
      '--entry-file=index.ts',
      '--dev=false',
      // As in Xcode's bundling phase: Hermes needs no minification.
      '--minify=false',
      `--bundle-output=${BUNDLE_PATH}`,
      `--sourcemap-output=${SOURCE_MAP_PATH}`,
      `--assets-dest=${BUNDLE_DIRECTORY}`,
    ],
    {stdio: 'inherit'},
  );
}

function assertNoToolingSources(): void {
  const toolingPaths = readBundleSections()
    .flatMap(section => section.map.sources)
    .map(sourcePath => path.relative('.', sourcePath))
    .filter(sourcePath => TOOLING_PATH_PATTERN.test(sourcePath));
  if (toolingPaths.length > 0) {
    throw new Error(
      `${BUNDLE_PATH} must not contain tooling, got ${toolingPaths.join(', ')}`,
    );
  }
}

rmSync(BUNDLE_DIRECTORY, {recursive: true, force: true});
mkdirSync(BUNDLE_DIRECTORY, {recursive: true});
createBundle();
assertNoToolingSources();
const sizeBytes = compileBytecode(BUNDLE_PATH, BYTECODE_PATH);
console.log(`${BYTECODE_PATH}: ${sizeBytes} bytes`);
