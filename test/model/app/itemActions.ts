import assert from 'node:assert';
import type {IncomeSource} from '../../../src/domain/recurring/incomeSource';
import {
  markItemDeleted,
  pauseItem,
  type RecurringItem,
  resumeItem,
} from '../../../src/domain/recurring/recurringItem';
import {recurringItemsApi} from '../../../src/store/recurringItemsApi';
import type {ItemKind} from '../reference/item';
import type {HeadlessApp} from './headlessApp';

const {endpoints} = recurringItemsApi;

interface ItemKey {
  kind: ItemKind;
  id: string;
}

export async function getListedItem({store}: HeadlessApp, {kind, id}: ItemKey) {
  const options = {subscribe: false};
  const query =
    kind === 'incomeSource'
      ? store.dispatch(endpoints.getIncomeSources.initiate(undefined, options))
      : store.dispatch(endpoints.getFixedCosts.initiate(undefined, options));
  const items: RecurringItem[] = await query.unwrap();
  const item = items.find(candidate => candidate.id === id);
  assert(item, `The ${kind} ${id} is not listed`);
  return item;
}

export async function saveItem(
  {store}: HeadlessApp,
  kind: ItemKind,
  item: RecurringItem,
) {
  const mutation =
    kind === 'incomeSource'
      ? store.dispatch(
          endpoints.saveIncomeSource.initiate(item as IncomeSource),
        )
      : store.dispatch(
          endpoints.saveFixedCost.initiate({...item, categoryId: 'bills'}),
        );
  await mutation.unwrap();
}

export async function pressPause(app: HeadlessApp, key: ItemKey) {
  const item = await getListedItem(app, key);
  const {today} = app.store.getState().session;
  await saveItem(app, key.kind, pauseItem(item, today));
}

export async function pressResume(app: HeadlessApp, key: ItemKey) {
  const item = await getListedItem(app, key);
  const {today} = app.store.getState().session;
  await saveItem(app, key.kind, resumeItem(item, today));
}

export async function deleteKeepingPastDays(app: HeadlessApp, key: ItemKey) {
  const item = await getListedItem(app, key);
  const {today} = app.store.getState().session;
  await saveItem(
    app,
    key.kind,
    markItemDeleted(item, today, app.services.clock.getNowMs()),
  );
}

export async function deleteWithPastDays(
  {store}: HeadlessApp,
  {kind, id}: ItemKey,
) {
  const endpoint =
    kind === 'incomeSource'
      ? endpoints.purgeIncomeSource
      : endpoints.purgeFixedCost;
  await store.dispatch(endpoint.initiate(id)).unwrap();
}
