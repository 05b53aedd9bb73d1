import type {SerializedError} from '@reduxjs/toolkit';
import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';

/** Everything that a balance or report depends on. */
export const LEDGER_TAGS = [
  'Categories',
  'Currency',
  'Entries',
  'FixedCosts',
  'IncomeSources',
] as const;

/** Caches SQLite reads. Each feature injects its endpoints from its own file. */
export const databaseApi = createApi({
  reducerPath: 'databaseApi',
  baseQuery: fakeBaseQuery<SerializedError>(),
  tagTypes: LEDGER_TAGS,
  endpoints: () => ({}),
});
