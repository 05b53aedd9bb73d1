import path from 'node:path';
import * as v from 'valibot';
import {readPropertyList} from './files';

const PROJECT_PATH = 'ios/Greenby.xcodeproj/project.pbxproj';
const PATH_SETTINGS = [
  'CODE_SIGN_ENTITLEMENTS',
  'ENTRY_FILE',
  'INFOPLIST_FILE',
];

const objectSchema = v.object({
  isa: v.string(),
  path: v.optional(v.string(), ''),
  sourceTree: v.optional(v.string()),
  mainGroup: v.optional(v.string()),
  fileRef: v.optional(v.string()),
  children: v.optional(v.array(v.string()), []),
  files: v.optional(v.array(v.string()), []),
  buildSettings: v.optional(v.record(v.string(), v.unknown()), {}),
});
type ProjectObject = v.InferOutput<typeof objectSchema>;

const project = readPropertyList(
  PROJECT_PATH,
  v.object({
    rootObject: v.string(),
    objects: v.record(v.string(), objectSchema),
  }),
);

function getObject(id: string | undefined): ProjectObject {
  const object = id === undefined ? undefined : project.objects[id];
  if (object === undefined) {
    throw new Error(`${PROJECT_PATH} has no object with id ${id}`);
  }
  return object;
}

type ProjectFile = {reference: ProjectObject; filePath: string};

/** Skips SDK frameworks, build products and the files that CocoaPods generates. */
function collectFiles(
  object: ProjectObject,
  parentPath: string,
): ProjectFile[] {
  const filePath = path.join(parentPath, object.path);
  if (object.sourceTree !== '<group>' || filePath === 'ios/Pods') {
    return [];
  }
  if (object.isa === 'PBXFileReference') {
    return [{reference: object, filePath}];
  }
  return object.children.flatMap(id => collectFiles(getObject(id), filePath));
}

function listFiles(): ProjectFile[] {
  const {mainGroup} = getObject(project.rootObject);
  return collectFiles(getObject(mainGroup), 'ios');
}

/** Returns the paths, from the repository root, in the groups and build settings. */
export function listReferencedPaths(): string[] {
  const settingPaths = Object.values(project.objects)
    .flatMap(object => Object.entries(object.buildSettings))
    .filter(([name]) => PATH_SETTINGS.includes(name))
    .map(([name, value]) =>
      path.join(name === 'ENTRY_FILE' ? '.' : 'ios', String(value)),
    );
  return [...listFiles().map(file => file.filePath), ...new Set(settingPaths)];
}

/** Returns the paths, from the repository root, that the target compiles or copies. */
export function listBuildPhasePaths(phase: 'Sources' | 'Resources'): string[] {
  const references = Object.values(project.objects)
    .filter(object => object.isa === `PBX${phase}BuildPhase`)
    .flatMap(object => object.files)
    .map(buildFileId => getObject(getObject(buildFileId).fileRef));
  return listFiles()
    .filter(file => references.includes(file.reference))
    .map(file => file.filePath);
}
