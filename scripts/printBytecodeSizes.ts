import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {BUNDLE_PATH, compileBytecode, readBundleSections} from './ios/bundle';

const OUTPUT_DIRECTORY = 'build/sizes';

function groupModulesByPackage(): Map<string, string> {
  const lines = readFileSync(BUNDLE_PATH, 'utf8').split('\n');
  const sections = readBundleSections();
  const codeByPackage = new Map<string, string>();
  sections.forEach(({offset, map}, index) => {
    const packageName =
      map.sources[0]?.match(/.*node_modules\/((@[^/]+\/)?[^/]+)/)?.[1] ??
      'greenby';
    const code = lines
      .slice(offset.line, sections[index + 1]?.offset.line)
      .join('\n');
    codeByPackage.set(
      packageName,
      `${codeByPackage.get(packageName) ?? ''}\n${code}`,
    );
  });
  return codeByPackage;
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
const rows = [...groupModulesByPackage()].map(([packageName, code]) => {
  const sourcePath = `${OUTPUT_DIRECTORY}/package.js`;
  writeFileSync(sourcePath, code);
  return {
    packageName,
    sizeBytes: compileBytecode(sourcePath, `${OUTPUT_DIRECTORY}/package.hbc`),
  };
});
console.table(rows.sort((first, second) => second.sizeBytes - first.sizeBytes));
