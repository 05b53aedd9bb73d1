import {execFileSync} from 'node:child_process';
import {statSync} from 'node:fs';
import * as v from 'valibot';
import {readJson} from './files';

export const BUNDLE_DIRECTORY = 'build/ios';
export const BUNDLE_PATH = `${BUNDLE_DIRECTORY}/main.jsbundle`;
export const SOURCE_MAP_PATH = `${BUNDLE_PATH}.map`;

const sectionSchema = v.object({
  offset: v.object({line: v.number()}),
  map: v.object({sources: v.array(v.string())}),
});

/** Metro writes an index source map, with one section for each module. */
export function readBundleSections(): v.InferOutput<typeof sectionSchema>[] {
  return readJson(SOURCE_MAP_PATH, v.object({sections: v.array(sectionSchema)}))
    .sections;
}

/** Returns the size of the bytecode in bytes. */
export function compileBytecode(
  sourcePath: string,
  outputPath: string,
): number {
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
      `-out=${outputPath}`,
      sourcePath,
    ],
    {stdio: 'inherit'},
  );
  return statSync(outputPath).size;
}
