import * as z from 'zod/mini';
import {CATEGORY_ICONS} from '../../data/categoryIcons';
import {ALL_WEEKDAYS} from '../dates/localDate';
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
): z.ZodMiniType<number> {
  return z.int().check(z.minimum(minimum), z.maximum(maximum));
}

/** Counts code points, as the length checks in SQLite do. */
function createTextSchema(maxLength: number): z.ZodMiniString<string> {
  return z
    .string()
    .check(
      z.refine(
        text => text.length <= maxLength || [...text].length <= maxLength,
      ),
    );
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

const idSchema = z.string().check(z.minLength(1));
const nameSchema = createTextSchema(MAX_NAME_LENGTH).check(z.minLength(1));
const amountSchema = z.int().check(z.positive());
const dateSchema = z.iso.date();
const clockTimeSchema = z.iso.time({precision: z.TimePrecision.Minute});
/** Date arithmetic needs a year of four digits. */
const timestampSchema = createIntegerSchema(
  Date.UTC(1000, 0),
  Date.UTC(9999, 0),
);

const itemShape = {
  id: idSchema,
  name: nameSchema,
  createdAt: timestampSchema,
  deletedAt: z.nullable(timestampSchema),
};

const periodShape = {
  amountMinor: amountSchema,
  cycle: z.enum(CYCLES),
  customDays: z.nullable(createIntegerSchema(1, MAX_CUSTOM_DAYS)),
  startDate: dateSchema,
  endDate: z.nullable(dateSchema),
};

const fixedCostPeriodSchema = z
  .object(periodShape)
  .check(z.refine(hasConsistentCycle));

const incomePeriodSchema = z
  .object({
    ...periodShape,
    window: z.enum(['allDay24h', 'workHours']),
    workStart: z.nullable(clockTimeSchema),
    workEnd: z.nullable(clockTimeSchema),
    workDays: z.array(z.int()).check(z.refine(isAscendingWeekdayList)),
  })
  .check(z.refine(hasConsistentCycle), z.refine(hasConsistentWindow));

const categorySchema = z.object({
  id: idSchema,
  type: z.enum(ENTRY_TYPES),
  name: nameSchema,
  icon: z.enum(CATEGORY_ICONS),
  color: z.string().check(z.regex(/^#[0-9a-f]{6}$/i)),
  sortOrder: z.int(),
  archived: z.boolean(),
  builtIn: z.boolean(),
});

export const entrySchema = z.object({
  id: idSchema,
  type: z.enum(ENTRY_TYPES),
  categoryId: idSchema,
  amountMinor: amountSchema,
  note: createTextSchema(MAX_NOTE_LENGTH),
  occurredAt: timestampSchema,
  localDate: dateSchema,
  utcOffsetMinutes: createIntegerSchema(
    -MAX_UTC_OFFSET_MINUTES,
    MAX_UTC_OFFSET_MINUTES,
  ),
  source: z.enum(['manual', 'scan']),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

/** The current version. Its entries are checked against entrySchema in slices. */
export const documentSchema = z.object({
  currencyCode: z.string(),
  storedMinorDigits: createIntegerSchema(0, MAX_STORED_MINOR_DIGITS),
  categories: z.array(categorySchema),
  incomeSources: z.array(
    z.object({...itemShape, periods: z.array(incomePeriodSchema)}),
  ),
  fixedCosts: z.array(
    z.object({
      ...itemShape,
      categoryId: idSchema,
      periods: z.array(fixedCostPeriodSchema),
    }),
  ),
  entries: z.custom<unknown[]>(Array.isArray),
});

/** Throws a BackupError that names the first invalid field, below valuePath. */
export function parseValue<Value>(
  schema: z.ZodMiniType<Value>,
  value: unknown,
  valuePath: PropertyKey[] = [],
): Value {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const fieldPath = [...valuePath, ...(result.error.issues[0]?.path ?? [])];
  throw new BackupError(
    fieldPath.at(-1) === 'icon' ? 'unknownIcon' : 'invalidRow',
    `${fieldPath.join('.')} is missing or invalid`,
  );
}
