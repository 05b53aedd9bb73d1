import {execFileSync} from 'node:child_process';
import {readFileSync, rmSync} from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import {findPaths, readJson} from './files';

const CODEGEN_DIRECTORY = 'build/codegen';

const {codegenConfig} = readJson(
  'package.json',
  v.object({
    codegenConfig: v.object({
      name: v.string(),
      jsSrcsDir: v.string(),
      ios: v.object({modulesProvider: v.record(v.string(), v.string())}),
    }),
  }),
);

/** Runs codegen and returns the header that declares the app's protocols. */
function generateHeader(): string {
  rmSync(CODEGEN_DIRECTORY, {recursive: true, force: true});
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      '--path=.',
      '--targetPlatform=ios',
      `--outputPath=${CODEGEN_DIRECTORY}`,
    ],
    {encoding: 'utf8'},
  );
  const {name} = codegenConfig;
  return readFileSync(
    `${CODEGEN_DIRECTORY}/build/generated/ios/ReactCodegen/${name}/${name}.h`,
    'utf8',
  );
}

/** Returns the instance method signatures, types included, between directive and its @end. */
function listMethodSignatures(source: string, directive: string): string[] {
  const block = source.match(new RegExp(`${directive}\\b.*?@end`, 's'))?.[0];
  if (block === undefined) {
    throw new Error(`Cannot find "${directive}"`);
  }
  return (block.match(/^- \([^;{]+/gm) ?? []).map(signature =>
    signature.replace(/\s+/g, ' ').trim(),
  );
}

/** Expects the spec NativeNAME.ts to be provided under the module name NAME. */
function checkNativeModule(specName: string, header: string): string[] {
  const moduleName = specName.replace(/^Native/, '');
  const className = codegenConfig.ios.modulesProvider[moduleName];
  if (className === undefined) {
    return [`${moduleName} is missing from codegenConfig.ios.modulesProvider`];
  }
  const source = readFileSync(`ios/Greenby/Modules/${className}.mm`, 'utf8');
  const missingTypes = [`<${specName}Spec>`, `${specName}SpecJSI`].filter(
    type => !source.includes(type),
  );
  const implementedMethods = listMethodSignatures(
    source,
    `@implementation ${className}`,
  );
  const missingMethods = listMethodSignatures(
    header,
    `@protocol ${specName}Spec`,
  ).filter(signature => !implementedMethods.includes(signature));
  return [...missingTypes, ...missingMethods].map(
    declaration => `${className} is missing ${declaration}`,
  );
}

export function checkNativeModules(): string[] {
  const header = generateHeader();
  return findPaths(codegenConfig.jsSrcsDir, /\/Native\w+\.ts$/).flatMap(
    specPath => checkNativeModule(path.basename(specPath, '.ts'), header),
  );
}
