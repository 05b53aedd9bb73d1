import {execFileSync} from 'node:child_process';
import {readdirSync} from 'node:fs';
import {z} from 'zod';
import {readJson} from './files';

const cliConfigSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({
      platforms: z.object({ios: z.object({podspecPath: z.string()}).nullish()}),
    }),
  ),
});

/** Returns the names of the dependencies in package.json that have a podspec. */
export function listNativeDependencies(): string[] {
  const {dependencies} = readJson(
    'package.json',
    z.object({dependencies: z.record(z.string(), z.string())}),
  );
  return Object.keys(dependencies).filter(name =>
    readdirSync(`node_modules/${name}`).some(fileName =>
      fileName.endsWith('.podspec'),
    ),
  );
}

/** Checks the output of the command that the Podfile's use_native_modules! runs. */
export function checkAutolinking(): string[] {
  const output = execFileSync('node_modules/.bin/react-native', ['config'], {
    encoding: 'utf8',
  });
  const {dependencies} = cliConfigSchema.parse(JSON.parse(output));
  return listNativeDependencies()
    .filter(name => name !== 'react-native')
    .filter(name => !dependencies[name]?.platforms.ios)
    .map(name => `${name} has a podspec but is not autolinked`);
}
