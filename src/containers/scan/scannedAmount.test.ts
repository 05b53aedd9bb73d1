import {screen} from '@testing-library/react-native';
import {
  buildReceiptLines,
  type ReceiptRow,
} from '../../../dev/samples/sampleReceipt';
import {US_REGION} from '../../../test/regions';
import {launchApp, renderApp, setAppState} from '../../../test/renderApp';
import {photographReceipt} from '../../../test/scanActions';
import {createTestDevice} from '../../../test/testDevice';
import {
  fillField,
  pressButton,
  selectOption,
  typeAmount,
} from '../../../test/userActions';
import type {Settings} from '../../domain/settings';

async function renderWithReceipt(
  rows: ReceiptRow[],
  settings: Partial<Settings> = {},
) {
  const device = await createTestDevice();
  await device.repositories.settings.updateSettings(settings);
  device.services.textRecognizer.recognizeText = async () =>
    buildReceiptLines(rows);
  return launchApp(device);
}

async function typeGroceriesAmount(keys: string) {
  await pressButton('Add entry');
  await pressButton('Groceries');
  await typeAmount(keys);
}

describe('the list of amounts', () => {
  it('preselects the total, not the larger cash payment', async () => {
    await renderApp();

    await photographReceipt();

    expect(screen.getByRole('radio', {checked: true})).toHaveAccessibleName(
      'TOTAL, $68.50',
    );
  });

  it('starts with five amounts', async () => {
    await renderApp();

    await photographReceipt();

    expect(screen.getAllByRole('radio')).toHaveLength(5);
  });

  it('expands to every amount', async () => {
    await renderApp();
    await photographReceipt();

    await pressButton('Show 4 more');

    expect(screen.getAllByRole('radio')).toHaveLength(9);
  });

  it('holds 50 of 80 amounts', async () => {
    await renderWithReceipt(
      Array.from({length: 80}, (_, index) => ['APPLES', `${index + 1}.99`]),
    );
    await photographReceipt();

    await pressButton('Show 45 more');

    expect(screen.getAllByRole('radio')).toHaveLength(50);
  });

  it('names an amount that has no label', async () => {
    await renderWithReceipt([['', '4.20']]);

    await photographReceipt();

    expect(screen.getByRole('radio')).toHaveAccessibleName('No label, $4.20');
  });
});

describe('a scanned amount', () => {
  it('can be any amount in the list', async () => {
    await renderApp();
    await photographReceipt();

    await selectOption('SUBTOTAL, $62.00');

    expect(screen.getByLabelText('Amount, $62.00')).toBeOnTheScreen();
  });

  it('asks for a category after a scan from the first step', async () => {
    await renderApp();
    await pressButton('Add entry');
    await pressButton('Scan a receipt');
    await pressButton('Take photo');

    await pressButton('Use $68.50');

    expect(screen.getByText('Choose a category for $68.50')).toBeOnTheScreen();
  });

  it('is not saved until the user presses Save', async () => {
    const {repositories} = await renderApp();
    await photographReceipt();

    await pressButton('Use $68.50');

    expect(await repositories.entries.listMatching({})).toEqual([]);
  });

  it('is saved with the source scan', async () => {
    const {repositories} = await renderApp();
    await photographReceipt();
    await pressButton('Use $68.50');

    await pressButton('Save');

    expect(await repositories.entries.listMatching({})).toMatchObject([
      {amountMinor: 6850, source: 'scan'},
    ]);
  });

  it('replaces the typed amount and keeps the rest of the draft', async () => {
    const {repositories} = await renderApp();
    await typeGroceriesAmount('9');
    await fillField('Note', 'Dinner');
    await pressButton('Scan a receipt');
    await pressButton('Take photo');

    await pressButton('Use $68.50');
    await pressButton('Save');

    expect(await repositories.entries.listMatching({})).toMatchObject([
      {amountMinor: 6850, categoryId: 'groceries', note: 'Dinner'},
    ]);
  });

  it('does not overwrite a later edit when the region changes', async () => {
    const {services} = await renderApp();
    await photographReceipt();
    await pressButton('Use $68.50');
    await typeAmount('7');

    await setAppState('background');
    services.region.getRegionSettings = () => ({
      ...US_REGION,
      groupingSeparator: ' ',
    });
    await setAppState('active');

    expect(screen.getByLabelText('Amount, $7')).toBeOnTheScreen();
  });

  it.each([
    ['12.500', 'KWD', 3, 12_500],
    ['12.500', 'VND', 0, 12_500],
    ['12.500', 'VND', 2, 1_250_000],
    ['68.50', 'USD', 3, 68_500],
  ])(
    'stores %s %s at storedMinorDigits %i as %i',
    async (amountText, currencyCode, storedMinorDigits, expectedMinor) => {
      const {repositories} = await renderWithReceipt([['TOTAL', amountText]], {
        currencyCode,
        storedMinorDigits,
      });
      await photographReceipt();

      await selectOption(/^TOTAL/);
      await pressButton('Save');

      expect(await repositories.entries.listMatching({})).toMatchObject([
        {amountMinor: expectedMinor},
      ]);
    },
  );

  it('is not applied when the user closes the list', async () => {
    await renderApp();
    await typeGroceriesAmount('9');
    await pressButton('Scan a receipt');
    await pressButton('Take photo');

    await pressButton('Close');

    expect(screen.getByLabelText('Amount, $9')).toBeOnTheScreen();
  });
});

describe('a receipt without an amount', () => {
  it('returns to the keypad with a notice', async () => {
    await renderApp({faults: ['noAmount']});

    await photographReceipt();

    expect(screen.getByText(/^No amount found/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: '7'})).toBeOnTheScreen();
  });

  it('removes the notice when the user types', async () => {
    await renderApp({faults: ['noAmount']});
    await photographReceipt();

    await typeAmount('7');

    expect(screen.queryByText(/^No amount found/)).toBeNull();
  });

  it('shows the notice again after a second scan', async () => {
    await renderApp({faults: ['noAmount']});
    await photographReceipt();
    await typeAmount('7');

    await pressButton('Scan a receipt');
    await pressButton('Take photo');

    expect(screen.getByText(/^No amount found/)).toBeOnTheScreen();
  });

  it('keeps the typed amount and the source manual', async () => {
    const {repositories} = await renderApp({faults: ['noAmount']});
    await typeGroceriesAmount('9');
    await pressButton('Scan a receipt');
    await pressButton('Take photo');

    await pressButton('Save');

    expect(await repositories.entries.listMatching({})).toMatchObject([
      {amountMinor: 900, source: 'manual'},
    ]);
  });
});
