import {screen} from '@testing-library/react-native';
import {buildIncomeSource} from '../../../dev/samples/builders';
import {renderApp} from '../../../test/renderApp';
import {
  fillField,
  pickValue,
  pressButton,
  selectOption,
  toggleCheckbox,
} from '../../../test/userActions';

const salary = buildIncomeSource({cycle: 'monthly', amountMinor: 300_000});

async function openForm(buttonName: string, now = '2027-06-01T10:00') {
  const {repositories} = await renderApp({
    ledger: {incomeSources: [salary]},
    now,
  });
  await pressButton('Income sources');
  await pressButton(buttonName);
  return async () =>
    (await repositories.incomeSources.listAll()).at(-1)?.periods;
}

describe('a new income source', () => {
  async function fillNewSource() {
    const listPeriods = await openForm('Add income');
    await fillField('Name', 'Tutoring');
    await fillField('Take-home amount', '7300');
    return listPeriods;
  }

  it.each(['A day $240.00', 'An hour $10.00', 'A year $87,600.00'])(
    'previews "%s"',
    async expectedLabel => {
      await fillNewSource();

      expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    },
  );

  it('counts monthly, all day, every day from today by default', async () => {
    const listPeriods = await fillNewSource();

    await pressButton('Save');

    expect(await listPeriods()).toMatchObject([
      {
        amountMinor: 730_000,
        cycle: 'monthly',
        window: 'allDay24h',
        workDays: [0, 1, 2, 3, 4, 5, 6],
        startDate: '2027-06-01',
      },
    ]);
  });

  it('stores a custom cycle', async () => {
    const listPeriods = await fillNewSource();
    await selectOption('Custom');
    await fillField('Days between payments', '45');

    await pressButton('Save');

    expect(await listPeriods()).toMatchObject([
      {cycle: 'custom', customDays: 45},
    ]);
  });

  it('stores its work hours and days', async () => {
    const listPeriods = await fillNewSource();
    await selectOption('Work hours');
    await pickValue(/^From/, '22:00');
    await toggleCheckbox('Sunday');

    await pressButton('Save');

    expect(await listPeriods()).toMatchObject([
      {workStart: '22:00', workEnd: '17:00', workDays: [1, 2, 3, 4, 5, 6]},
    ]);
  });

  it.each([
    ['Enter a name.', () => fillField('Name', '  ')],
    ['Use at most 2 decimals.', () => fillField('Take-home amount', '1.234')],
    ['Enter a whole number from 1 to 3650.', () => selectOption('Custom')],
    [
      'Choose two different times.',
      () => selectOption('Work hours').then(() => pickValue(/^From/, '17:00')),
    ],
  ])('is refused with "%s"', async (expectedMessage, enterInvalidValue) => {
    await fillNewSource();
    await enterInvalidValue();

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });
});

describe('a raise on 1 June', () => {
  async function saveRaise(now?: string) {
    const listPeriods = await openForm('Edit Salary', now);
    await fillField('Take-home amount', '3600');
    await pressButton('Save');
    return listPeriods;
  }

  it('applies from today by default', async () => {
    const listPeriods = await saveRaise();

    await pressButton('Apply');

    expect(await listPeriods()).toMatchObject([
      {amountMinor: 300_000, endDate: '2027-06-01'},
      {amountMinor: 360_000, startDate: '2027-06-01'},
    ]);
  });

  it('applies from a chosen date', async () => {
    const listPeriods = await saveRaise();

    await selectOption('From a chosen date');
    await pickValue(/^Apply from/, '2027-07-01');
    await pressButton('Apply');

    expect(await listPeriods()).toMatchObject([
      {amountMinor: 300_000},
      {amountMinor: 360_000, startDate: '2027-07-01'},
    ]);
  });

  it('can be cancelled while its date is in the future', async () => {
    const listPeriods = await saveRaise();
    await selectOption('From a chosen date');
    await pickValue(/^Apply from/, '2027-07-01');
    await pressButton('Apply');

    await pressButton('Cancel this change');

    expect((await listPeriods()).at(-1)).toMatchObject({
      amountMinor: 300_000,
      endDate: null,
    });
  });

  it('applies to all days', async () => {
    const listPeriods = await saveRaise();

    await selectOption('To all days');
    await pressButton('Apply');

    expect(await listPeriods()).toMatchObject([
      {amountMinor: 360_000, startDate: '2027-01-01'},
    ]);
  });

  it('is saved without a question when the source has no past days', async () => {
    const listPeriods = await saveRaise('2027-01-01T10:00');

    expect(await listPeriods()).toMatchObject([{amountMinor: 360_000}]);
  });
});

describe('editing an income source', () => {
  it('leaves the periods alone on a rename', async () => {
    const listPeriods = await openForm('Edit Salary');
    await fillField('Name', 'Day job');

    await pressButton('Save');

    expect(screen.getByText('Day job')).toBeOnTheScreen();
    expect(await listPeriods()).toEqual(salary.periods);
  });

  it('asks before a later "Count from" removes past days', async () => {
    await openForm('Edit Salary');
    await pickValue(/^Count from/, '2027-03-01');

    await pressButton('Save');

    expect(screen.getByText('Remove the earlier days?')).toBeOnTheScreen();
  });
});
