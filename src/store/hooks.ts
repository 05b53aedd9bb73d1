import {useDispatch, useSelector} from 'react-redux';
import type {LocalDate} from '../domain/dates/localDate';
import type {Category} from '../domain/entries/category';
import {type Feature, hasFeature, type Tier} from '../domain/membership/tiers';
import type {Preferences, Settings} from '../domain/settings';
import type {AppDispatch, RootState} from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useToday(): LocalDate {
  return useAppSelector(state => state.session.today);
}

export function useSetting<Key extends keyof Settings>(
  key: Key,
): Settings[Key] {
  return useAppSelector(state => state.session.settings[key]);
}

export function usePreference<Key extends keyof Preferences>(
  key: Key,
): Preferences[Key] {
  return useAppSelector(state => state.session.preferences[key]);
}

export function useTier(): Tier {
  return useAppSelector(state => state.session.entitlement.tier);
}

export function useHasFeature(feature: Feature): boolean {
  return hasFeature(useTier(), feature);
}

/** Returns all categories, archived ones too. */
export function useCategories(): Category[] {
  return useAppSelector(state => state.session.categories);
}
