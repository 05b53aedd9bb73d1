import {execFileSync} from 'node:child_process';
import {mkdirSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import {z} from 'zod';
import {readJson} from './ios/files';

const OUTPUT_DIRECTORY = 'build/ios';
const BUNDLE_PATH = `${OUTPUT_DIRECTORY}/main.jsbundle`;
const SOURCE_MAP_PATH = `${BUNDLE_PATH}.map`;
const BYTECODE_PATH = `${OUTPUT_DIRECTORY}/main.hbc`;
const TOOLING_PATH_PATTERN = /^(dev|test|e2e|bench)\//;

/** Metro writes an index source map, with one section for each module. */
const indexSourceMapSchema = z.object({
  sections: z.array(z.object({map: z.object({sources: z.array(z.string())})})),
});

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
      `--assets-dest=${OUTPUT_DIRECTORY}`,
    ],
    {stdio: 'inherit'},
  );
}

function assertNoToolingSources(): void {
  const {sections} = readJson(SOURCE_MAP_PATH, indexSourceMapSchema);
  const toolingPaths = sections
    .flatMap(section => section.map.sources)
    .map(sourcePath => path.relative('.', sourcePath))
    .filter(sourcePath => TOOLING_PATH_PATTERN.test(sourcePath));
  if (toolingPaths.length > 0) {
    throw new Error(
      `${BUNDLE_PATH} must not contain tooling, got ${toolingPaths.join(', ')}`,
    );
  }
}

function compileBytecode(): void {
  const binaryDirectory =
    process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${binaryDirectory}/hermesc`,
    [
      '-O',
      '-output-source-map',
      '-emit-binary',
      // hermesc warns about every global that React Native defines at run time.
      '-w',
      `-out=${BYTECODE_PATH}`,
      BUNDLE_PATH,
    ],
    {stdio: 'inherit'},
  );
}

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
createBundle();
assertNoToolingSources();
compileBytecode();
console.log(`${BYTECODE_PATH}: ${statSync(BYTECODE_PATH).size} bytes`);
