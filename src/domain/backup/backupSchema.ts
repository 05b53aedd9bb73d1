import * as v from 'valibot';
import {CATEGORY_ICONS} from '../../data/categoryIcons';
import {ALL_WEEKDAYS, getDayOfMonth} from '../dates/localDate';
import {ENTRY_TYPES} from '../entries/entry';
import {CYCLES, type CycleTerms, MAX_CUSTOM_DAYS} from '../recurring/cycle';
import type {IncomeTerms} from '../recurring/incomeSource';
import {MAX_NAME_LENGTH, MAX_NOTE_LENGTH} from '../text';
import {BackupError} from './backupError';

export const BACKUP_FORMAT = 'greenby-backup';
export const CURRENT_SCHEMA_VERSION = 2;

const MAX_UTC_OFFSET_MINUTES = 1080;
const MAX_STORED_MINOR_DIGITS = 3;

function createIntegerSchema(
  minimum: number,
  maximum: number,
): v.GenericSchema<number> {
  return v.pipe(
    v.number(),
    v.safeInteger(),
    v.minValue(minimum),
    v.maxValue(maximum),
  );
}

/** Rejects 30 February, which has the form of a date. */
function isCalendarDate(date: string): boolean {
  return new Date(date).getUTCDate() === getDayOfMonth(date);
}

function hasConsistentCycle({cycle, customDays}: CycleTerms): boolean {
  return (cycle === 'custom') === (customDays !== null);
}

function hasConsistentWindow({
  window,
  workStart,
  workEnd,
}: IncomeTerms): boolean {
  return window === 'workHours'
    ? workStart !== null && workEnd !== null && workStart !== workEnd
    : workStart === null && workEnd === null;
}

function isAscendingWeekdayList(workDays: number[]): boolean {
  const weekdays = ALL_WEEKDAYS.filter(weekday => workDays.includes(weekday));
  return workDays.length > 0 && weekdays.join() === workDays.join();
}

const idSchema = v.pipe(v.string(), v.nonEmpty());
// Lengths are in code points, as in the CHECK constraints of SQLite.
const noteSchema = v.pipe(v.string(), v.maxCodePoints(MAX_NOTE_LENGTH));
const nameSchema = v.pipe(
  v.string(),
  v.nonEmpty(),
  v.maxCodePoints(MAX_NAME_LENGTH),
);
const amountSchema = createIntegerSchema(1, Number.MAX_SAFE_INTEGER);
const dateSchema = v.pipe(v.string(), v.isoDate(), v.check(isCalendarDate));
const clockTimeSchema = v.pipe(v.string(), v.isoTime());
/** Date arithmetic needs a year of four digits. */
const timestampSchema = createIntegerSchema(
  Date.UTC(1000, 0),
  Date.UTC(9999, 0),
);

const itemShape = {
  id: idSchema,
  name: nameSchema,
  createdAt: timestampSchema,
  deletedAt: v.nullable(timestampSchema),
};

const periodShape = {
  amountMinor: amountSchema,
  cycle: v.picklist(CYCLES),
  customDays: v.nullable(createIntegerSchema(1, MAX_CUSTOM_DAYS)),
  startDate: dateSchema,
  endDate: v.nullable(dateSchema),
};

const fixedCostPeriodSchema = v.pipe(
  v.object(periodShape),
  v.check(period => hasConsistentCycle(period)),
);

const incomePeriodSchema = v.pipe(
  v.object({
    ...periodShape,
    window: v.picklist(['allDay24h', 'workHours']),
    workStart: v.nullable(clockTimeSchema),
    workEnd: v.nullable(clockTimeSchema),
    workDays: v.pipe(v.array(v.number()), v.check(isAscendingWeekdayList)),
  }),
  v.check(period => hasConsistentCycle(period) && hasConsistentWindow(period)),
);

const categorySchema = v.object({
  id: idSchema,
  type: v.picklist(ENTRY_TYPES),
  name: nameSchema,
  icon: v.picklist(CATEGORY_ICONS),
  color: v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/i)),
  sortOrder: v.pipe(v.number(), v.safeInteger()),
  archived: v.boolean(),
  builtIn: v.boolean(),
});

export const entrySchema = v.object({
  id: idSchema,
  type: v.picklist(ENTRY_TYPES),
  categoryId: idSchema,
  amountMinor: amountSchema,
  note: noteSchema,
  occurredAt: timestampSchema,
  localDate: dateSchema,
  utcOffsetMinutes: createIntegerSchema(
    -MAX_UTC_OFFSET_MINUTES,
    MAX_UTC_OFFSET_MINUTES,
  ),
  source: v.picklist(['manual', 'scan']),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

/** The current version. Its entries are checked against entrySchema in chunks. */
export const documentSchema = v.object({
  currencyCode: v.string(),
  storedMinorDigits: createIntegerSchema(0, MAX_STORED_MINOR_DIGITS),
  categories: v.array(categorySchema),
  incomeSources: v.array(
    v.object({...itemShape, periods: v.array(incomePeriodSchema)}),
  ),
  fixedCosts: v.array(
    v.object({
      ...itemShape,
      categoryId: idSchema,
      periods: v.array(fixedCostPeriodSchema),
    }),
  ),
  entries: v.custom<unknown[]>(Array.isArray),
});

/** Throws a BackupError that names the first invalid field, below valuePath. */
export function parseValue<Value>(
  schema: v.GenericSchema<unknown, Value>,
  value: unknown,
  valuePath: PropertyKey[] = [],
): Value {
  const result = v.safeParse(schema, value, {abortEarly: true});
  if (result.success) {
    return result.output;
  }
  const [{path = []}] = result.issues;
  const fieldPath = [...valuePath, ...path.map(item => item.key)];
  throw new BackupError(
    fieldPath.at(-1) === 'icon' ? 'unknownIcon' : 'invalidRow',
    `${fieldPath.join('.')} is missing or invalid`,
  );
}
