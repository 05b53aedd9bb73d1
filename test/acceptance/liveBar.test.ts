import {screen} from '@testing-library/react-native';
import {buildEntry, buildIncomeSource} from '../../dev/samples/builders';
import {lightColors} from '../../src/styles/colors';
import {getBalanceText, getFillLength} from '../liveValues';
import {advanceTime, renderApp} from '../renderApp';
import {addExpense, fillField, pressButton, typeAmount} from '../userActions';

const incomeSources = [buildIncomeSource({amountMinor: 24_000})];

async function completeOnboardingAtNoon() {
  await renderApp({ledger: null, now: '2027-01-21T11:59:55'});
  await pressButton('Continue with USD');
  await fillField('Take-home amount', '30000');
  await pressButton('Save and start');
  await advanceTime(Date.parse('2027-01-21T12:00:00Z') - Date.now());
}

describe('acceptance check 1: live bar', () => {
  it('shows 493.15 at 12:00:00 for 30,000.00 monthly', async () => {
    await completeOnboardingAtNoon();

    expect(getBalanceText()).toBe('+$493.15');
  });

  it('shows 493.26 ten seconds later', async () => {
    await completeOnboardingAtNoon();

    await advanceTime(10_000);

    expect(getBalanceText()).toBe('+$493.26');
  });

  it('lengthens the bar within 50 ms', async () => {
    await completeOnboardingAtNoon();
    const initialLength = getFillLength('green');

    await advanceTime(50);

    expect(getFillLength('green')).toBeGreaterThan(initialLength);
  });
});

describe('acceptance check 2: deficit and recovery', () => {
  const ledgerAfterFirstExpense = {
    incomeSources,
    entries: [buildEntry({amountMinor: 8000})],
  };

  it('stays green at 20.00 after an expense of 80.00', async () => {
    await renderApp({ledger: {incomeSources}, now: '2027-01-21T09:59:57'});

    await addExpense('Food', '80');

    expect(getBalanceText()).toBe('+$20.00');
  });

  it('turns the bar red after a further 50.00', async () => {
    await renderApp({ledger: ledgerAfterFirstExpense});

    await addExpense('Shopping', '50');
    await advanceTime(1500);

    expect(getFillLength('green')).toBe(0);
    expect(getFillLength('red')).toBeCloseTo(0.06, 3);
  });

  it('gives 13:00 as the recovery time after a further 50.00', async () => {
    await renderApp({ledger: ledgerAfterFirstExpense});

    await addExpense('Shopping', '50');

    expect(screen.getByText('Back to green at 13:00')).toBeOnTheScreen();
  });
});

describe('acceptance check 3: two-step entry', () => {
  it('shows a red note after a category and an amount', async () => {
    await renderApp({ledger: {incomeSources}});

    await pressButton('Coffee');
    await typeAmount('25');
    await pressButton('Save');

    expect(screen.getByRole('button', {name: 'Coffee, −$25.00'})).toHaveStyle({
      backgroundColor: lightColors.negativeTint,
    });
  });
});
