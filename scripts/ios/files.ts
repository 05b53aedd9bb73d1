import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {parse as parsePropertyList} from 'plist';
import * as v from 'valibot';

/** Returns the paths under directory, at any depth, that match pattern. */
export function findPaths(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, {recursive: true, encoding: 'utf8'})
    .map(relativePath => path.join(directory, relativePath))
    .filter(filePath => pattern.test(filePath));
}

function parseFile<T>(
  filePath: string,
  parseText: (text: string) => unknown,
  schema: v.GenericSchema<unknown, T>,
): T {
  try {
    return v.parse(schema, parseText(readFileSync(filePath, 'utf8')));
  } catch (cause) {
    throw new Error(`Cannot parse ${filePath}`, {cause});
  }
}

export function readJson<T>(
  filePath: string,
  schema: v.GenericSchema<unknown, T>,
): T {
  return parseFile(filePath, JSON.parse, schema);
}

/** Reads an XML property list, or an OpenStep one such as project.pbxproj. */
export function readPropertyList<T>(
  filePath: string,
  schema: v.GenericSchema<unknown, T>,
): T {
  return parseFile(filePath, parsePropertyList, schema);
}
