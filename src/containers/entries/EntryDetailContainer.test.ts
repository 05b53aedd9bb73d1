import {screen} from '@testing-library/react-native';
import {buildEntry} from '../../../dev/samples/builders';
import {renderApp} from '../../../test/renderApp';
import {
  pickValue,
  pressButton,
  selectOption,
  typeAmount,
} from '../../../test/userActions';

const newYorkEntry = buildEntry({
  amountMinor: 2850,
  note: 'Dinner',
  localDate: '2027-03-31',
  time: '20:00',
  utcOffsetMinutes: -240,
});

async function openEntryInTokyo() {
  const {repositories} = await renderApp({
    ledger: {entries: [newYorkEntry]},
    timeZone: 'Asia/Tokyo',
    now: '2027-03-31T23:00',
  });
  await pressButton('Food, −$28.50');
  return () => repositories.entries.listMatching({});
}

describe('Entry Detail', () => {
  it('shows the clock time where the entry was made', async () => {
    await openEntryInTokyo();

    expect(
      screen.getByLabelText('Date and time, Today, 20:00'),
    ).toBeOnTheScreen();
  });

  it('changes only updatedAt when saved unchanged', async () => {
    const listEntries = await openEntryInTokyo();

    await pressButton('Save');

    expect(await listEntries()).toEqual([
      {...newYorkEntry, updatedAt: expect.any(Number)},
    ]);
  });

  it('replaces the amount with the digits typed', async () => {
    const listEntries = await openEntryInTokyo();

    await typeAmount('31');
    await pressButton('Save');

    expect(await listEntries()).toMatchObject([{amountMinor: 3100}]);
  });

  it('does not count the stored amount twice in the preview', async () => {
    await openEntryInTokyo();

    await typeAmount('31');

    expect(screen.getByText('After this −$31.00')).toBeOnTheScreen();
  });

  it('changes the type with the category', async () => {
    const listEntries = await openEntryInTokyo();

    await pressButton('Category, Food');
    await selectOption('Extra income');
    await pressButton('Gifts');
    await pressButton('Save');

    expect(await listEntries()).toMatchObject([
      {type: 'extraIncome', categoryId: 'gifts'},
    ]);
  });

  it('moves the entry to another date', async () => {
    const listEntries = await openEntryInTokyo();

    await pickValue(/^Date and time/, '2027-03-29');
    await pressButton('Save');

    expect(await listEntries()).toMatchObject([{localDate: '2027-03-29'}]);
  });

  it('deletes the entry', async () => {
    const listEntries = await openEntryInTokyo();

    await pressButton('Delete entry');

    expect(await listEntries()).toEqual([]);
  });

  it.each(['Save', 'Delete entry'])(
    'restores the same row on Undo after "%s"',
    async buttonName => {
      const listEntries = await openEntryInTokyo();
      await typeAmount('9');
      await pressButton(buttonName);

      await pressButton('Undo');

      expect(await listEntries()).toEqual([newYorkEntry]);
    },
  );
});

describe('Entry Detail on a full disk', () => {
  it.each([
    ['Save', /^Couldn’t save/],
    ['Delete entry', /^Couldn’t delete the entry/],
  ])('names the failure of "%s"', async (buttonName, expectedMessage) => {
    await renderApp({ledger: {entries: [buildEntry()]}, faults: ['diskFull']});
    await pressButton('Food, −$10.00');

    await pressButton(buttonName);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});
