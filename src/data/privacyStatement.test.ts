import {readFileSync} from 'node:fs';
import {PRIVACY_SECTIONS} from './privacyStatement';

describe('PRIVACY_SECTIONS', () => {
  it('equals the sections of the published policy', () => {
    const policy = readFileSync('docs/privacy-policy.md', 'utf8');

    const sections = policy.split('\n## ').slice(1);

    expect(sections).toEqual(
      PRIVACY_SECTIONS.map(({title, text}) => `${title}\n\n${text}\n`),
    );
  });
});
