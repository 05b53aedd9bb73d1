import {screen} from '@testing-library/react-native';
import {buildEntry} from '../../../dev/samples/builders';
import {
  buildArchivedCategories,
  listCategoryRows,
  renderCategories,
} from '../../../test/categoryActions';
import {
  fillField,
  openTab,
  pressButton,
  selectOption,
} from '../../../test/userActions';

async function addCategory(name: string) {
  await pressButton('Add a category');
  await fillField('Name', name);
  await pressButton('Save');
}

async function renameCategory(name: string, nextName: string) {
  await pressButton(`Edit ${name}`);
  await fillField('Name', nextName);
  await pressButton('Save');
}

describe('adding a category', () => {
  it.each([
    ['without outer spaces', '  Pets ', 'Pets'],
    ['that the other type uses', 'Gifts', 'Gifts'],
    ['of 40 characters', 'x'.repeat(40), 'x'.repeat(40)],
    [
      'that looks like SQL',
      "'); DROP TABLE entries;--",
      "'); DROP TABLE entries;--",
    ],
  ])('appends a name %s', async (_description, name, expectedName) => {
    await renderCategories();

    await addCategory(name);

    expect(listCategoryRows().slice(-2)).toEqual(['Other', expectedName]);
  });

  it('stores the type, colour and icon', async () => {
    const {repositories} = await renderCategories();
    await selectOption('Extra income');
    await pressButton('Add a category');

    await fillField('Name', 'Tips');
    await selectOption('teal');
    await selectOption('Cash');
    await pressButton('Save');

    const categories = await repositories.categories.listAll();
    expect(categories.at(-1)).toMatchObject({
      name: 'Tips',
      type: 'extraIncome',
      color: '#0D9488',
      icon: 'cash-outline',
    });
  });

  it.each([
    ['   ', 'Enter a name.'],
    ['x'.repeat(41), 'Use 40 characters or fewer.'],
    [' fOOD ', 'You already have a category with this name.'],
    [
      'Fun',
      'An archived category has this name. Restore it, or choose another name.',
    ],
  ])('refuses the name "%s"', async (name, expectedMessage) => {
    await renderCategories({
      ledger: {categories: buildArchivedCategories('fun')},
    });

    await addCategory(name);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('saves once a refused name is corrected', async () => {
    await renderCategories();
    await addCategory('Food');

    await fillField('Name', 'Pets');
    await pressButton('Save');

    expect(listCategoryRows()).toContain('Pets');
  });

  it('keeps the input after a failed write', async () => {
    await renderCategories({faults: ['diskFull']});

    await addCategory('Pets');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pets');
  });

  it('asks before Back drops a typed name', async () => {
    await renderCategories();
    await pressButton('Add a category');
    await fillField('Name', 'Pets');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('editing a category', () => {
  it('accepts its own name in another case, at the same index', async () => {
    await renderCategories();

    await renameCategory('Food', 'FOOD');

    expect(listCategoryRows()[0]).toBe('FOOD');
  });

  it('ignores case outside ASCII when comparing names', async () => {
    await renderCategories();
    await renameCategory('Coffee', 'Café');

    await renameCategory('Food', 'CAFÉ');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'You already have a category with this name.',
    );
  });

  it('shows the new name on existing entries', async () => {
    await renderCategories({ledger: {entries: [buildEntry()]}});

    await renameCategory('Food', 'Meals');
    await pressButton('Back');
    await openTab('Home');

    expect(
      screen.getByRole('button', {name: /^Meals.*−\$10\.00/}),
    ).toBeOnTheScreen();
  });
});
