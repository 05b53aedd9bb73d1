import fc from 'fast-check';
import {submitItemForm} from '../app/submitItemForm';
import {DATES, readClock} from '../reference/calendar';
import {
  changeTerms,
  createItem,
  findFirstCountedIndex,
  findScheduledIndex,
  listChanges,
  moveStart,
  type ReferenceTerms,
} from '../reference/item';
import {listVisibleItems, replaceItem} from '../reference/model';
import {
  convertToMills,
  defineOperation,
  selectTarget,
  targetIndexArbitrary,
  unitCountArbitrary,
} from './operation';

/** With few items, each one gets a long history of edits. */
const MAX_ITEM_COUNT = 4;
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const FIXED_COST_SCHEDULE = {workHours: null, workDays: EVERY_DAY};

const cycleArbitrary: fc.Arbitrary<ReferenceTerms['cycle']> = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.constantFrom(
      'daily',
      'weekly',
      'biweekly',
      'monthly',
      'yearly',
    ),
  },
  {weight: 1, arbitrary: fc.integer({min: 1, max: 3650})},
);

const scheduleArbitrary = fc.record({
  workHours: fc.constantFrom<ReferenceTerms['workHours']>(
    null,
    ['09:00', '17:30'],
    ['22:00', '06:00'],
    ['18:00', '00:00'],
  ),
  workDays: fc.oneof(
    fc.constant(EVERY_DAY),
    fc.subarray(EVERY_DAY, {minLength: 1}),
  ),
});

/** Days from today. Small offsets make the dates of several edits coincide. */
const dayOffsetArbitrary = fc.oneof(
  fc.integer({min: -3, max: 3}),
  fc.integer({min: -40, max: 10}),
);

export const ITEM_FORM_OPERATIONS = [
  defineOperation({
    name: 'addItem',
    weight: 3,
    input: {
      kind: fc.constantFrom('incomeSource', 'fixedCost'),
      unitCount: unitCountArbitrary,
      cycle: cycleArbitrary,
      schedule: scheduleArbitrary,
      startOffset: dayOffsetArbitrary,
    },
    isApplicable: model => listVisibleItems(model).length < MAX_ITEM_COUNT,
    async run(model, app, {kind, unitCount, cycle, schedule, startOffset}) {
      const startIndex = readClock(model.clock).todayIndex + startOffset;
      const terms = {
        amountMills: convertToMills(model, unitCount),
        cycle,
        ...(kind === 'incomeSource' ? schedule : FIXED_COST_SCHEDULE),
      };
      const id = await submitItemForm(
        app,
        {kind},
        {...terms, startDate: DATES[startIndex]},
      );

      const item = createItem(id, kind, terms, startIndex);
      model.ledger = {...model.ledger, items: [...model.ledger.items, item]};
    },
  }),

  defineOperation({
    name: 'editItem',
    weight: 8,
    // Null leaves a field untouched. A null effectiveOffset is "all days".
    input: {
      targetIndex: targetIndexArbitrary,
      unitCount: fc.option(unitCountArbitrary, {freq: 2}),
      cycle: fc.option(cycleArbitrary, {freq: 2}),
      schedule: fc.option(scheduleArbitrary, {freq: 2}),
      startOffset: fc.option(dayOffsetArbitrary, {freq: 2}),
      effectiveOffset: fc.option(fc.oneof(fc.constant(0), dayOffsetArbitrary)),
    },
    isApplicable: model => listVisibleItems(model).length > 0,
    async run(model, app, input) {
      const {unitCount, cycle, schedule, startOffset, effectiveOffset} = input;
      const item = selectTarget(listVisibleItems(model), input.targetIndex);
      const {todayIndex} = readClock(model.clock);
      const startIndex =
        startOffset === null ? item.startIndex : todayIndex + startOffset;
      // The picker offers no date before the start.
      const effectiveIndex =
        effectiveOffset === null
          ? startIndex
          : Math.max(startIndex, todayIndex + effectiveOffset);
      const changes = {
        ...(unitCount && {amountMills: convertToMills(model, unitCount)}),
        ...(cycle && {cycle}),
        ...(item.kind === 'incomeSource' && schedule),
      };
      await submitItemForm(app, item, {
        ...changes,
        ...(startOffset !== null && {startDate: DATES[startIndex]}),
        ...(effectiveOffset !== null && {effectiveDate: DATES[effectiveIndex]}),
      });

      const shownIndex = Math.max(todayIndex, item.startIndex);
      const shownTerms = item.days[shownIndex].terms;
      const hasPastDays =
        startIndex < todayIndex && findFirstCountedIndex(item) < todayIndex;
      const firstIndex = hasPastDays ? effectiveIndex : startIndex;
      let editedItem = moveStart(item, startIndex);
      for (const change of listChanges(shownTerms, {
        ...shownTerms,
        ...changes,
      })) {
        const stopIndex =
          firstIndex > todayIndex
            ? Infinity
            : findScheduledIndex(item, change, shownIndex);
        editedItem = changeTerms(editedItem, change, firstIndex, stopIndex);
      }
      replaceItem(model, editedItem);
    },
  }),
];
