import {screen} from '@testing-library/react-native';
import {
  buildArchivedCategories,
  listCategoryRows,
  renderCategories,
} from '../../../test/categoryActions';
import {renderApp} from '../../../test/renderApp';
import {
  performAccessibilityAction,
  pressButton,
  selectOption,
} from '../../../test/userActions';

async function moveCategory(name: string, actionName: 'moveUp' | 'moveDown') {
  await performAccessibilityAction(`Edit ${name}`, actionName);
}

describe('the category list', () => {
  it('opens on the type that Quick Entry shows', async () => {
    await renderApp();
    await pressButton('Add entry');
    await selectOption('Extra income');

    await pressButton('Edit categories');

    expect(listCategoryRows()).toEqual([
      'Side work',
      'Investment gains',
      'Fees',
      'Bonuses',
      'Gifts',
      'Reimbursements',
      'Other',
    ]);
  });

  it('restores an archived category to the end', async () => {
    await renderCategories({
      ledger: {categories: buildArchivedCategories('food')},
    });

    await pressButton('Restore Food');

    expect(listCategoryRows().slice(-2)).toEqual(['Other', 'Food']);
  });

  it('reports a restore that could not be stored', async () => {
    await renderCategories({
      ledger: {categories: buildArchivedCategories('food')},
      faults: ['diskFull'],
    });

    await pressButton('Restore Food');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(listCategoryRows()).toContain('Food, archived');
  });
});

describe('reordering with VoiceOver', () => {
  it.each([
    ['moveUp', ['Coffee', 'Food', 'Groceries']],
    ['moveDown', ['Food', 'Groceries', 'Coffee']],
  ] as const)('applies %s', async (actionName, expectedRows) => {
    await renderCategories();

    await moveCategory('Coffee', actionName);

    expect(listCategoryRows().slice(0, 3)).toEqual(expectedRows);
  });

  it.each([
    ['Food', 'Move down'],
    ['Other', 'Move up'],
  ])('offers %s only "%s"', async (name, expectedLabel) => {
    await renderCategories();

    const row = screen.getByRole('button', {name: `Edit ${name}`});

    expect(row.props.accessibilityActions).toMatchObject([
      {label: expectedLabel},
    ]);
  });

  it('returns to the stored order after a failed write', async () => {
    await renderCategories({faults: ['diskFull']});

    await moveCategory('Coffee', 'moveUp');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(listCategoryRows().slice(0, 2)).toEqual(['Food', 'Coffee']);
  });
});
