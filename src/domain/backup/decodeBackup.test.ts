import {gzipSync} from 'node:zlib';
import {compressDocument, runToCompletion} from '../../../test/backupHelpers';
import version1 from '../../../test/fixtures/backupVersion1.json';
import version2 from '../../../test/fixtures/backupVersion2.json';
import {decodeBackup} from './decodeBackup';

const validBytes = compressDocument(version2);

const decodeBytes = (bytes: Uint8Array) => runToCompletion(decodeBackup(bytes));

/** Returns the version 2 fixture with the field at a dotted path set to value. */
function compressWithField(path: string, value: unknown) {
  const document = JSON.parse(JSON.stringify(version2));
  const keys = path.split('.');
  const parent = keys.slice(0, -1).reduce((node, key) => node[key], document);
  parent[keys[keys.length - 1]] = value;
  return compressDocument(document);
}

describe('decodeBackup', () => {
  it('returns every row of a version 2 file', async () => {
    const ledger = await decodeBytes(validBytes);

    expect({format: 'greenby-backup', schemaVersion: 2, ...ledger}).toEqual(
      version2,
    );
  });

  it('reads a document that an editor saved with a byte order mark', async () => {
    const bytes = gzipSync(`\uFEFF${JSON.stringify(version2)}`);

    expect((await decodeBytes(bytes)).entries).toEqual(version2.entries);
  });

  it('gives a version 1 file no fixed costs', async () => {
    const ledger = await decodeBytes(compressDocument(version1));

    expect(ledger.fixedCosts).toEqual([]);
  });

  it('makes every day a work day in a version 1 file', async () => {
    const ledger = await decodeBytes(compressDocument(version1));

    expect(ledger.incomeSources[0]?.periods[1]?.workDays).toEqual([
      0, 1, 2, 3, 4, 5, 6,
    ]);
  });

  it.each([
    ['an empty file', new Uint8Array(), 'truncated'],
    ['half of a file', validBytes.slice(0, validBytes.length / 2), 'truncated'],
    ['a file without its last byte', validBytes.slice(0, -1), 'truncated'],
    [
      'a file with appended bytes',
      Uint8Array.of(...validBytes, 1, 2, 3, 4),
      'corrupt',
    ],
    ['uncompressed JSON', Buffer.from(JSON.stringify(version2)), 'notBackup'],
    ['compressed CSV', gzipSync('date,amount\n2027-01-15,19.99'), 'notBackup'],
    ['another app’s JSON', compressDocument({schemaVersion: 2}), 'notBackup'],
    ['JSON null', compressDocument(null), 'notBackup'],
  ])('refuses %s', async (_title, bytes, code) => {
    await expect(decodeBytes(bytes)).rejects.toMatchObject({code});
  });

  it.each([
    ['schemaVersion', 3, 'newerVersion'],
    ['schemaVersion', 0, 'notBackup'],
    ['currencyCode', 'XXX', 'unknownCurrency'],
    ['storedMinorDigits', 1, 'invalidPrecision'],
    ['storedMinorDigits', 4, 'invalidRow'],
    ['entries', undefined, 'invalidRow'],
    ['fixedCosts', undefined, 'invalidRow'],
    ['categories.0.icon', 'rocket', 'unknownIcon'],
    ['categories.0.color', 'red', 'invalidRow'],
    ['categories.0.name', '', 'invalidRow'],
    ['categories.0.name', 'x'.repeat(41), 'invalidRow'],
    ['categories.1.name', ' FOOD ', 'duplicateName'],
    ['categories.1.id', 'food', 'duplicateId'],
    ['categories.3.archived', true, 'noSelectableCategory'],
    ['entries.1.id', 'lunch', 'duplicateId'],
    ['entries.0.categoryId', 'missing', 'unknownCategory'],
    ['entries.0.categoryId', 'gifts', 'unknownCategory'],
    ['entries.0.amountMinor', 0, 'invalidRow'],
    ['entries.0.amountMinor', 19.99, 'invalidRow'],
    ['entries.0.amountMinor', 2 ** 53, 'invalidRow'],
    ['entries.0.localDate', '2027-02-29', 'invalidRow'],
    ['entries.0.localDate', '2027/01/15', 'invalidRow'],
    ['entries.0.note', 'x'.repeat(501), 'invalidRow'],
    ['entries.0.occurredAt', 9e15, 'invalidRow'],
    ['entries.0.utcOffsetMinutes', 1081, 'invalidRow'],
    ['fixedCosts.0.categoryId', 'gifts', 'unknownCategory'],
    ['fixedCosts.0.periods', [], 'invalidPeriods'],
    ['fixedCosts.0.periods.0.customDays', null, 'invalidRow'],
    ['fixedCosts.0.periods.0.endDate', '2026-12-31', 'invalidPeriods'],
    ['incomeSources.0.periods.0.endDate', '2027-01-11', 'invalidPeriods'],
    ['incomeSources.0.periods.0.endDate', null, 'invalidPeriods'],
    ['incomeSources.0.periods.0.workStart', '09:00', 'invalidRow'],
    ['incomeSources.0.periods.1.workEnd', '12:00', 'invalidRow'],
    ['incomeSources.0.periods.1.workEnd', '24:00', 'invalidRow'],
    ['incomeSources.0.periods.1.workDays', [], 'invalidRow'],
    ['incomeSources.0.periods.1.workDays', [1, 1], 'invalidRow'],
    ['incomeSources.0.periods.1.workDays', [7], 'invalidRow'],
  ])('refuses %s = %j as %s', async (path, value, code) => {
    const bytes = compressWithField(path, value);

    await expect(decodeBytes(bytes)).rejects.toMatchObject({code});
  });

  it('names the invalid field', async () => {
    const bytes = compressWithField('entries.2.amountMinor', -1);

    await expect(decodeBytes(bytes)).rejects.toThrow(
      'entries.2.amountMinor is missing or invalid',
    );
  });

  it('never returns different data when one bit of any byte is flipped', async () => {
    const expectedLedger = await decodeBytes(validBytes);
    const files = Array.from(validBytes, (_, flippedIndex) =>
      validBytes.map((byte, index) =>
        // eslint-disable-next-line no-bitwise
        index === flippedIndex ? byte ^ (2 ** (index % 8)) : byte,
      ),
    );

    const results = await runToCompletion(
      Promise.all(
        files.map(bytes => decodeBackup(bytes).catch(error => error.code)),
      ),
    );

    // The gzip header's time and system fields carry no data.
    for (const result of results) {
      expect([
        expectedLedger,
        'corrupt',
        'truncated',
        'notBackup',
      ]).toContainEqual(result);
    }
  });
});
