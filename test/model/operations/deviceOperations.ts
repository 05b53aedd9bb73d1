import fc from 'fast-check';
import {openStore} from '../../../src/store/openStore';
import {DATES, parseTime, readClock, TIME_ZONES} from '../reference/calendar';
import type {Model} from '../reference/model';
import {defineOperation} from './operation';

/** Keeps every generated date, and its whole month, within DATES. */
const MARGIN_DAY_COUNT = 80;

const minuteCountArbitrary = fc.integer({min: 1, max: 5 * 1440});

function canAdvanceClock({clock}: Model) {
  return readClock(clock).todayIndex < DATES.length - MARGIN_DAY_COUNT;
}

/** The phone's clock is set from model.clock after every operation. */
export const DEVICE_OPERATIONS = [
  defineOperation({
    name: 'advanceClock',
    weight: 3,
    input: {minuteCount: minuteCountArbitrary},
    isApplicable: canAdvanceClock,
    run({clock}, _app, {minuteCount}) {
      clock.nowMs += minuteCount * 60_000;
    },
  }),

  defineOperation({
    name: 'passMidnight',
    weight: 3,
    isApplicable: canAdvanceClock,
    run({clock}) {
      const remainingMs = parseTime('24:00') - readClock(clock).msOfDay;
      clock.nowMs += Math.ceil(remainingMs / 1000) * 1000;
    },
  }),

  defineOperation({
    name: 'setClockBack',
    weight: 2,
    input: {minuteCount: minuteCountArbitrary},
    isApplicable: ({clock}) => readClock(clock).todayIndex > MARGIN_DAY_COUNT,
    run({clock}, _app, {minuteCount}) {
      clock.nowMs -= minuteCount * 60_000;
    },
  }),

  defineOperation({
    name: 'changeTimeZone',
    weight: 2,
    input: {timeZone: fc.constantFrom(...TIME_ZONES)},
    run({clock}, _app, {timeZone}) {
      clock.timeZone = timeZone;
    },
  }),

  defineOperation({
    name: 'restartApp',
    weight: 1,
    async run(model, app) {
      app.store = await openStore(app.services);

      model.entriesBeforeChange = null;
    },
  }),
];
