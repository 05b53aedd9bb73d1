import {buildEntry, buildIncomeSource} from '../dev/samples/builders';
import {advanceTime, launchApp} from './renderApp';
import {createTestDevice} from './testDevice';
import {
  addExpense,
  openTab,
  pressButton,
  returnFromBackground,
} from './userActions';

/** Has a backup, because Settings lists iCloud only then. */
async function renderAllTabs(selectedTabName: string) {
  const device = await createTestDevice({
    ledger: {incomeSources: [buildIncomeSource()], entries: [buildEntry()]},
    tier: 'tier1',
  });
  await device.repositories.settings.updateSettings({lastBackupAt: Date.now()});
  await launchApp(device);
  for (const name of ['Calendar', 'Report', 'Settings', selectedTabName]) {
    await openTab(name);
  }
  return device;
}

describe.each(['Calendar', 'Report'])('the %s tab', tabName => {
  it('aggregates only the month that it shows', async () => {
    const {connection} = await renderAllTabs(tabName);
    const execute = jest.spyOn(connection, 'execute');

    await pressButton('Previous month');

    const ranges = execute.mock.calls
      .filter(([sql]) => sql.includes('TOTAL('))
      .map(([, parameters]) => parameters.join(' to '));
    expect(new Set(ranges)).toEqual(new Set(['2026-12-01 to 2026-12-31']));
  });
});

describe('hidden tabs', () => {
  it('run no statement after a write', async () => {
    const {connection} = await renderAllTabs('Settings');
    await addExpense('Food', '5');
    const execute = jest.spyOn(connection, 'execute');

    await pressButton('Undo');

    const verbs = execute.mock.calls.map(([sql]) => sql.split(' ')[0]);
    expect(verbs).toEqual(['BEGIN', 'SELECT', 'DELETE', 'COMMIT']);
  });

  it('do not list iCloud on a return to the app', async () => {
    const {services} = await renderAllTabs('Calendar');
    const listFiles = jest.spyOn(services.backupStorage, 'listFiles');

    await returnFromBackground();
    await advanceTime(5000);

    expect(listFiles).not.toHaveBeenCalled();
  });
});
