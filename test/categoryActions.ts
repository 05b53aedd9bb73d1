import {screen} from '@testing-library/react-native';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} from 'react-native-reanimated';
import {DEFAULT_CATEGORIES} from '../src/data/defaultCategories';
import {renderApp} from './renderApp';
import type {TestDeviceOptions} from './testDevice';
import {openTab, pressButton} from './userActions';

// Reanimated warns about react-native-sortables, which passes dependency arrays
// and observes a scroll view that has no native tag under the test renderer.
configureReanimatedLogger({level: ReanimatedLogLevel.error});

export async function renderCategories(options?: TestDeviceOptions) {
  const device = await renderApp(options);
  await openTab('Settings');
  await pressButton('Categories');
  return device;
}

/** Returns the default categories with these ids, archived. */
export function buildArchivedCategories(...ids: string[]) {
  return DEFAULT_CATEGORIES.filter(({id}) => ids.includes(id)).map(
    category => ({...category, archived: true}),
  );
}

/** Returns the rows of the Categories screen, such as "Food" or "Fun, archived". */
export function listCategoryRows(): string[] {
  return screen
    .getAllByRole('button', {name: /^Edit /})
    .map(row => row.props.accessibilityLabel.replace('Edit ', ''));
}
