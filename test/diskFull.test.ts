import {screen} from '@testing-library/react-native';
import {
  buildEntry,
  buildFixedCost,
  buildIncomeSource,
} from '../dev/samples/builders';
import {renderApp} from './renderApp';
import {fillField, pressButton} from './userActions';

const ledger = {
  incomeSources: [
    buildIncomeSource(),
    buildIncomeSource({name: 'Tips', startDate: '2027-01-21'}),
  ],
  fixedCosts: [
    buildFixedCost(),
    buildFixedCost({name: 'Gym', startDate: '2027-01-21'}),
  ],
  entries: [buildEntry()],
};

describe('a full disk', () => {
  it.each([
    [['Income sources', 'Delete Salary'], 'Delete', ledger],
    [['Income sources', 'Delete Tips'], 'Delete', ledger],
    [['Review fixed costs', 'Delete Rent'], 'Delete', ledger],
    [['Review fixed costs', 'Delete Gym'], 'Delete', ledger],
    [['Food, −$10.00'], 'Save', ledger],
    [[], 'Hide amounts', ledger],
    [[], 'Continue with USD', null],
    [['Continue with USD'], 'Skip', null],
  ])(
    'is reported after %j, then "%s"',
    async (buttonNames, lastButtonName, initialLedger) => {
      const {faults} = await renderApp({ledger: initialLedger});
      for (const name of buttonNames) {
        await pressButton(name);
      }
      faults.add('diskFull');

      await pressButton(lastButtonName);

      expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    },
  );

  it.each([
    ['Income sources', 'Edit Salary'],
    ['Review fixed costs', 'Edit Rent'],
  ])(
    'keeps the input beside the error in "%s", "%s"',
    async (listName, editName) => {
      await renderApp({ledger, faults: ['diskFull']});
      await pressButton(listName);
      await pressButton(editName);
      await fillField('Name', 'Renamed');

      await pressButton('Save');

      expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
      expect(screen.getByLabelText('Name')).toHaveDisplayValue('Renamed');
    },
  );
});
