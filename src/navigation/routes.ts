import type {NavigatorScreenParams} from '@react-navigation/native';
import type {StackScreenProps} from '@react-navigation/stack';
import type {LocalDate} from '../domain/dates/localDate';
import type {Category} from '../domain/entries/category';
import type {Entry, EntryType} from '../domain/entries/entry';
import type {Feature} from '../domain/membership/tiers';
import type {FixedCost} from '../domain/recurring/fixedCost';
import type {IncomeSource} from '../domain/recurring/incomeSource';

export type TabParamList = {
  Home: undefined;
  Calendar: undefined;
  Report: undefined;
  Settings: undefined;
};

interface QuickEntryParams {
  categoryId?: string;
  localDate?: LocalDate;
  /** Set by Receipt Scan when it returns. A null amountMinor means none was found. */
  scanResult?: {amountMinor: number | null};
}

/** An editor route takes the row that it edits, as its form's initial value. */
export type RootStackParamList = {
  OnboardingCurrency: undefined;
  OnboardingIncome: undefined;
  OnboardingRestore: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  QuickEntry: QuickEntryParams | undefined;
  EntryDetail: {entry: Entry};
  ReceiptScan: undefined;
  IncomeSources: undefined;
  IncomeForm: {source: IncomeSource} | undefined;
  FixedCosts: undefined;
  FixedCostForm: {fixedCost: FixedCost} | undefined;
  DayDetail: {date: LocalDate};
  Search: undefined;
  CategoryDetail: {categoryId: string};
  Timeline: undefined;
  Categories: {type: EntryType} | undefined;
  /** newCategoryId lets the caller recognise the category that the form creates. */
  CategoryForm: {type: EntryType; category?: Category; newCategoryId?: string};
  Currency: undefined;
  Privacy: undefined;
  Backup: undefined;
  CsvExport: undefined;
  /** feature is the locked feature that led here. */
  Membership: {feature: Feature} | undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  StackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
