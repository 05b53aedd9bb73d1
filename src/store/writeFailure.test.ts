import assert from 'node:assert';
import {DISK_FULL_MESSAGE} from '../../dev/fakes/faultyConnection';
import {
  buildEntry,
  buildFixedCost,
  buildIncomeSource,
} from '../../dev/samples/builders';
import {runToCompletion} from '../../test/backupHelpers';
import {createTestDevice} from '../../test/testDevice';
import {
  dumpTables,
  runWithFailedStatement,
  listWriteTransactionStatements,
} from '../../test/sqlFailureInjection';
import {CATEGORY_COLORS} from '../data/categoryColors';
import type {BackupIdentity} from '../domain/backup/backupFile';
import {PRODUCT_IDS} from '../domain/membership/products';
import {backupDatabaseApi, backupServiceApi} from './backupApi';
import {runBackup} from './backupThunks';
import {categoriesApi} from './categoriesApi';
import {entriesApi} from './entriesApi';
import {membershipApi} from './membershipApi';
import {openStore} from './openStore';
import {recurringItemsApi} from './recurringItemsApi';
import {loadBackup, restoreBackup} from './restoreThunks';
import {settingsApi} from './settingsApi';
import type {AppDispatch, AppThunk} from './store';

const lunch = buildEntry({id: 'lunch'});
const LEDGER = {
  entries: [lunch, buildEntry({id: 'dinner'})],
  incomeSources: [buildIncomeSource({id: 'salary'})],
  fixedCosts: [buildFixedCost({id: 'rent'})],
};

const endpoints = {
  ...backupDatabaseApi.endpoints,
  ...backupServiceApi.endpoints,
  ...categoriesApi.endpoints,
  ...entriesApi.endpoints,
  ...membershipApi.endpoints,
  ...recurringItemsApi.endpoints,
  ...settingsApi.endpoints,
};

async function restoreFile(dispatch: AppDispatch, file: BackupIdentity) {
  await dispatch(restoreBackup(await dispatch(loadBackup(file))));
}

/** Opens a store that has LEDGER, a backup and an undo copy. */
async function createFixture() {
  const {connection, repositories, services} = await createTestDevice({
    ledger: LEDGER,
    tier: 'tier1',
  });
  const {dispatch, getState} = await openStore(services);
  await runToCompletion(dispatch(runBackup('manual')));
  const [backup] = await repositories.backupRecords.listBackups();
  await runToCompletion(restoreFile(dispatch, backup));
  const [undoCopy] = await repositories.backupRecords.listUndoCopies();
  assert(undoCopy);
  return {
    connection,
    dispatch,
    backup,
    undoCopy,
    readState: async () => ({
      tables: await dumpTables(connection),
      session: getState().session,
    }),
  };
}

type Mutation = (
  fixture: Awaited<ReturnType<typeof createFixture>>,
) => Promise<unknown>;

function callEndpoint<Arg>(
  endpoint: {
    name: string;
    initiate(arg: Arg): AppThunk<{unwrap(): Promise<unknown>}>;
  },
  arg: Arg,
): [string, Mutation] {
  return [
    endpoint.name,
    ({dispatch}) => dispatch(endpoint.initiate(arg)).unwrap(),
  ];
}

const MUTATIONS: [string, Mutation][] = [
  callEndpoint(endpoints.applyEntryChange, {
    savedEntries: [{...lunch, amountMinor: 1}, buildEntry()],
    deletedIds: ['dinner'],
  }),
  callEndpoint(endpoints.deleteMatchingEntries, {dates: [lunch.localDate]}),
  callEndpoint(
    endpoints.saveIncomeSource,
    buildIncomeSource({id: 'salary', name: 'Wage', amountMinor: 1}),
  ),
  callEndpoint(endpoints.purgeIncomeSource, 'salary'),
  callEndpoint(
    endpoints.saveFixedCost,
    buildFixedCost({id: 'rent', name: 'Flat', amountMinor: 1}),
  ),
  callEndpoint(endpoints.purgeFixedCost, 'rent'),
  callEndpoint(endpoints.saveCategory, {
    id: 'pets',
    type: 'expense',
    name: 'Pets',
    icon: 'home-outline',
    color: CATEGORY_COLORS.teal,
  }),
  callEndpoint(endpoints.reorderCategories, ['coffee', 'food']),
  callEndpoint(endpoints.archiveCategory, 'coffee'),
  callEndpoint(endpoints.restoreCategory, 'coffee'),
  callEndpoint(endpoints.deleteCategory, {id: 'coffee'}),
  callEndpoint(endpoints.changeCurrency, 'KWD'),
  callEndpoint(endpoints.completeOnboarding, buildIncomeSource()),
  callEndpoint(endpoints.setAutoBackup, false),
  callEndpoint(endpoints.buyProduct, PRODUCT_IDS.upgrade),
  callEndpoint(endpoints.recordPurchase, PRODUCT_IDS.upgrade),
  callEndpoint(endpoints.verifyEntitlement, undefined),
  callEndpoint(endpoints.restorePurchases, undefined),
  ['runBackup', ({dispatch}) => dispatch(runBackup('auto'))],
  [
    'deleteBackup',
    ({dispatch, backup}) =>
      dispatch(endpoints.deleteBackup.initiate(backup.fileName)).unwrap(),
  ],
  ['restoreBackup', ({dispatch, backup}) => restoreFile(dispatch, backup)],
  [
    'restoreBackup of the undo copy',
    ({dispatch, undoCopy}) => restoreFile(dispatch, undoCopy),
  ],
];

describe('a failure at any statement of a write transaction', () => {
  it.each(MUTATIONS)(
    'rejects %s and leaves the database and session unchanged',
    async (_name, runMutation) => {
      const dryRun = await createFixture();
      const statements = await listWriteTransactionStatements(
        dryRun.connection,
        () => runToCompletion(runMutation(dryRun)),
      );
      expect(statements.at(-1)?.sql).toBe('COMMIT');
      const fixture = await createFixture();
      const initialState = await fixture.readState();

      for (const {index, sql} of statements) {
        const result = await runWithFailedStatement(
          fixture.connection,
          index,
          () => runToCompletion(runMutation(fixture)),
        );

        expect({sql, result, state: await fixture.readState()}).toEqual({
          sql,
          result: {
            status: 'rejected',
            reason: expect.objectContaining({message: DISK_FULL_MESSAGE}),
          },
          state: initialState,
        });
      }
    },
  );
});
