import {screen} from '@testing-library/react-native';
import {Appearance} from 'react-native';
import {
  buildEntry,
  buildFixedCost,
  buildIncomeSource,
} from '../../../dev/samples/builders';
import {openBackupScreen} from '../../../test/backupActions';
import {createBackupDevice, runToCompletion} from '../../../test/backupHelpers';
import {advanceTime, launchApp, renderApp} from '../../../test/renderApp';
import {createTestDevice} from '../../../test/testDevice';
import {
  openTab,
  pressButton,
  restartApp,
  selectOption,
} from '../../../test/userActions';
import {createBackup} from '../../services/backup/backups';

const DARK_THEME_TEXT = {color: '#F3F4F6'};

const getRow = (name: string) => screen.getByRole('button', {name});

async function chooseTheme(name: string) {
  await openTab('Settings');
  await pressButton(/^Theme/);
  await selectOption(name);
}

describe('Settings rows', () => {
  it.each([
    ['free', 'Membership, Greenby Free'],
    ['free', 'iCloud backup, Plus'],
    ['free', 'Export CSV, Pro'],
    ['tier1', 'Membership, Greenby Plus'],
    ['tier1', 'iCloud backup, None yet'],
    ['tier1', 'Export CSV, Pro'],
  ] as const)('on %s shows "%s"', async (tier, expectedName) => {
    await renderApp({tier});

    await openTab('Settings');

    expect(getRow(expectedName)).toBeOnTheScreen();
  });

  it('shows no badge on tier2', async () => {
    await renderApp({tier: 'tier2'});

    await openTab('Settings');

    expect(screen.queryByText(/^(PLUS|PRO)$/)).toBeNull();
  });

  it('counts the active fixed costs', async () => {
    const fixedCosts = [
      buildFixedCost(),
      buildFixedCost({endDate: '2027-01-10'}),
    ];
    await renderApp({ledger: {fixedCosts}});

    await openTab('Settings');

    expect(getRow('Fixed costs, 1 active')).toBeOnTheScreen();
  });

  it('updates the count after a source is paused', async () => {
    await renderApp({ledger: {incomeSources: [buildIncomeSource()]}});
    await openTab('Settings');

    await pressButton('Income sources, 1 active');
    await pressButton('Pause Salary');
    await pressButton('Back');

    expect(getRow('Income sources, 0 active')).toBeOnTheScreen();
  });

  it('dates the last backup in the local time zone', async () => {
    const device = await createBackupDevice({
      tier: 'tier1',
      timeZone: 'America/New_York',
      now: '2027-01-20T21:00',
    });
    await runToCompletion(createBackup(device, 'manual'));
    device.setLocalTime('2027-01-21T10:00');
    await launchApp(device);

    await openTab('Settings');

    expect(getRow('iCloud backup, Yesterday')).toBeOnTheScreen();
  });

  it('shows a failed automatic backup', async () => {
    await renderApp({
      tier: 'tier2',
      ledger: {entries: [buildEntry()]},
      faults: ['iCloudSignedOut'],
    });
    await advanceTime(5000);

    await openTab('Settings');

    expect(getRow('iCloud backup, Automatic backup failed')).toBeOnTheScreen();
  });

  it('opens the privacy statement', async () => {
    await renderApp();
    await openTab('Settings');

    await pressButton('Privacy');

    expect(screen.getByText(/A backup of the iPhone itself/)).toBeOnTheScreen();
  });
});

describe('theme', () => {
  it('applies a choice at once', async () => {
    await renderApp();

    await chooseTheme('Dark');

    expect(screen.getByRole('heading', {name: 'Money'})).toHaveStyle(
      DARK_THEME_TEXT,
    );
  });

  it('keeps a choice after a restart', async () => {
    const device = await renderApp();
    await chooseTheme('Dark');

    await restartApp(device);
    await openTab('Settings');

    expect(screen.getByRole('heading', {name: 'Money'})).toHaveStyle(
      DARK_THEME_TEXT,
    );
  });

  it('shows no screen until the stored choice is read', async () => {
    const device = await createTestDevice();
    device.services.preferenceStorage.getItem = () => new Promise(() => {});

    await launchApp(device);

    expect(screen.queryByText(/./)).toBeNull();
  });

  it.each([
    ['Dark', 'dark'],
    ['System', 'auto'],
  ])(
    'gives system sheets the appearance of %s',
    async (name, expectedScheme) => {
      const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
      await renderApp();
      await chooseTheme('Light');

      await chooseTheme(name);

      expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
    },
  );

  it('reports a choice that could not be stored', async () => {
    const {services} = await renderApp();
    services.preferenceStorage.setItem = () =>
      Promise.reject(new Error('disk is full'));

    await chooseTheme('Dark');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(getRow('Theme, System')).toBeOnTheScreen();
  });
});

describe('a manual backup that iCloud has not uploaded', () => {
  it('is not shown as a date', async () => {
    await renderApp({tier: 'tier1', faults: ['iCloudFull']});
    await openBackupScreen();
    await pressButton('Back up now');

    await pressButton('Back');

    expect(
      screen.getByLabelText('iCloud backup, Not uploaded'),
    ).toBeOnTheScreen();
  });
});

describe('a backup that was deleted outside the app', () => {
  it('is not shown as a date', async () => {
    const {services} = await renderApp({tier: 'tier1'});
    await openBackupScreen();
    await pressButton('Back up now');
    const [file] = await services.backupStorage.listFiles();
    await services.backupStorage.deleteFile(file.fileName);

    await pressButton('Back');

    expect(
      screen.getByLabelText('iCloud backup, Not in iCloud'),
    ).toBeOnTheScreen();
  });
});
