import {screen} from '@testing-library/react-native';
import {buildFixedCost, buildIncomeSource} from '../../../dev/samples/builders';
import {renderApp} from '../../../test/renderApp';
import {pressButton, selectOption} from '../../../test/userActions';

describe.each([
  {
    key: 'incomeSources',
    name: 'Salary',
    linkName: 'Income sources',
    buildItem: buildIncomeSource,
  },
  {
    key: 'fixedCosts',
    name: 'Rent',
    linkName: 'Review fixed costs',
    buildItem: buildFixedCost,
  },
] as const)('the list of $key', ({key, name, linkName, buildItem}) => {
  async function openList(endDate: string | null = null) {
    const {repositories, faults} = await renderApp({
      ledger: {[key]: [buildItem({endDate})]},
    });
    await pressButton(linkName);
    return {faults, listItems: () => repositories[key].listAll()};
  }

  it('pauses from today', async () => {
    const {listItems} = await openList();

    await pressButton(`Pause ${name}`);

    expect(await listItems()).toMatchObject([
      {periods: [{endDate: '2027-01-21'}]},
    ]);
  });

  it('resumes from today', async () => {
    const {listItems} = await openList('2027-01-10');

    await pressButton(`Resume ${name}`);

    expect(await listItems()).toMatchObject([
      {
        periods: [
          {endDate: '2027-01-10'},
          {startDate: '2027-01-21', endDate: null},
        ],
      },
    ]);
  });

  it('no longer lists a deleted item', async () => {
    await openList();

    await pressButton(`Delete ${name}`);
    await pressButton('Delete');

    expect(screen.queryByText(name)).not.toBeOnTheScreen();
  });

  it('keeps the past days of a deleted item by default', async () => {
    const {listItems} = await openList();

    await pressButton(`Delete ${name}`);
    await pressButton('Delete');

    expect(await listItems()).toMatchObject([
      {periods: [{startDate: '2027-01-01', endDate: '2027-01-21'}]},
    ]);
  });

  it('removes the past days on request', async () => {
    const {listItems} = await openList();

    await pressButton(`Delete ${name}`);
    await selectOption('Remove it from past days too');
    await pressButton('Delete');

    expect(await listItems()).toEqual([]);
  });

  it('reports a pause that a full disk prevented', async () => {
    const {faults, listItems} = await openList();
    faults.add('diskFull');

    await pressButton(`Pause ${name}`);

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(await listItems()).toMatchObject([{periods: [{endDate: null}]}]);
  });
});
