import {screen} from '@testing-library/react-native';
import {buildEntry, buildFixedCost} from '../../../dev/samples/builders';
import {
  buildArchivedCategories,
  listCategoryRows,
  renderCategories,
} from '../../../test/categoryActions';
import {advanceTime, renderApp} from '../../../test/renderApp';
import {
  fillField,
  openTab,
  pressButton,
  selectOption,
} from '../../../test/userActions';

const entries = [buildEntry({categoryId: 'food'})];
const incomeCategoriesExceptGifts = buildArchivedCategories(
  'sideWork',
  'investmentGains',
  'fees',
  'bonuses',
  'reimbursements',
  'otherIncome',
);

async function startAction(action: 'Archive' | 'Delete', name: string) {
  await pressButton(`Edit ${name}`);
  await pressButton(`${action} category`);
}

async function completeAction(action: 'Archive' | 'Delete', name: string) {
  await startAction(action, name);
  await pressButton(action);
}

describe('archiving a category', () => {
  it('removes it from Quick Entry', async () => {
    await renderCategories();

    await completeAction('Archive', 'Food');
    await pressButton('Back');
    await pressButton('Add entry');

    expect(screen.queryByRole('button', {name: 'Food'})).toBeNull();
    expect(screen.getByRole('button', {name: 'Coffee'})).toBeOnTheScreen();
  });

  it('keeps its entries', async () => {
    const {repositories} = await renderCategories({ledger: {entries}});

    await completeAction('Archive', 'Food');

    expect(await repositories.entries.listMatching({})).toEqual(entries);
  });

  it('asks before it drops an unsaved name', async () => {
    await renderCategories();
    await pressButton('Edit Food');
    await fillField('Name', 'Meals');

    await pressButton('Archive category');
    await pressButton('Archive');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('is reversed by Restore in the form', async () => {
    await renderCategories({
      ledger: {categories: buildArchivedCategories('food')},
    });
    await pressButton('Edit Food, archived');

    await pressButton('Restore category');
    await pressButton('Back');

    expect(listCategoryRows()).toContain('Food');
  });
});

describe('deleting a category', () => {
  it('removes one that nothing uses', async () => {
    await renderCategories({ledger: {entries}});

    await completeAction('Delete', 'Coffee');

    expect(listCategoryRows().slice(0, 2)).toEqual(['Food', 'Groceries']);
    expect(listCategoryRows()).toHaveLength(10);
  });

  it.each([
    [/^You have entries/, {entries: [buildEntry({categoryId: 'home'})]}],
    [/^A fixed cost uses/, {fixedCosts: [buildFixedCost()]}],
    [
      /^The past days of a deleted fixed cost/,
      {fixedCosts: [buildFixedCost({endDate: '2027-01-10', deletedAt: 1})]},
    ],
  ])('is refused with %s', async (expectedMessage, ledger) => {
    await renderCategories({ledger});

    await startAction('Delete', 'Home');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('offers Archive for one in use', async () => {
    await renderCategories({ledger: {entries}});
    await startAction('Delete', 'Food');

    await pressButton('Archive instead');

    expect(listCategoryRows()).toContain('Food, archived');
  });

  it('is refused when an entry arrives after the confirmation opened', async () => {
    const {repositories} = await renderCategories();
    await startAction('Delete', 'Food');
    await repositories.entries.saveMany(entries);

    await pressButton('Delete');

    expect(screen.getByText('Food can’t be deleted')).toBeOnTheScreen();
  });

  it('reports a failed usage check', async () => {
    await renderCategories({faults: ['databaseRead']});

    await startAction('Delete', 'Food');

    expect(screen.getByText(/^Couldn’t check/)).toBeOnTheScreen();
  });
});

describe('deleting the category of a deleted entry', () => {
  async function renderWithPendingUndo() {
    const device = await renderApp({ledger: {entries}});
    await pressButton(/^Food.*−\$10\.00/);
    await pressButton('Delete entry');
    await openTab('Settings');
    await pressButton('Categories');
    return device;
  }

  it('leaves Undo able to restore the entry', async () => {
    const {repositories} = await renderWithPendingUndo();
    await startAction('Delete', 'Food');
    await pressButton('Archive instead');

    await pressButton('Undo');

    expect(await repositories.entries.listMatching({})).toEqual(entries);
  });

  it('works once Undo has expired', async () => {
    await renderWithPendingUndo();
    await advanceTime(7000);

    await completeAction('Delete', 'Food');

    expect(listCategoryRows()).toHaveLength(10);
  });
});

describe.each(['Archive', 'Delete'] as const)('%s', action => {
  it('is refused for the last unarchived category of a type', async () => {
    await renderCategories({ledger: {categories: incomeCategoriesExceptGifts}});
    await selectOption('Extra income');

    await startAction(action, 'Gifts');

    expect(screen.getByText('Keep at least one category')).toBeOnTheScreen();
  });

  it('checks for the last category again in its transaction', async () => {
    const {repositories} = await renderCategories();
    await selectOption('Extra income');
    await startAction(action, 'Gifts');
    await repositories.categories.saveMany(incomeCategoriesExceptGifts);

    await pressButton(action);

    expect(screen.getByText('Keep at least one category')).toBeOnTheScreen();
  });

  it('reports a failed write and keeps the category', async () => {
    await renderCategories({faults: ['diskFull']});

    await completeAction(action, 'Food');
    await pressButton('Back');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(listCategoryRows()).toContain('Food');
  });
});
