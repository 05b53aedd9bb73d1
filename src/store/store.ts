import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {backupSlice, type BackupState} from './backupSlice';
import {databaseApi} from './databaseApi';
import {serviceApi} from './serviceApi';
import {createSessionReducer, type SessionState} from './sessionSlice';
import type {StoreContext} from './storeContext';
import {type Toast, toastSlice} from './toastSlice';

export interface RootState {
  backup: BackupState;
  databaseApi: ReturnType<typeof databaseApi.reducer>;
  serviceApi: ReturnType<typeof serviceApi.reducer>;
  session: SessionState;
  toast: Toast | null;
}

export type AppDispatch = ThunkDispatch<RootState, StoreContext, UnknownAction>;
export type AppThunk<Result> = ThunkAction<
  Result,
  RootState,
  StoreContext,
  UnknownAction
>;
export type AppStore = Store<RootState> & {dispatch: AppDispatch};

export function createAppStore(
  context: StoreContext,
  session: SessionState,
): AppStore {
  return configureStore({
    reducer: {
      backup: backupSlice.reducer,
      databaseApi: databaseApi.reducer,
      serviceApi: serviceApi.reducer,
      session: createSessionReducer(session),
      toast: toastSlice.reducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: context},
        // These development checks walk every cached row on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(databaseApi.middleware, serviceApi.middleware),
  });
}
