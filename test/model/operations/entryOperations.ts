import assert from 'node:assert';
import fc from 'fast-check';
import {
  addEntry,
  clearDates,
  deleteEntry,
  editEntry,
  pressUndo,
} from '../app/entryActions';
import {DATES, readClock} from '../reference/calendar';
import type {Model, ReferenceEntry} from '../reference/model';
import {
  convertToMills,
  defineOperation,
  selectTarget,
  targetIndexArbitrary,
  unitCountArbitrary,
} from './operation';

interface Backdating {
  dayCount: number;
  minuteOfDay: number;
}

/** Null leaves the date picker untouched. */
const backdatingArbitrary = fc.option(
  fc.record({
    dayCount: fc.integer({min: 1, max: 35}),
    minuteOfDay: fc.nat(1439),
  }),
  {freq: 2},
);
const categoryIdArbitrary = fc.constantFrom('food', 'bills', 'gifts');

function resolveDateTime({clock}: Model, {dayCount, minuteOfDay}: Backdating) {
  return {
    localDate: DATES[readClock(clock).todayIndex - dayCount],
    msOfDay: minuteOfDay * 60_000,
  };
}

function hasEntries({ledger}: Model) {
  return ledger.entries.length > 0;
}

function setEntries(model: Model, entries: ReferenceEntry[]) {
  model.entriesBeforeChange = model.ledger.entries;
  model.ledger = {...model.ledger, entries};
}

export const ENTRY_OPERATIONS = [
  defineOperation({
    name: 'addEntry',
    weight: 8,
    input: {
      categoryId: categoryIdArbitrary,
      unitCount: unitCountArbitrary,
      backdating: backdatingArbitrary,
    },
    async run(model, app, {categoryId, unitCount, backdating}) {
      const amountMills = convertToMills(model, unitCount);
      const dateTime = backdating && resolveDateTime(model, backdating);
      const id = await addEntry(app, {categoryId, amountMills, dateTime});

      const dayIndex =
        readClock(model.clock).todayIndex - (backdating?.dayCount ?? 0);
      setEntries(model, [
        ...model.ledger.entries,
        {id, isExpense: categoryId !== 'gifts', amountMills, dayIndex},
      ]);
    },
  }),

  defineOperation({
    name: 'editEntry',
    weight: 4,
    input: {
      targetIndex: targetIndexArbitrary,
      categoryId: categoryIdArbitrary,
      unitCount: fc.option(unitCountArbitrary, {freq: 2}),
      backdating: backdatingArbitrary,
    },
    isApplicable: hasEntries,
    async run(model, app, {targetIndex, categoryId, unitCount, backdating}) {
      const {entries} = model.ledger;
      const target = selectTarget(entries, targetIndex);
      const amountMills = unitCount && convertToMills(model, unitCount);
      const dateTime = backdating && resolveDateTime(model, backdating);
      await editEntry(
        app,
        {id: target.id, date: DATES[target.dayIndex]},
        {categoryId, amountMills, dateTime},
      );

      const editedEntry = {
        id: target.id,
        isExpense: categoryId !== 'gifts',
        amountMills: amountMills ?? target.amountMills,
        dayIndex: dateTime
          ? DATES.indexOf(dateTime.localDate)
          : target.dayIndex,
      };
      setEntries(
        model,
        entries.map(entry => (entry === target ? editedEntry : entry)),
      );
    },
  }),

  defineOperation({
    name: 'deleteEntry',
    weight: 2,
    input: {targetIndex: targetIndexArbitrary},
    isApplicable: hasEntries,
    async run(model, app, {targetIndex}) {
      const {entries} = model.ledger;
      const target = selectTarget(entries, targetIndex);
      await deleteEntry(app, target.id);

      setEntries(
        model,
        entries.filter(entry => entry !== target),
      );
    },
  }),

  defineOperation({
    name: 'clearDates',
    weight: 1,
    input: {
      targetIndexes: fc.array(targetIndexArbitrary, {
        minLength: 1,
        maxLength: 3,
      }),
    },
    isApplicable: hasEntries,
    async run(model, app, {targetIndexes}) {
      const {entries} = model.ledger;
      const dates = targetIndexes.map(
        index => DATES[selectTarget(entries, index).dayIndex],
      );
      await clearDates(app, dates);

      setEntries(
        model,
        entries.filter(entry => !dates.includes(DATES[entry.dayIndex])),
      );
    },
  }),

  defineOperation({
    name: 'undoEntryChange',
    weight: 3,
    isApplicable: model => model.entriesBeforeChange !== null,
    async run(model, app) {
      await pressUndo(app);

      assert(model.entriesBeforeChange);
      model.ledger = {...model.ledger, entries: model.entriesBeforeChange};
      model.entriesBeforeChange = null;
    },
  }),
];
