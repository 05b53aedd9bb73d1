import {createAction, createReducer, type Reducer} from '@reduxjs/toolkit';
import type {LocalDate} from '../domain/dates/localDate';
import type {Category} from '../domain/entries/category';
import type {Entitlement} from '../domain/membership/tiers';
import type {Preferences, RegionSettings, Settings} from '../domain/settings';

/**
 * Values that are loaded before the first screen, so that reading them needs no
 * loading state. Whoever stores a new value dispatches it after the commit.
 */
export interface SessionState {
  settings: Settings;
  /** Archived ones too, by type and sortOrder. */
  categories: Category[];
  preferences: Preferences;
  entitlement: Entitlement;
  region: RegionSettings;
  today: LocalDate;
}

export const setSettings = createAction<Settings>('session/setSettings');
export const setCategories = createAction<Category[]>('session/setCategories');
export const setPreferences = createAction<Preferences>(
  'session/setPreferences',
);
export const setEntitlement = createAction<Entitlement>(
  'session/setEntitlement',
);
export const setRegion = createAction<RegionSettings>('session/setRegion');
export const setToday = createAction<LocalDate>('session/setToday');

export function createSessionReducer(
  initialState: SessionState,
): Reducer<SessionState> {
  return createReducer(initialState, builder =>
    builder
      .addCase(setSettings, (state, {payload}) => {
        state.settings = payload;
      })
      .addCase(setCategories, (state, {payload}) => {
        state.categories = payload;
      })
      .addCase(setPreferences, (state, {payload}) => {
        state.preferences = payload;
      })
      .addCase(setEntitlement, (state, {payload}) => {
        state.entitlement = payload;
      })
      .addCase(setRegion, (state, {payload}) => {
        // Assigning field by field keeps the reference when nothing changed.
        Object.assign(state.region, payload);
      })
      .addCase(setToday, (state, {payload}) => {
        state.today = payload;
      }),
  );
}
