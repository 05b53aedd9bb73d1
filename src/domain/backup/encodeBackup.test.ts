import {gunzipSync} from 'node:zlib';
import {buildLargeLedger} from '../../../dev/samples/largeLedger';
import {compressDocument, runToCompletion} from '../../../test/backupHelpers';
import version2 from '../../../test/fixtures/backupVersion2.json';
import {DEFAULT_CATEGORIES} from '../../data/defaultCategories';
import {decodeBackup} from './decodeBackup';
import {encodeBackup} from './encodeBackup';

describe('encodeBackup', () => {
  it('writes the current format as standard gzip', async () => {
    const ledger = await runToCompletion(
      decodeBackup(compressDocument(version2)),
    );

    const bytes = await runToCompletion(encodeBackup(ledger));

    expect(JSON.parse(gunzipSync(bytes).toString())).toEqual(version2);
  });

  it('compresses under 200 of 2,000 entries in each task', async () => {
    const ledger = {
      currencyCode: 'USD',
      storedMinorDigits: 2,
      categories: [...DEFAULT_CATEGORIES],
      ...buildLargeLedger('2027-01-21', {
        entryCount: 2000,
        dayCount: 73,
        seed: 1,
      }),
    };
    const progressSteps = [];
    let progress = 0;

    encodeBackup(ledger, ratio => (progress = ratio));
    while (jest.getTimerCount() > 0) {
      const previousProgress = progress;
      await jest.advanceTimersToNextTimerAsync();
      progressSteps.push(progress - previousProgress);
    }

    expect(progress).toBe(1);
    expect(Math.max(...progressSteps)).toBeLessThan(0.1);
  });
});
