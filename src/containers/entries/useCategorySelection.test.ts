import {screen} from '@testing-library/react-native';
import {buildEntry} from '../../../dev/samples/builders';
import {renderApp} from '../../../test/renderApp';
import {
  fillField,
  pressButton,
  selectOption,
  typeAmount,
} from '../../../test/userActions';

async function addCategory(name: string) {
  await pressButton('New category');
  await fillField('Name', name);
  await pressButton('Save');
}

describe('a category created from Quick Entry', () => {
  it('is selected on return', async () => {
    await renderApp();
    await pressButton('Add entry');

    await addCategory('Pets');

    expect(
      screen.getByRole('button', {name: 'Category, Pets'}),
    ).toBeOnTheScreen();
  });

  it('has the type that the sheet shows', async () => {
    await renderApp();
    await pressButton('Add entry');
    await selectOption('Extra income');

    await addCategory('Tips');
    await typeAmount('5');
    await pressButton('Save');

    expect(screen.getByLabelText('Tips, +$5.00')).toBeOnTheScreen();
  });

  it('can be replaced by another one', async () => {
    await renderApp();
    await pressButton('Add entry');
    await addCategory('Pets');

    await pressButton('Category, Pets');
    await pressButton('Food');

    expect(
      screen.getByRole('button', {name: 'Category, Food'}),
    ).toBeOnTheScreen();
  });

  it('leaves the grid open when it is not saved', async () => {
    await renderApp();
    await pressButton('Add entry');

    await pressButton('New category');
    await pressButton('Back');

    expect(screen.getByRole('heading', {name: 'New entry'})).toBeOnTheScreen();
  });
});

describe('the category step of Entry Detail', () => {
  async function openCategoryStep() {
    await renderApp({ledger: {entries: [buildEntry()]}});
    await pressButton('Food, −$10.00');
    await pressButton('Category, Food');
  }

  it('moves the entry to a new category', async () => {
    await openCategoryStep();

    await addCategory('Pets');
    await pressButton('Save');

    expect(screen.getByLabelText('Pets, −$10.00')).toBeOnTheScreen();
  });

  it('keeps the category on Back', async () => {
    await openCategoryStep();

    await pressButton('Back');

    expect(
      screen.getByRole('button', {name: 'Category, Food'}),
    ).toBeOnTheScreen();
  });
});
