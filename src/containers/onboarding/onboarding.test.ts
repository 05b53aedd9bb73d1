import {screen} from '@testing-library/react-native';
import {GERMAN_REGION} from '../../../test/regions';
import {renderApp} from '../../../test/renderApp';
import {
  fillField,
  pressButton,
  restartApp,
  selectOption,
} from '../../../test/userActions';

async function openIncomeStep() {
  const device = await renderApp({ledger: null});
  await pressButton('Continue with USD');
  return device;
}

describe('onboarding', () => {
  it('preselects the currency of the region', async () => {
    await renderApp({ledger: null, region: GERMAN_REGION});

    expect(screen.getByRole('radio', {name: 'Euro, EUR'})).toBeChecked();
  });

  it('starts storedMinorDigits at the chosen currency', async () => {
    const {repositories} = await renderApp({ledger: null});

    await fillField('Search currencies', 'dong');
    await selectOption('Vietnamese Dong, VND');
    await pressButton('Continue with VND');

    expect(await repositories.settings.getSettings()).toMatchObject({
      currencyCode: 'VND',
      storedMinorDigits: 0,
    });
  });

  it('leads to the "Add income" prompt after Skip', async () => {
    await openIncomeStep();

    await pressButton('Skip');

    expect(screen.getByRole('button', {name: 'Add income'})).toBeOnTheScreen();
  });

  it('asks before Back drops a typed amount', async () => {
    await openIncomeStep();
    await fillField('Take-home amount', '3000');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('does not return after Skip and a restart', async () => {
    const device = await openIncomeStep();
    await pressButton('Skip');

    await restartApp(device);

    expect(screen.getByRole('heading', {name: 'Today'})).toBeOnTheScreen();
  });

  it('keeps the typed amount beside the error when the disk is full', async () => {
    const {faults} = await openIncomeStep();
    await fillField('Take-home amount', '3000');

    faults.add('diskFull');
    await pressButton('Save and start');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Take-home amount')).toHaveDisplayValue(
      '3000',
    );
  });
});
