import fc from 'fast-check';
import {
  buildEntry,
  buildFixedCost,
  buildIncomeSource,
} from '../../../dev/samples/builders';
import type {SampleLedger} from '../../../dev/samples/sampleLedger';
import {sampleLedgerArbitrary} from '../../../test/backupArbitraries';
import {
  FAILURE_MODES,
  listOutcomesOfFailedSteps,
} from '../../../test/backupFailureInjection';
import {
  type BackupDevice,
  compressDocument,
  createBackupDevice,
  listStoredBackups,
  runToCompletion,
  seedBackup,
} from '../../../test/backupHelpers';
import version1 from '../../../test/fixtures/backupVersion1.json';
import version2 from '../../../test/fixtures/backupVersion2.json';
import {changeCurrency} from '../../database/operations/changeCurrency';
import {readLedger} from '../../database/operations/readLedger';
import {decodeBackup} from '../../domain/backup/decodeBackup';
import {createBackup, listBackupFiles} from './backups';
import {applyRestore, prepareRestore} from './restore';
import {deleteStaleUndoCopies} from './undoCopies';

const PROPERTY_OPTIONS = {seed: 20_270_121, numRuns: 30};

const ledger = {
  entries: [buildEntry()],
  incomeSources: [buildIncomeSource()],
  fixedCosts: [buildFixedCost()],
};

async function restoreNewestBackup(device: BackupDevice) {
  const [file] = await listBackupFiles(device);
  const {settings} = await applyRestore(
    device,
    await prepareRestore(device, file),
  );
  await deleteStaleUndoCopies(device);
  return settings;
}

async function prepareUndo(device: BackupDevice) {
  return prepareRestore(
    device,
    (await device.repositories.backupRecords.listUndoCopies())[0],
  );
}

/** Backs up sampleLedger on one phone, and returns a second phone on the same iCloud. */
async function backUpForSecondDevice(sampleLedger: SampleLedger) {
  const firstDevice = await createBackupDevice({ledger: sampleLedger});
  await runToCompletion(createBackup(firstDevice, 'manual'));
  const device = await createBackupDevice({ledger});
  device.services.backupStorage = firstDevice.services.backupStorage;
  return {device, expectedLedger: await readLedger(firstDevice.repositories)};
}

describe('restore', () => {
  it('returns the same ledger as was backed up', () =>
    fc.assert(
      fc.asyncProperty(sampleLedgerArbitrary, async sampleLedger => {
        const {device, expectedLedger} =
          await backUpForSecondDevice(sampleLedger);

        await runToCompletion(restoreNewestBackup(device));

        expect(await readLedger(device.repositories)).toEqual(expectedLedger);
      }),
      PROPERTY_OPTIONS,
    ));

  it('gives the same ledger twice as once', () =>
    fc.assert(
      fc.asyncProperty(sampleLedgerArbitrary, async sampleLedger => {
        const {device} = await backUpForSecondDevice(sampleLedger);
        await runToCompletion(restoreNewestBackup(device));
        const expectedLedger = await readLedger(device.repositories);

        await runToCompletion(restoreNewestBackup(device));

        expect(await readLedger(device.repositories)).toEqual(expectedLedger);
      }),
      PROPERTY_OPTIONS,
    ));

  it.each([version1, version2])(
    'restores the fixture of version $schemaVersion',
    async document => {
      const device = await createBackupDevice({ledger});
      await seedBackup(device, {bytes: compressDocument(document)});

      await runToCompletion(restoreNewestBackup(device));

      const {format, schemaVersion} = document;
      expect({
        format,
        schemaVersion,
        ...(await readLedger(device.repositories)),
      }).toMatchObject(document);
    },
  );

  it('keeps a stored precision above the currency’s', async () => {
    const device = await createBackupDevice({
      ledger: {...ledger, currencyCode: 'KWD'},
    });
    await changeCurrency(device.repositories, 'JPY');
    await runToCompletion(createBackup(device, 'manual'));

    const settings = await runToCompletion(restoreNewestBackup(device));

    expect(settings).toMatchObject({currencyCode: 'JPY', storedMinorDigits: 3});
  });

  it('keeps the entitlement', async () => {
    const device = await createBackupDevice({ledger, tier: 'tier2'});
    await seedBackup(device);

    await runToCompletion(restoreNewestBackup(device));

    expect(
      await device.repositories.entitlement.getEntitlement(),
    ).toMatchObject({tier: 'tier2'});
  });

  it('adopts the installation id in the file name', async () => {
    const device = await createBackupDevice({ledger});
    await seedBackup(device, {installationId: 'oldphone01'});

    const settings = await runToCompletion(restoreNewestBackup(device));

    expect(settings.installationId).toBe('oldphone01');
  });

  it('returns to the previous installation id on undo', async () => {
    const device = await createBackupDevice({ledger});
    await device.repositories.settings.updateSettings({
      installationId: 'newphone01',
    });
    await seedBackup(device);
    await runToCompletion(restoreNewestBackup(device));
    const preparedUndo = await runToCompletion(prepareUndo(device));

    const {settings} = await runToCompletion(
      applyRestore(device, preparedUndo),
    );

    expect(settings.installationId).toBe('newphone01');
  });

  it('keeps an undo copy for each of two restores', async () => {
    const device = await createBackupDevice({ledger});
    await seedBackup(device);
    await runToCompletion(restoreNewestBackup(device));
    device.setLocalTime('2027-01-22T10:00');

    await runToCompletion(restoreNewestBackup(device));

    expect(
      await listStoredBackups(device.services.localBackupStorage),
    ).toHaveLength(2);
  });

  it.each(FAILURE_MODES)(
    'leaves a whole ledger and its undo copy after an injected %s at any step',
    async mode => {
      const originalLedger = await readLedger(
        (await createBackupDevice({ledger})).repositories,
      );
      const firstLedger = await runToCompletion(
        decodeBackup(compressDocument(version1)),
      );
      const secondLedger = await runToCompletion(
        decodeBackup(compressDocument(version2)),
      );

      const outcomes = await listOutcomesOfFailedSteps({
        mode,
        async createDevice() {
          const device = await createBackupDevice({ledger});
          await seedBackup(device, {bytes: compressDocument(version1)});
          await runToCompletion(restoreNewestBackup(device));
          device.setLocalTime('2027-01-22T10:00');
          await seedBackup(device, {date: '2027-01-16'});
          return device;
        },
        runOperation: restoreNewestBackup,
        readOutcome: async device => ({
          current: await readLedger(device.repositories),
          undo: (await prepareUndo(device)).ledger,
        }),
      });

      expect(outcomes).toEqual([
        {current: firstLedger, undo: originalLedger},
        {current: secondLedger, undo: firstLedger},
      ]);
    },
  );
});
