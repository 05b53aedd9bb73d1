import {execFileSync} from 'node:child_process';
import {readdirSync} from 'node:fs';
import * as v from 'valibot';
import {readJson} from './files';

const cliConfigSchema = v.object({
  dependencies: v.record(
    v.string(),
    v.object({
      platforms: v.object({
        ios: v.nullish(v.object({podspecPath: v.string()})),
      }),
    }),
  ),
});

/** Returns the names of the dependencies in package.json that have a podspec. */
export function listNativeDependencies(): string[] {
  const {dependencies} = readJson(
    'package.json',
    v.object({dependencies: v.record(v.string(), v.string())}),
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
  const {dependencies} = v.parse(cliConfigSchema, JSON.parse(output));
  return listNativeDependencies()
    .filter(name => name !== 'react-native')
    .filter(name => !dependencies[name]?.platforms.ios)
    .map(name => `${name} has a podspec but is not autolinked`);
}
