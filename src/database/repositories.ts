import type {FixedCost} from '../domain/recurring/fixedCost';
import type {IncomeSource} from '../domain/recurring/incomeSource';
import {
  type AmountRepository,
  createAmountRepository,
} from './amountRepository';
import {
  type BackupRecordRepository,
  createBackupRecordRepository,
} from './backupRecordRepository';
import {
  type CategoryRepository,
  createCategoryRepository,
} from './categoryRepository';
import {
  createEntitlementRepository,
  type EntitlementRepository,
} from './entitlementRepository';
import {createEntryRepository, type EntryRepository} from './entryRepository';
import {
  createEntryTotalsRepository,
  type EntryTotalsRepository,
} from './entryTotalsRepository';
import {createFixedCostRepository} from './fixedCostRepository';
import {createIncomeSourceRepository} from './incomeSourceRepository';
import type {RecurringItemRepository} from './recurringItemRepository';
import {
  createSettingsRepository,
  type SettingsRepository,
} from './settingsRepository';
import type {SqlConnection} from './sqlConnection';

export interface Repositories {
  amounts: AmountRepository;
  backupRecords: BackupRecordRepository;
  categories: CategoryRepository;
  entitlement: EntitlementRepository;
  entries: EntryRepository;
  entryTotals: EntryTotalsRepository;
  fixedCosts: RecurringItemRepository<FixedCost>;
  incomeSources: RecurringItemRepository<IncomeSource>;
  settings: SettingsRepository;
}

export function createRepositories(connection: SqlConnection): Repositories {
  return {
    amounts: createAmountRepository(connection),
    backupRecords: createBackupRecordRepository(connection),
    categories: createCategoryRepository(connection),
    entitlement: createEntitlementRepository(connection),
    entries: createEntryRepository(connection),
    entryTotals: createEntryTotalsRepository(connection),
    fixedCosts: createFixedCostRepository(connection),
    incomeSources: createIncomeSourceRepository(connection),
    settings: createSettingsRepository(connection),
  };
}
