import {readFileSync} from 'node:fs';
import initSqlJs from 'sql.js';
import {createSqlJsConnection} from '../../dev/fakes/sqlJsConnection';
import {dumpTables} from '../../test/sqlFailureInjection';
import {openDatabase} from './database';
import {createRepositories} from './repositories';

async function loadVersion(schemaVersion: number) {
  const sqlJs = await initSqlJs();
  const file = new sqlJs.Database();
  file.exec(
    readFileSync(
      require.resolve(
        `../../test/fixtures/databaseVersion${schemaVersion}.sql`,
      ),
      'utf8',
    ),
  );
  return {file, connection: createSqlJsConnection(file)};
}

async function migrateVersion1() {
  const {connection} = await loadVersion(1);
  await openDatabase(connection);
  return {connection, ...createRepositories(connection)};
}

describe('a version 1 database', () => {
  it('keeps every field of its entries', async () => {
    const {entries} = await migrateVersion1();

    expect(await entries.listMatching({})).toEqual([
      {
        id: 'entry1',
        type: 'expense',
        categoryId: 'food',
        amountMinor: 1499,
        note: 'Café Olé',
        occurredAt: 1_800_518_400_000,
        localDate: '2027-01-21',
        utcOffsetMinutes: 60,
        source: 'scan',
        createdAt: 1_800_518_401_000,
        updatedAt: 1_800_518_402_000,
      },
    ]);
  });

  it('keeps its income periods, which earn on all seven days', async () => {
    const {incomeSources} = await migrateVersion1();

    const [source] = await incomeSources.listAll();

    expect(source.periods).toMatchObject([
      {
        amountMinor: 300_000,
        endDate: '2027-06-01',
        workDays: [0, 1, 2, 3, 4, 5, 6],
      },
      {
        amountMinor: 360_000,
        workStart: '09:00',
        workDays: [0, 1, 2, 3, 4, 5, 6],
      },
    ]);
  });

  it('keeps its currency', async () => {
    const {settings} = await migrateVersion1();

    expect(await settings.getSettings()).toMatchObject({
      currencyCode: 'EUR',
      storedMinorDigits: 2,
    });
  });

  it('keeps its entitlement', async () => {
    const {entitlement} = await migrateVersion1();

    expect(await entitlement.getEntitlement()).toMatchObject({tier: 'tier1'});
  });

  it('gets searchable notes', async () => {
    const {connection} = await migrateVersion1();

    expect(
      await connection.execute('SELECT normalizedNote FROM entries'),
    ).toEqual([{normalizedNote: 'cafe ole'}]);
  });

  it('is unchanged when a later migration fails', async () => {
    const {file, connection} = await loadVersion(1);
    file.exec(
      "CREATE TRIGGER failUpdate BEFORE UPDATE ON entries BEGIN SELECT RAISE(ABORT, 'Injected failure'); END",
    );
    const expectedBytes = file.export();

    await expect(openDatabase(connection)).rejects.toThrow('Injected failure');

    expect(file.export()).toEqual(expectedBytes);
  });
});

describe('a version 3 database', () => {
  it('keeps every row of every table', async () => {
    const {connection} = await loadVersion(3);
    const expectedTables = await dumpTables(connection);

    await openDatabase(connection);

    expect(await dumpTables(connection)).toEqual(expectedTables);
  });
});

describe('a database from a later release', () => {
  it('is refused untouched', async () => {
    const {file, connection} = await loadVersion(1);
    file.exec('PRAGMA user_version = 99');
    const expectedBytes = file.export();

    await expect(openDatabase(connection)).rejects.toMatchObject({
      code: 'databaseTooNew',
    });

    expect(file.export()).toEqual(expectedBytes);
  });
});
