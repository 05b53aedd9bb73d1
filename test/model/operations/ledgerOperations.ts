import fc from 'fast-check';
import {settingsApi} from '../../../src/store/settingsApi';
import {
  createBackup,
  restoreListedBackup,
  undoRestore,
} from '../app/backupActions';
import {defineOperation, selectTarget, targetIndexArbitrary} from './operation';

export const LEDGER_OPERATIONS = [
  defineOperation({
    name: 'changeCurrency',
    weight: 2,
    input: {currencyCode: fc.constantFrom('USD', 'JPY', 'KWD')},
    async run(model, {store}, {currencyCode}) {
      await store
        .dispatch(settingsApi.endpoints.changeCurrency.initiate(currencyCode))
        .unwrap();

      model.ledger = {...model.ledger, currencyCode};
      model.entriesBeforeChange = null;
    },
  }),

  defineOperation({
    name: 'createBackup',
    weight: 1,
    async run({backups, clock, ledger}, app) {
      await createBackup(app);

      backups.push({createdAt: clock.nowMs, ledger});
    },
  }),

  defineOperation({
    name: 'restoreBackup',
    weight: 1,
    input: {targetIndex: targetIndexArbitrary},
    isApplicable: model => model.backups.length > 0,
    async run(model, app, {targetIndex}) {
      const {createdAt, ledger} = selectTarget(model.backups, targetIndex);
      await restoreListedBackup(app, createdAt);

      model.ledgersBeforeRestores.push(model.ledger);
      model.ledger = ledger;
      model.entriesBeforeChange = null;
    },
  }),

  defineOperation({
    name: 'undoRestore',
    weight: 1,
    isApplicable: model => model.ledgersBeforeRestores.length > 0,
    async run(model, app) {
      await undoRestore(app);

      model.ledger = model.ledgersBeforeRestores.pop();
      model.entriesBeforeChange = null;
    },
  }),
];
