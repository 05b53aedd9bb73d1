import {screen} from '@testing-library/react-native';
import Papa from 'papaparse';
import {SLOW_WRITE_DELAY_MS} from '../../../dev/fakes/fakeFileSharing';
import {buildEntry} from '../../../dev/samples/builders';
import {advanceTime, renderApp} from '../../../test/renderApp';
import type {TestDeviceOptions} from '../../../test/testDevice';
import {
  openTab,
  pressButton,
  restartApp,
  selectOption,
} from '../../../test/userActions';

const entries = [
  buildEntry({localDate: '2027-01-01', note: 'January'}),
  buildEntry({localDate: '2026-12-31', note: 'December', source: 'scan'}),
  buildEntry({localDate: '2026-11-30', note: 'November', categoryId: 'gifts'}),
];

/** The entries share one timestamp, so only the id orders them across pages. */
function buildEntries(entryCount: number) {
  return Array.from({length: entryCount}, (_, index) =>
    buildEntry({note: `Note ${index}`}),
  );
}

function parseNotes(text: string) {
  const {data} = Papa.parse<{Note: string}>(text, {
    header: true,
    skipEmptyLines: true,
  });
  return data.map(row => row.Note);
}

async function openExport(options?: TestDeviceOptions) {
  const device = await renderApp({
    ledger: {entries},
    tier: 'tier2',
    ...options,
  });
  await openTab('Settings');
  await pressButton(/^Export CSV/);
  const {sharedFiles, storedFiles} = device.services.fileSharing;
  return {...device, sharedFiles, storedFiles};
}

describe('the export screen', () => {
  it('shows the number of entries', async () => {
    await openExport();

    expect(screen.getByText('3 entries')).toBeOnTheScreen();
  });

  it('offers no export of an empty ledger', async () => {
    await openExport({ledger: {}});

    expect(screen.getByText('Nothing to export')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Export and share'}),
    ).toBeDisabled();
  });

  it('offers no export of a period that could not be counted', async () => {
    const {faults} = await openExport();
    faults.add('databaseRead');

    await selectOption('Month');

    expect(
      screen.getByRole('button', {name: 'Export and share'}),
    ).toBeDisabled();
  });

  it('leads a Plus member to Membership', async () => {
    await openExport({tier: 'tier1'});

    await pressButton('Unlock with Pro');

    expect(screen.getByText('CSV export comes with Pro.')).toBeOnTheScreen();
  });
});

describe('the shared file', () => {
  it('holds a byte order mark, the header and all entries', async () => {
    const {sharedFiles} = await openExport();

    await pressButton('Export and share');

    expect(sharedFiles).toEqual([
      {
        fileName: 'Greenby-all.csv',
        initialBytes: [0xef, 0xbb, 0xbf],
        text:
          'Date,Time,Time zone,Type,Category,Amount,Currency,Note,Source\r\n' +
          '2027-01-01,09:00,UTC+00:00,Expense,Food,10.00,USD,January,Manual\r\n' +
          '2026-12-31,09:00,UTC+00:00,Expense,Food,10.00,USD,December,Scan\r\n' +
          '2026-11-30,09:00,UTC+00:00,Extra income,Gifts,10.00,USD,November,Manual\r\n',
      },
    ]);
  });

  it.each([
    ['Year', 'Previous year', 'Greenby-2026.csv', ['December', 'November']],
    ['Month', 'Previous month', 'Greenby-2026-12.csv', ['December']],
  ])(
    'is limited to the chosen %s',
    async (scope, buttonName, expectedFileName, expectedNotes) => {
      const {sharedFiles} = await openExport();
      await selectOption(scope);
      await pressButton(buttonName);

      await pressButton('Export and share');

      expect(sharedFiles[0].fileName).toBe(expectedFileName);
      expect(parseNotes(sharedFiles[0].text)).toEqual(expectedNotes);
    },
  );

  it.each([1000, 1001])('holds each of %d entries once', async entryCount => {
    const {sharedFiles} = await openExport({
      ledger: {entries: buildEntries(entryCount)},
    });

    await pressButton('Export and share');

    const notes = parseNotes(sharedFiles[0].text);
    expect(notes).toHaveLength(entryCount);
    expect(new Set(notes).size).toBe(entryCount);
  });

  it('is deleted by the next export', async () => {
    const {storedFiles} = await openExport();
    await pressButton('Export and share');
    await selectOption('Year');

    await pressButton('Export and share');

    expect([...storedFiles]).toMatchObject([{fileName: 'Greenby-2027.csv'}]);
  });

  it('is deleted at the next launch', async () => {
    const device = await openExport();
    await pressButton('Export and share');

    await restartApp(device);

    expect(device.storedFiles.size).toBe(0);
  });
});

describe('a slow export', () => {
  it('shows its progress', async () => {
    await openExport({
      ledger: {entries: buildEntries(1000)},
      faults: ['exportSlow'],
    });

    await pressButton('Export and share');
    await advanceTime(2 * SLOW_WRITE_DELAY_MS);

    expect(
      screen.getByRole('progressbar', {name: 'Export progress'}),
    ).toHaveAccessibilityValue({now: 50});
  });

  it.each(['Cancel', 'Back'])('is discarded on %s', async buttonName => {
    const {sharedFiles, storedFiles} = await openExport({
      faults: ['exportSlow'],
    });
    await pressButton('Export and share');

    await pressButton(buttonName);
    await advanceTime(2 * SLOW_WRITE_DELAY_MS);

    expect(sharedFiles).toEqual([]);
    expect(storedFiles.size).toBe(0);
    expect(screen.queryByText(/Couldn’t create the file/)).toBeNull();
  });
});

describe('a failed export', () => {
  it.each(['diskFull', 'databaseRead'] as const)(
    'shows an error and leaves no file on the fault %s',
    async fault => {
      const {faults, storedFiles} = await openExport();
      faults.add(fault);

      await pressButton('Export and share');

      expect(screen.getByText(/Couldn’t create the file/)).toBeOnTheScreen();
      expect(storedFiles.size).toBe(0);
    },
  );

  it('is repeated for the same period by Retry', async () => {
    const {faults, sharedFiles} = await openExport({faults: ['exportWrite']});
    await selectOption('Month');
    await pressButton('Export and share');
    faults.clear();

    await pressButton('Retry');

    expect(sharedFiles).toMatchObject([{fileName: 'Greenby-2027-01.csv'}]);
  });
});
