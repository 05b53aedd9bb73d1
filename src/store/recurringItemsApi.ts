import type {RecurringItemRepository} from '../database/recurringItemRepository';
import type {FixedCost} from '../domain/recurring/fixedCost';
import type {IncomeSource} from '../domain/recurring/incomeSource';
import {
  isItemListed,
  type RecurringItem,
} from '../domain/recurring/recurringItem';
import {databaseApi} from './databaseApi';
import {createTransactionFn} from './queryFn';

async function listItems<Item extends RecurringItem>(
  repository: RecurringItemRepository<Item>,
): Promise<Item[]> {
  const items = await repository.listAll();
  return items.filter(isItemListed);
}

export const recurringItemsApi = databaseApi.injectEndpoints({
  endpoints: build => ({
    getIncomeSources: build.query<IncomeSource[], void>({
      queryFn: createTransactionFn(({incomeSources}) =>
        listItems(incomeSources),
      ),
      providesTags: ['IncomeSources'],
    }),
    saveIncomeSource: build.mutation<void, IncomeSource>({
      queryFn: createTransactionFn(({incomeSources}, source) =>
        incomeSources.saveItem(source),
      ),
      invalidatesTags: ['IncomeSources'],
    }),
    /** Removes the source together with its past earnings. */
    purgeIncomeSource: build.mutation<void, string>({
      queryFn: createTransactionFn(({incomeSources}, id) =>
        incomeSources.deleteById(id),
      ),
      invalidatesTags: ['IncomeSources'],
    }),

    getFixedCosts: build.query<FixedCost[], void>({
      queryFn: createTransactionFn(({fixedCosts}) => listItems(fixedCosts)),
      providesTags: ['FixedCosts'],
    }),
    saveFixedCost: build.mutation<void, FixedCost>({
      queryFn: createTransactionFn(({fixedCosts}, fixedCost) =>
        fixedCosts.saveItem(fixedCost),
      ),
      invalidatesTags: ['FixedCosts'],
    }),
    /** Removes the fixed cost from past days too. */
    purgeFixedCost: build.mutation<void, string>({
      queryFn: createTransactionFn(({fixedCosts}, id) =>
        fixedCosts.deleteById(id),
      ),
      invalidatesTags: ['FixedCosts'],
    }),
  }),
});

export const {
  useGetIncomeSourcesQuery,
  useSaveIncomeSourceMutation,
  usePurgeIncomeSourceMutation,
  useGetFixedCostsQuery,
  useSaveFixedCostMutation,
  usePurgeFixedCostMutation,
} = recurringItemsApi;
