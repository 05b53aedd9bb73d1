import {gunzipSync} from 'node:zlib';
import {buildEntry} from '../../../dev/samples/builders';
import {
  FAILURE_MODES,
  listOutcomesOfFailedSteps,
} from '../../../test/backupFailureInjection';
import {
  type BackupDevice,
  createBackupDevice,
  listBackupDates,
  listStoredBackups,
  runToCompletion,
  seedThirtyAutoBackups,
} from '../../../test/backupHelpers';
import {changeCurrency} from '../../database/operations/changeCurrency';
import type {Entry} from '../../domain/entries/entry';
import {finalizeAutoBackup} from './autoBackup';
import {createBackup, deleteBackup} from './backups';

const NOW_MS = Date.parse('2027-01-21T10:00Z');
const ledger = {entries: [buildEntry({id: 'lunch'})]};
const multiPageLedger = {
  entries: Array.from({length: 2500}, () => buildEntry({amountMinor: 1000})),
};

async function readNewestDocument({services: {backupStorage}}: BackupDevice) {
  const [file] = await listStoredBackups(backupStorage);
  return JSON.parse(
    gunzipSync(await backupStorage.readFile(file.fileName)).toString(),
  );
}

describe('createBackup', () => {
  it('holds the ledger and no entitlement, record or installation id', async () => {
    const device = await createBackupDevice({ledger, tier: 'tier2'});

    await runToCompletion(createBackup(device, 'manual'));

    expect(Object.keys(await readNewestDocument(device))).toEqual([
      'format',
      'schemaVersion',
      'currencyCode',
      'storedMinorDigits',
      'categories',
      'incomeSources',
      'fixedCosts',
      'entries',
    ]);
  });

  it('stores a record of the file', async () => {
    const device = await createBackupDevice({ledger});

    await runToCompletion(createBackup(device, 'manual'));

    const [{fileName, sizeBytes}] = await listStoredBackups(
      device.services.backupStorage,
    );
    expect(await device.repositories.backupRecords.listBackups()).toMatchObject(
      [
        {
          fileName,
          sizeBytes,
          kind: 'manual',
          createdAt: NOW_MS,
          schemaVersion: 2,
        },
      ],
    );
  });

  it('stores lastBackupAt', async () => {
    const device = await createBackupDevice({ledger});

    await runToCompletion(createBackup(device, 'manual'));

    expect(await device.repositories.settings.getSettings()).toMatchObject({
      lastBackupAt: NOW_MS,
    });
  });

  it('fails when the file reads back differently', async () => {
    const device = await createBackupDevice({
      ledger,
      faults: ['iCloudCorruptRead'],
    });

    const result = runToCompletion(createBackup(device, 'manual'));

    await expect(result).rejects.toMatchObject({code: 'readBackMismatch'});
  });

  it('deletes a file that reads back differently', async () => {
    const device = await createBackupDevice({
      ledger,
      faults: ['iCloudCorruptRead'],
    });

    await Promise.allSettled([runToCompletion(createBackup(device, 'manual'))]);

    expect(await listBackupDates(device)).toEqual([]);
  });

  it('leaves out an entry that is saved during compression', async () => {
    const device = await createBackupDevice({ledger: multiPageLedger});
    const saveEntryOnce = jest
      .fn()
      .mockImplementationOnce(() =>
        device.database.runTransaction(({entries}) =>
          entries.saveMany([buildEntry()]),
        ),
      );

    await runToCompletion(createBackup(device, 'manual', saveEntryOnce));

    expect(await device.repositories.entries.listMatching({})).toHaveLength(
      2501,
    );
    expect((await readNewestDocument(device)).entries).toHaveLength(2500);
  });

  it('keeps one scale when the currency changes between two pages of entries', async () => {
    const device = await createBackupDevice({ledger: multiPageLedger});
    const {connection, database} = device;
    const {execute} = connection;
    jest.spyOn(connection, 'execute').mockImplementation((sql, parameters) => {
      if (sql.includes('ORDER BY localDate')) {
        database.runTransaction(repositories =>
          changeCurrency(repositories, 'KWD'),
        );
      }
      return execute(sql, parameters);
    });

    await runToCompletion(createBackup(device, 'manual'));

    const {entries} = await readNewestDocument(device);
    expect(new Set(entries.map((entry: Entry) => entry.amountMinor))).toEqual(
      new Set([1000]),
    );
  });
});

describe('deleteBackup', () => {
  it('moves lastBackupAt back to the newest remaining backup', async () => {
    const device = await createBackupDevice({ledger});
    await runToCompletion(createBackup(device, 'manual'));
    device.setLocalTime('2027-01-22T10:00');
    await runToCompletion(createBackup(device, 'manual'));
    const [newestFile] = await listStoredBackups(device.services.backupStorage);

    const settings = await deleteBackup(device, newestFile.fileName);

    expect(settings.lastBackupAt).toBe(NOW_MS);
  });
});

describe('an automatic backup with rotation', () => {
  it.each(FAILURE_MODES)(
    'keeps the ledger and 30 backups after an injected %s at any step',
    async mode => {
      const outcomes = await listOutcomesOfFailedSteps({
        mode,
        async createDevice() {
          const device = await createBackupDevice({ledger});
          await seedThirtyAutoBackups(device);
          return device;
        },
        async runOperation(device) {
          await Promise.allSettled([createBackup(device, 'auto')]);
          await finalizeAutoBackup(device);
        },
        async readOutcome(device) {
          const dates = await listBackupDates(device);
          const entries = await device.repositories.entries.listMatching({});
          return {
            entries,
            fileCount: dates.length,
            range: `${dates.at(-1)} to ${dates[0]}`,
          };
        },
      });

      expect(new Set(outcomes)).toEqual(
        new Set([
          {...ledger, fileCount: 30, range: '2026-12-22 to 2027-01-20'},
          {...ledger, fileCount: 31, range: '2026-12-22 to 2027-01-21'},
          {...ledger, fileCount: 30, range: '2026-12-23 to 2027-01-21'},
        ]),
      );
    },
  );
});
