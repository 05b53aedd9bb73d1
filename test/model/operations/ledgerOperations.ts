import fc from 'fast-check';
import {settingsApi} from '../../../src/store/settingsApi';
import {
  createBackup,
  restoreListedBackup,
  undoRestore,
} from '../app/backupActions';
import type {Model} from '../reference/model';
import {defineOperation, selectTarget, targetIndexArbitrary} from './operation';

const UNDO_RETENTION_MS = 30 * 86_400_000;

function deleteExpiredUndoCopies(model: Model) {
  model.undoCopies = model.undoCopies.filter(
    copy => model.clock.nowMs - copy.createdAt <= UNDO_RETENTION_MS,
  );
}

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

      const previousCreatedAt = model.undoCopies.at(-1)?.createdAt ?? 0;
      model.undoCopies.push({
        createdAt: Math.max(model.clock.nowMs, previousCreatedAt + 1),
        ledger: model.ledger,
      });
      deleteExpiredUndoCopies(model);
      model.ledger = ledger;
      model.entriesBeforeChange = null;
    },
  }),

  defineOperation({
    name: 'undoRestore',
    weight: 1,
    isApplicable: model => model.undoCopies.length > 0,
    async run(model, app) {
      await undoRestore(app);

      model.ledger = model.undoCopies.pop().ledger;
      deleteExpiredUndoCopies(model);
      model.entriesBeforeChange = null;
    },
  }),
];
