import {readFileSync} from 'node:fs';
import {version} from '../../package.json';
import {APP_VERSION} from './appVersion';

describe('APP_VERSION', () => {
  it('equals MARKETING_VERSION in every Xcode configuration', () => {
    const project = readFileSync(
      'ios/Greenby.xcodeproj/project.pbxproj',
      'utf8',
    );

    const versions = project.match(/(?<=MARKETING_VERSION = )[^;]+/g);

    expect([...new Set(versions)]).toEqual([APP_VERSION]);
  });

  it('equals the version in package.json', () => {
    expect(version).toBe(APP_VERSION);
  });
});
