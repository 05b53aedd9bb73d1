import type {Category} from '../entries/category';
import type {Entry} from '../entries/entry';
import type {FixedCost} from '../recurring/fixedCost';
import type {IncomeSource} from '../recurring/incomeSource';

/** Everything that a backup holds and a restore replaces. */
export interface Ledger {
  currencyCode: string;
  storedMinorDigits: number;
  categories: Category[];
  incomeSources: IncomeSource[];
  fixedCosts: FixedCost[];
  entries: Entry[];
}
