import {fireEvent, screen} from '@testing-library/react-native';
import {buildIncomeSource} from '../../../dev/samples/builders';
import {GERMAN_REGION} from '../../../test/regions';
import {renderApp, waitUntilSettled} from '../../../test/renderApp';
import type {TestDeviceOptions} from '../../../test/testDevice';
import {
  fillField,
  pickValue,
  pressButton,
  restartApp,
  selectOption,
  typeAmount,
} from '../../../test/userActions';

const ledger = {incomeSources: [buildIncomeSource({amountMinor: 24_000})]};

async function typeExpense(keys: string, options: TestDeviceOptions = {}) {
  const device = await renderApp({ledger, ...options});
  await pressButton('Food');
  await typeAmount(keys);
  return {
    ...device,
    listEntries: () => device.repositories.entries.listMatching({}),
  };
}

describe('typing an amount', () => {
  it.each([
    ['the balance after the entry', 'After this −$44.99'],
    ['the recovery time', 'Back to green at 14:30'],
    ['the cost in earning time', '14 h 30 min of your earnings'],
  ])('shows %s', async (_title, expectedText) => {
    await typeExpense('145');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the current balance and no outcome at zero', async () => {
    await typeExpense('');

    expect(screen.getByText(/^Balance now \+\$100\.0/)).toBeOnTheScreen();
    expect(screen.queryByText('Still green')).toBeNull();
  });

  it('says when the date is before every income source starts', async () => {
    await typeExpense('5');

    await pickValue(/^Date and time/, '2026-12-31');

    expect(
      screen.getByText('Before your income starts on 1 Jan 2027'),
    ).toBeOnTheScreen();
  });

  it('leaves Save disabled at zero', async () => {
    await typeExpense('0.0');

    expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
  });

  it('offers 000 in a currency without decimals', async () => {
    await typeExpense('25', {ledger: {currencyCode: 'VND'}});

    await pressButton('000');

    expect(screen.getByLabelText('Amount, ₫25,000')).toBeOnTheScreen();
  });
});

describe('saving an entry', () => {
  it('follows the separators of the region', async () => {
    await typeExpense('14.99', {
      ledger: {currencyCode: 'EUR'},
      region: GERMAN_REGION,
    });

    await pressButton('Save');

    expect(screen.getByLabelText('Food, −14,99 €')).toBeOnTheScreen();
  });

  it('adds extra income with a plus sign', async () => {
    await renderApp();
    await pressButton('Add entry');
    await selectOption('Extra income');
    await pressButton('Gifts');
    await typeAmount('40');

    await pressButton('Save');

    expect(screen.getByLabelText('Gifts, +$40.00')).toBeOnTheScreen();
  });

  it('stores the note without outer spaces', async () => {
    const {listEntries} = await typeExpense('5');
    await fillField('Note', ' Lunch ');

    await pressButton('Save');

    expect(await listEntries()).toMatchObject([{note: 'Lunch'}]);
  });

  it('survives a restart', async () => {
    const device = await typeExpense('5');
    await pressButton('Save');

    await restartApp(device);

    expect(screen.getByLabelText('Food, −$5.00')).toBeOnTheScreen();
  });

  it('writes one entry on a double tap', async () => {
    const {listEntries} = await typeExpense('5');
    const saveButton = screen.getByRole('button', {name: 'Save'});

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await waitUntilSettled();

    expect(await listEntries()).toHaveLength(1);
  });

  it('is reversed by Undo', async () => {
    const {listEntries} = await typeExpense('5');
    await pressButton('Save');

    await pressButton('Undo');

    expect(await listEntries()).toEqual([]);
  });

  it('gives a backdated entry the offset of its own date', async () => {
    const {listEntries} = await typeExpense('5', {
      timeZone: 'America/New_York',
      now: '2027-07-01T10:00',
    });
    await pickValue(/^Date and time/, '2027-01-15');

    await pressButton('Save');

    expect(await listEntries()).toMatchObject([
      {localDate: '2027-01-15', utcOffsetMinutes: -300},
    ]);
  });

  it('accepts no future date', async () => {
    const {listEntries} = await typeExpense('5');
    await pickValue(/^Date and time/, '2027-01-22');

    await pressButton('Save');

    expect(await listEntries()).toMatchObject([{localDate: '2027-01-21'}]);
  });
});

describe('a full disk', () => {
  it('shows an error on Save', async () => {
    await typeExpense('5', {faults: ['diskFull']});

    await pressButton('Save');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  });

  it('keeps the draft for a second Save', async () => {
    const {faults, listEntries} = await typeExpense('5', {
      faults: ['diskFull'],
    });
    await pressButton('Save');

    faults.clear();
    await pressButton('Save');

    expect(await listEntries()).toMatchObject([{amountMinor: 500}]);
  });

  it('keeps a failed Undo available', async () => {
    const {faults, listEntries} = await typeExpense('5');
    await pressButton('Save');
    faults.add('diskFull');
    await pressButton('Undo');

    faults.clear();
    await pressButton('Undo');

    expect(await listEntries()).toEqual([]);
  });
});

describe('closing the sheet with a typed amount', () => {
  async function closeSheet() {
    await typeExpense('5');
    await pressButton('Back');
    await pressButton('Close');
  }

  it('keeps the amount after "Keep editing"', async () => {
    await closeSheet();

    await pressButton('Keep editing');

    expect(screen.getByText('Choose a category for $5.00')).toBeOnTheScreen();
  });

  it('returns to Home after "Discard"', async () => {
    await closeSheet();

    await pressButton('Discard');

    expect(screen.getByRole('heading', {name: 'Today'})).toBeOnTheScreen();
  });
});
