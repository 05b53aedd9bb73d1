import {miniSerializeError, type SerializedError} from '@reduxjs/toolkit';
import type {BaseQueryApi} from '@reduxjs/toolkit/query/react';
import type {Repositories} from '../database/repositories';
import type {StoreContext} from './storeContext';

export type TaskContext = StoreContext &
  Pick<BaseQueryApi, 'dispatch' | 'signal'>;

export type QueryFn<Arg, Result> = (
  arg: Arg,
  queryApi: BaseQueryApi,
) => Promise<{data: Result} | {error: SerializedError}>;

/** Wraps runTask as a queryFn. A thrown error keeps its code and message. */
export function createQueryFn<Arg, Result>(
  runTask: (context: TaskContext, arg: Arg) => Promise<Result>,
): QueryFn<Arg, Result> {
  return async (arg, {extra, dispatch, signal}) => {
    try {
      const result = await runTask(
        {...(extra as StoreContext), dispatch, signal},
        arg,
      );
      // RTK Query does not accept undefined, the result of a void task.
      // Freezing stops Immer from walking every row of the result.
      return {data: Object.freeze(result ?? null) as Result};
    } catch (error) {
      return {error: miniSerializeError(error)};
    }
  };
}

/** Wraps work as a queryFn that runs in one database transaction. */
export function createTransactionFn<Arg, Result>(
  work: (repositories: Repositories, arg: Arg) => Promise<Result>,
): QueryFn<Arg, Result> {
  return createQueryFn(({database}, arg) =>
    database.runTransaction(repositories => work(repositories, arg)),
  );
}
