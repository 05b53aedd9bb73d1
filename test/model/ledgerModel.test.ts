import assert from 'node:assert';
import fc from 'fast-check';
import {launchHeadlessApp, setDeviceClock} from './app/headlessApp';
import {readFigures} from './app/readFigures';
import {DEVICE_OPERATIONS} from './operations/deviceOperations';
import {ENTRY_OPERATIONS} from './operations/entryOperations';
import {ITEM_FORM_OPERATIONS} from './operations/itemFormOperations';
import {ITEM_LIST_OPERATIONS} from './operations/itemListOperations';
import {LEDGER_OPERATIONS} from './operations/ledgerOperations';
import type {Operation} from './operations/operation';
import {DATES, readClock, TIME_ZONES} from './reference/calendar';
import {calculateFigures} from './reference/figures';
import {createModel} from './reference/model';

function readPositiveInteger(variableName: string, defaultValue: number) {
  const text = process.env[variableName] ?? String(defaultValue);
  assert(
    /^[1-9]\d*$/.test(text),
    `${variableName} must be a positive integer, got ${text}`,
  );
  return Number(text);
}

const FIRST_SEED = readPositiveInteger('MODEL_SEED', 1);
const OPERATION_COUNT = readPositiveInteger('MODEL_OPERATION_COUNT', 2000);
/** Leaves time to shrink a failing sequence. */
const TIMEOUT_MS = 300_000 + OPERATION_COUNT * 50;

const OPERATIONS = [
  ...ENTRY_OPERATIONS,
  ...ITEM_FORM_OPERATIONS,
  ...ITEM_LIST_OPERATIONS,
  ...DEVICE_OPERATIONS,
  ...LEDGER_OPERATIONS,
];

interface Sequence {
  startDate: string;
  timeZone: string;
  /** After operation, Calendar opens the day viewedDayOffset days from today. */
  steps: {operation: Operation; viewedDayOffset: number}[];
}

const sequenceArbitrary = fc.record<Sequence>({
  // Shortly before a new year, 29 February and the daylight-saving changes.
  startDate: fc.constantFrom(
    '2027-12-28',
    '2028-02-26',
    '2028-03-10',
    '2028-03-30',
  ),
  timeZone: fc.constantFrom(...TIME_ZONES),
  steps: fc.array(
    fc.record(
      {
        operation: fc.oneof(...OPERATIONS),
        viewedDayOffset: fc.integer({min: -35, max: 5}),
      },
      {noNullPrototype: true},
    ),
    {maxLength: 200, size: 'max'},
  ),
});

/** Compares the figures after each operation, and returns the names of those that ran. */
async function runSequence({startDate, timeZone, steps}: Sequence) {
  const model = createModel({nowMs: Date.parse(startDate), timeZone});
  const app = await launchHeadlessApp();
  setDeviceClock(app, model.clock);
  const executedNames = [];
  for (const {operation, viewedDayOffset} of steps) {
    if (operation.isApplicable(model)) {
      await operation.run(model, app);
      executedNames.push(operation.name);
      // Other clock changes are whole seconds, so backup file names stay unique.
      model.clock.nowMs += 1;
      setDeviceClock(app, model.clock);

      const date = DATES[readClock(model.clock).todayIndex + viewedDayOffset];
      expect(await readFigures(app, date)).toEqual(
        calculateFigures(model, date),
      );
    }
  }
  // The memory of sql.js holds only about 1,300 open databases.
  app.connection.deleteDatabase();
  return executedNames;
}

describe('the store', () => {
  it(
    'agrees with the reference ledger after every operation',
    async () => {
      const executedNames = [];
      const isComplete = () =>
        executedNames.length >= OPERATION_COUNT &&
        OPERATIONS.every(({name}) => executedNames.includes(name));
      const property = fc
        .asyncProperty(sequenceArbitrary, async sequence => {
          executedNames.push(...(await runSequence(sequence)));
        })
        // The cache's expiry timers would keep every store in memory.
        .afterEach(() => jest.clearAllTimers());

      // Each sequence has its own seed, so a reported seed reproduces it at once.
      for (let seed = FIRST_SEED; !isComplete(); seed += 1) {
        await fc.assert(property, {seed, numRuns: 1});
      }
    },
    TIMEOUT_MS,
  );
});
