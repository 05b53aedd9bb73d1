import {changeCurrency} from '../database/operations/changeCurrency';
import type {IncomeSource} from '../domain/recurring/incomeSource';
import type {Preferences} from '../domain/settings';
import {updatePreferences} from '../services/preferences/preferenceStorage';
import {databaseApi, LEDGER_TAGS} from './databaseApi';
import {createQueryFn} from './queryFn';
import {setPreferences, setSettings} from './sessionSlice';
import {dismissToast} from './toastSlice';

export const settingsApi = databaseApi.injectEndpoints({
  endpoints: build => ({
    changeCurrency: build.mutation<void, string>({
      queryFn: createQueryFn(async ({database, dispatch}, currencyCode) => {
        // A pending Undo holds amounts at the old scale.
        dispatch(dismissToast());
        const settings = await database.runTransaction(repositories =>
          changeCurrency(repositories, currencyCode),
        );
        dispatch(setSettings(settings));
      }),
      invalidatesTags: LEDGER_TAGS,
    }),

    /** Takes the first income source, or null when the user skips it. */
    completeOnboarding: build.mutation<void, IncomeSource | null>({
      queryFn: createQueryFn(async ({database, dispatch}, source) => {
        const settings = await database.runTransaction(async repositories => {
          if (source) {
            await repositories.incomeSources.saveItem(source);
          }
          return repositories.settings.updateSettings({isOnboarded: true});
        });
        dispatch(setSettings(settings));
      }),
      invalidatesTags: ['IncomeSources'],
    }),

    updatePreferences: build.mutation<void, Partial<Preferences>>({
      queryFn: createQueryFn(async ({services, dispatch}, changes) => {
        const preferences = await updatePreferences(
          services.preferenceStorage,
          changes,
        );
        dispatch(setPreferences(preferences));
      }),
    }),
  }),
});

export const {
  useChangeCurrencyMutation,
  useCompleteOnboardingMutation,
  useUpdatePreferencesMutation,
} = settingsApi;
