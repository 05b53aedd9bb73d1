import {checkAutolinking} from './ios/autolinking';
import {checkNativeModules} from './ios/nativeModules';
import {
  checkAssetCatalog,
  checkFileReferences,
  checkFonts,
  checkPropertyLists,
  checkTargetMembership,
} from './ios/projectChecks';

/** Each check returns its error messages, and throws on a file that does not parse. */
const CHECKS: Record<string, () => string[]> = {
  'property lists parse': checkPropertyLists,
  'referenced files exist': checkFileReferences,
  'sources and resources are in the target': checkTargetMembership,
  'asset catalog images exist': checkAssetCatalog,
  'native dependencies are autolinked': checkAutolinking,
  'fonts are bundled and registered': checkFonts,
  'native modules implement their specs': checkNativeModules,
};

for (const [title, runCheck] of Object.entries(CHECKS)) {
  const errors = runCheck();
  console.log(`${errors.length === 0 ? 'PASS' : 'FAIL'} ${title}`);
  for (const error of errors) {
    console.error(`  ${error}`);
    process.exitCode = 1;
  }
}
