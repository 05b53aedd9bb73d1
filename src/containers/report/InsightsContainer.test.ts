import {screen} from '@testing-library/react-native';
import {buildEntry, buildIncomeSource} from '../../../dev/samples/builders';
import {openInsights} from '../../../test/openInsights';
import {pressButton, selectOption} from '../../../test/userActions';

const incomeSources = [
  buildIncomeSource({amountMinor: 24_000, startDate: '2026-01-01'}),
];

describe('Insights', () => {
  it.each([
    ['$4.11', {}],
    ['$12.33', {workStart: '09:00', workEnd: '17:00'}],
  ])(
    'shows %s an hour for 3,000.00 monthly with window %j',
    async (expectedText, window) => {
      await openInsights({
        incomeSources: [
          buildIncomeSource({
            amountMinor: 300_000,
            cycle: 'monthly',
            ...window,
          }),
        ],
      });

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('names the hours behind the rate', async () => {
    await openInsights({incomeSources});

    expect(screen.getByText('$7,200.00 earned in 720 h')).toBeOnTheScreen();
  });

  it('recalculates for the chosen period', async () => {
    await openInsights({incomeSources});

    await pressButton('Last 30 days, choose a period');
    await selectOption('All time');

    expect(screen.getByText('$92,640.00 earned in 9,264 h')).toBeOnTheScreen();
  });

  it('shows a category as hours of earning', async () => {
    await openInsights({
      incomeSources,
      entries: [buildEntry({amountMinor: 4500})],
    });

    expect(
      screen.getByRole('button', {name: 'Food, 4 h 30 min, $45.00'}),
    ).toBeOnTheScreen();
  });

  it('shows a category as an amount without an hourly rate', async () => {
    await openInsights({entries: [buildEntry({amountMinor: 4500})]});

    expect(
      screen.getByRole('button', {name: 'Food, $45.00, 100.0%'}),
    ).toBeOnTheScreen();
  });

  it('lists the sixth category after Show all', async () => {
    const entries = ['coffee', 'food', 'fun', 'home', 'bills', 'travel'].map(
      (categoryId, index) =>
        buildEntry({categoryId, amountMinor: (index + 1) * 1000}),
    );
    await openInsights({incomeSources, entries});

    await pressButton('Show all');

    expect(
      screen.getByRole('button', {name: 'Coffee, 1 h, $10.00'}),
    ).toBeOnTheScreen();
  });

  it('shows the extra income share', async () => {
    await openInsights({
      incomeSources,
      entries: [buildEntry({categoryId: 'gifts', amountMinor: 80_000})],
    });

    expect(screen.getByLabelText('Extra income, 10%')).toBeOnTheScreen();
  });
});
