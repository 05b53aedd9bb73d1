import {buildFixedCost, buildIncomeSource} from '../../../dev/samples/builders';
import {renderApp} from '../../../test/renderApp';
import {fillField, pressButton} from '../../../test/userActions';

describe('the fixed cost form', () => {
  it('adds a fixed cost from the forecast card', async () => {
    const {repositories} = await renderApp({
      ledger: {incomeSources: [buildIncomeSource()]},
    });
    await pressButton('Spread rent and bills over the month');
    await pressButton('Add a fixed cost');
    await fillField('Name', 'Rent');
    await fillField('Amount', '1,825');
    await pressButton('Category, Bills');
    await pressButton('Home');

    await pressButton('Save');

    expect(await repositories.fixedCosts.listAll()).toMatchObject([
      {
        name: 'Rent',
        categoryId: 'home',
        periods: [{amountMinor: 182_500, startDate: '2027-01-21'}],
      },
    ]);
  });

  it('leaves past days alone when the amount rises', async () => {
    const {repositories} = await renderApp({
      ledger: {fixedCosts: [buildFixedCost()]},
    });
    await pressButton('Review fixed costs');
    await pressButton('Edit Rent');
    await fillField('Amount', '1900');

    await pressButton('Save');
    await pressButton('Apply');

    expect(await repositories.fixedCosts.listAll()).toMatchObject([
      {
        periods: [
          {amountMinor: 182_500, endDate: '2027-01-21'},
          {amountMinor: 190_000},
        ],
      },
    ]);
  });
});
