import {DEFAULT_CATEGORIES} from '../../src/data/defaultCategories';
import {createId} from '../../src/domain/createId';
import {ALL_WEEKDAYS} from '../../src/domain/dates/localDate';
import {type ClockTime, MS_PER_MINUTE} from '../../src/domain/dates/localTime';
import {findCategory} from '../../src/domain/entries/category';
import type {Entry} from '../../src/domain/entries/entry';
import {PRODUCT_IDS} from '../../src/domain/membership/products';
import type {Entitlement, Tier} from '../../src/domain/membership/tiers';
import type {
  FixedCost,
  FixedCostPeriod,
} from '../../src/domain/recurring/fixedCost';
import type {
  IncomePeriod,
  IncomeSource,
} from '../../src/domain/recurring/incomeSource';

/** Defaults to 10.00 of Food at 09:00 UTC on 2027-01-21. The type follows the category. */
export function buildEntry({
  categoryId = 'food',
  localDate = '2027-01-21',
  time = '09:00',
  utcOffsetMinutes = 0,
  ...overrides
}: Partial<Entry> & {time?: ClockTime} = {}): Entry {
  const occurredAt =
    Date.parse(`${localDate}T${time}Z`) - utcOffsetMinutes * MS_PER_MINUTE;
  return {
    id: createId(),
    type: findCategory(DEFAULT_CATEGORIES, categoryId)?.type ?? 'expense',
    categoryId,
    amountMinor: 1000,
    note: '',
    occurredAt,
    localDate,
    utcOffsetMinutes,
    source: 'manual',
    createdAt: occurredAt,
    updatedAt: occurredAt,
    ...overrides,
  };
}

/** Defaults to 240.00 a day, all day, every day, from 2027-01-01. */
export function buildIncomePeriod(
  overrides: Partial<IncomePeriod> = {},
): IncomePeriod {
  return {
    amountMinor: 24_000,
    cycle: 'daily',
    customDays: null,
    window: overrides.workStart ? 'workHours' : 'allDay24h',
    workStart: null,
    workEnd: null,
    workDays: [...ALL_WEEKDAYS],
    startDate: '2027-01-01',
    endDate: null,
    ...overrides,
  };
}

/** Takes either periods, or the fields of a single period. */
export function buildIncomeSource({
  id = createId(),
  name = 'Salary',
  createdAt = 0,
  deletedAt = null,
  periods,
  ...period
}: Partial<IncomeSource & IncomePeriod> = {}): IncomeSource {
  return {
    id,
    name,
    createdAt,
    deletedAt,
    periods: periods ?? [buildIncomePeriod(period)],
  };
}

/** Defaults to rent of 1,825.00 monthly, which is 60.00 a day, from 2027-01-01. */
export function buildFixedCost({
  id = createId(),
  name = 'Rent',
  categoryId = 'home',
  createdAt = 0,
  deletedAt = null,
  periods,
  ...period
}: Partial<FixedCost & FixedCostPeriod> = {}): FixedCost {
  const singlePeriod: FixedCostPeriod = {
    amountMinor: 182_500,
    cycle: 'monthly',
    customDays: null,
    startDate: '2027-01-01',
    endDate: null,
    ...period,
  };
  return {
    id,
    name,
    categoryId,
    createdAt,
    deletedAt,
    periods: periods ?? [singlePeriod],
  };
}

export function buildEntitlement(tier: Tier): Entitlement {
  return {
    tier,
    productIds: tier === 'free' ? [] : [PRODUCT_IDS[tier]],
    verifiedAt: null,
  };
}
