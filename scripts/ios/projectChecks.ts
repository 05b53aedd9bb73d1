import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import {listNativeDependencies} from './autolinking';
import {findPaths, readJson, readPropertyList} from './files';
import {listBuildPhasePaths, listReferencedPaths} from './xcodeProject';

const APP_DIRECTORY = 'ios/Greenby';
const WORKSPACE_PATH = 'ios/Greenby.xcworkspace';
const SCHEME_PATH =
  'ios/Greenby.xcodeproj/xcshareddata/xcschemes/Greenby.xcscheme';

function checkPathsExist(filePaths: string[]): string[] {
  return filePaths
    .filter(filePath => !existsSync(filePath))
    .map(filePath => `${filePath} does not exist`);
}

function checkIncluded(
  expected: string[],
  actual: string[],
  listName: string,
): string[] {
  return expected
    .filter(item => !actual.includes(item))
    .map(item => `${item} is missing from ${listName}`);
}

export function checkPropertyLists(): string[] {
  const dictionarySchema = v.record(v.string(), v.unknown());
  return findPaths(APP_DIRECTORY, /\.(plist|entitlements|xcprivacy)$/).flatMap(
    filePath =>
      Object.entries(readPropertyList(filePath, dictionarySchema))
        .filter(([, value]) => value === '')
        .map(([key]) => `${key} is empty in ${filePath}`),
  );
}

export function checkFileReferences(): string[] {
  const scheme = readFileSync(SCHEME_PATH, 'utf8');
  // Xcode resolves a scheme's StoreKit configuration from the open workspace.
  const storeKitPaths = (scheme.match(/[^"]+\.storekit/g) ?? []).map(
    relativePath => path.join(WORKSPACE_PATH, relativePath),
  );
  return checkPathsExist([...listReferencedPaths(), ...storeKitPaths]);
}

export function checkTargetMembership(): string[] {
  return [
    ...checkIncluded(
      findPaths(APP_DIRECTORY, /\.(swift|mm?|cpp)$/),
      listBuildPhasePaths('Sources'),
      'the Sources build phase',
    ),
    ...checkIncluded(
      findPaths(APP_DIRECTORY, /\.(xcassets|xcprivacy)$/),
      listBuildPhasePaths('Resources'),
      'the Resources build phase',
    ),
  ];
}

export function checkAssetCatalog(): string[] {
  const contentsSchema = v.object({
    images: v.optional(v.array(v.object({filename: v.string()})), []),
  });
  const imagePaths = findPaths(APP_DIRECTORY, /Contents\.json$/).flatMap(
    contentsPath =>
      readJson(contentsPath, contentsSchema).images.map(image =>
        path.join(path.dirname(contentsPath), image.filename),
      ),
  );
  return checkPathsExist(imagePaths);
}

export function checkFonts(): string[] {
  const {UIAppFonts: registeredFonts} = readPropertyList(
    `${APP_DIRECTORY}/Info.plist`,
    v.object({UIAppFonts: v.array(v.string())}),
  );
  // Each icon package's podspec copies its font into the app.
  const iconFontPaths = listNativeDependencies()
    .filter(name => name.startsWith('@react-native-vector-icons/'))
    .flatMap(name => findPaths(`node_modules/${name}/fonts`, /\.ttf$/));
  const bundledFonts = [...listBuildPhasePaths('Resources'), ...iconFontPaths]
    .filter(filePath => filePath.endsWith('.ttf'))
    .map(filePath => path.basename(filePath));
  return [
    ...checkIncluded(bundledFonts, registeredFonts, 'UIAppFonts'),
    ...checkIncluded(registeredFonts, bundledFonts, 'the app bundle'),
  ];
}
