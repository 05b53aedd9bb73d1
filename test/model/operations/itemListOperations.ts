import {
  deleteKeepingPastDays,
  deleteWithPastDays,
  pressPause,
  pressResume,
} from '../app/itemActions';
import {readClock} from '../reference/calendar';
import {getLastDay, pauseItem, resumeItem} from '../reference/item';
import {listVisibleItems, type Model, replaceItem} from '../reference/model';
import {defineOperation, selectTarget, targetIndexArbitrary} from './operation';

function listActiveItems(model: Model) {
  return listVisibleItems(model).filter(item => getLastDay(item).isCounted);
}

function listPausedItems(model: Model) {
  return listVisibleItems(model).filter(item => !getLastDay(item).isCounted);
}

export const ITEM_LIST_OPERATIONS = [
  defineOperation({
    name: 'pauseItem',
    weight: 4,
    input: {targetIndex: targetIndexArbitrary},
    isApplicable: model => listActiveItems(model).length > 0,
    async run(model, app, {targetIndex}) {
      const item = selectTarget(listActiveItems(model), targetIndex);
      await pressPause(app, item);

      replaceItem(model, pauseItem(item, readClock(model.clock).todayIndex));
    },
  }),

  defineOperation({
    name: 'resumeItem',
    weight: 4,
    input: {targetIndex: targetIndexArbitrary},
    isApplicable: model => listPausedItems(model).length > 0,
    async run(model, app, {targetIndex}) {
      const item = selectTarget(listPausedItems(model), targetIndex);
      await pressResume(app, item);

      replaceItem(model, resumeItem(item, readClock(model.clock).todayIndex));
    },
  }),

  defineOperation({
    name: 'deleteItem',
    weight: 1,
    input: {targetIndex: targetIndexArbitrary},
    isApplicable: model => listVisibleItems(model).length > 0,
    async run(model, app, {targetIndex}) {
      const item = selectTarget(listVisibleItems(model), targetIndex);
      await deleteKeepingPastDays(app, item);

      const {todayIndex} = readClock(model.clock);
      replaceItem(model, {...pauseItem(item, todayIndex), isDeleted: true});
    },
  }),

  defineOperation({
    name: 'purgeItem',
    weight: 1,
    input: {targetIndex: targetIndexArbitrary},
    isApplicable: model => listVisibleItems(model).length > 0,
    async run(model, app, {targetIndex}) {
      const target = selectTarget(listVisibleItems(model), targetIndex);
      await deleteWithPastDays(app, target);

      const items = model.ledger.items.filter(item => item !== target);
      model.ledger = {...model.ledger, items};
    },
  }),
];
