import {screen} from '@testing-library/react-native';
import {buildEntry, buildIncomeSource} from '../../../dev/samples/builders';
import {renderApp} from '../../../test/renderApp';
import {openTab, pressButton, selectOption} from '../../../test/userActions';

const ledger = {
  incomeSources: [buildIncomeSource({amountMinor: 300_000, cycle: 'monthly'})],
  entries: [
    buildEntry({
      localDate: '2027-01-05',
      categoryId: 'travel',
      amountMinor: 750_000,
    }),
    buildEntry({localDate: '2027-03-05', amountMinor: 250_000}),
    buildEntry({
      localDate: '2027-06-05',
      categoryId: 'bonuses',
      amountMinor: 400_000,
    }),
  ],
};

async function openYear2027() {
  await renderApp({ledger, tier: 'tier1', now: '2028-01-10T10:00'});
  await openTab('Report');
  await selectOption('Year');
  await pressButton('Previous year');
}

describe('Annual Summary', () => {
  it.each([
    'Income $40,000.00',
    'Green days, 363',
    'Red days, 2',
    'Best month, June, +$6,958.90',
    'Travel, $7,500.00, 75.0%',
  ])('shows "%s"', async label => {
    await openYear2027();

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it('shows the savings rate', async () => {
    await openYear2027();

    expect(screen.getByText('Savings rate 75%')).toBeOnTheScreen();
  });

  it('opens the Monthly Report from the year grid', async () => {
    await openYear2027();

    await pressButton('February, 28 green days, 0 red');

    expect(screen.getByLabelText('Balance, +$2,761.64')).toBeOnTheScreen();
  });

  it('opens the Monthly Report from a touched bar', async () => {
    await openYear2027();

    await pressButton('June 2027, +$6,958.90');
    await pressButton('Open this month');

    expect(screen.getByLabelText('Balance, +$6,958.90')).toBeOnTheScreen();
  });

  it('keeps the chosen year while another segment is open', async () => {
    await openYear2027();

    await selectOption('Month');
    await selectOption('Year');

    expect(screen.getByText('2027 balance')).toBeOnTheScreen();
  });

  it('says when tracking starts in an earlier year', async () => {
    await openYear2027();

    await pressButton('Previous year');

    expect(
      screen.getByText('Your records start on 1 January 2027.'),
    ).toBeOnTheScreen();
  });
});
