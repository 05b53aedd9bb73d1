import {buildEntry, buildIncomeSource} from '../../dev/samples/builders';
import {saveSampleLedger} from '../../dev/samples/sampleLedger';
import {
  createInMemoryConnection,
  createInMemoryRepositories,
} from '../../test/inMemoryDatabase';
import {type Database, openDatabase} from './database';

async function openEmptyLedger() {
  const database = await openDatabase(await createInMemoryConnection());
  await database.runTransaction(repositories =>
    saveSampleLedger(repositories, {}),
  );
  return database;
}

function saveEntryThenFail(database: Database) {
  return database.runTransaction(async ({entries}) => {
    await entries.saveMany([buildEntry()]);
    throw new Error('Injected failure');
  });
}

function listEntries(database: Database) {
  return database.runTransaction(({entries}) => entries.listMatching({}));
}

describe('runTransaction', () => {
  it('rolls back when work throws', async () => {
    const database = await openEmptyLedger();

    await Promise.allSettled([saveEntryThenFail(database)]);

    expect(await listEntries(database)).toEqual([]);
  });

  it('commits a transaction that was started during a failing one', async () => {
    const database = await openEmptyLedger();
    const entry = buildEntry();

    await Promise.allSettled([
      saveEntryThenFail(database),
      database.runTransaction(({entries}) => entries.saveMany([entry])),
    ]);

    expect(await listEntries(database)).toEqual([entry]);
  });
});

describe('the schema', () => {
  it.each([
    ['the largest safe amount', {amountMinor: Number.MAX_SAFE_INTEGER}],
    ['a note that looks like SQL', {note: "'); DROP TABLE entries; --"}],
    ['a note that looks like a number', {note: '007'}],
  ])('stores an entry with %s unchanged', async (_title, fields) => {
    const entry = buildEntry(fields);

    const {entries} = await createInMemoryRepositories({entries: [entry]});

    expect(await entries.listMatching({})).toEqual([entry]);
  });

  it.each([
    {amountMinor: 0},
    {amountMinor: 1.5},
    {localDate: '2027-02-30'},
    {categoryId: 'unknown'},
    {categoryId: 'food', type: 'extraIncome'},
    {note: 'x'.repeat(501)},
  ])('refuses invalid entry %#', async fields => {
    const {entries} = await createInMemoryRepositories();

    await expect(entries.saveMany([buildEntry(fields)])).rejects.toThrow(
      /constraint failed|cannot store REAL/,
    );
  });

  it.each([
    {cycle: 'custom', customDays: null},
    {cycle: 'custom', customDays: 3651},
    {workStart: '09:00', workEnd: '09:00'},
    {endDate: '2026-12-31'},
    {workDays: []},
  ])('refuses an income period with %j', async fields => {
    const {incomeSources} = await createInMemoryRepositories();

    await expect(
      incomeSources.saveItem(buildIncomeSource(fields)),
    ).rejects.toThrow('CHECK constraint failed');
  });
});
