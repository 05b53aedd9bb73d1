import {screen} from '@testing-library/react-native';
import {buildEntry} from '../../../dev/samples/builders';
import {launchApp, renderApp} from '../../../test/renderApp';
import {createTestDevice} from '../../../test/testDevice';
import {pressButton} from '../../../test/userActions';

const ledger = {entries: [buildEntry({amountMinor: 1000})]};

describe('a start-up failure', () => {
  it('is explained when the database does not open', async () => {
    await renderApp({faults: ['databaseOpen']});

    expect(screen.getByText('Couldn’t open your data')).toBeOnTheScreen();
  });

  it('keeps the data for Retry', async () => {
    const {faults} = await renderApp({ledger, faults: ['databaseOpen']});

    faults.clear();
    await pressButton('Retry');

    expect(screen.getByLabelText('Food, −$10.00')).toBeOnTheScreen();
  });
});

describe('a database from a later release', () => {
  async function launchWithNewerDatabase() {
    const device = await createTestDevice();
    await device.connection.execute('PRAGMA user_version = 99');
    return launchApp(device);
  }

  it('asks for an update', async () => {
    await launchWithNewerDatabase();

    expect(screen.getByText('Update Greenby to continue')).toBeOnTheScreen();
  });

  it('offers no Retry', async () => {
    await launchWithNewerDatabase();

    expect(screen.queryByRole('button', {name: 'Retry'})).toBeNull();
  });

  it('leads to the updates in the App Store', async () => {
    const {services} = await launchWithNewerDatabase();
    const openAppUpdates = jest.spyOn(
      services.systemSettings,
      'openAppUpdates',
    );

    await pressButton('Open the App Store');

    expect(openAppUpdates).toHaveBeenCalledTimes(1);
  });
});

describe('a render error', () => {
  async function launchWithFailingView() {
    const device = await createTestDevice({ledger});
    const failingView = jest
      .spyOn(device.services, 'Gradient')
      .mockImplementation(() => {
        throw new Error('Injected failure');
      });
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    await launchApp(device);
    consoleError.mockRestore();
    return failingView;
  }

  it('is explained', async () => {
    await launchWithFailingView();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('keeps the data for Retry', async () => {
    const failingView = await launchWithFailingView();

    failingView.mockRestore();
    await pressButton('Retry');

    expect(screen.getByLabelText('Food, −$10.00')).toBeOnTheScreen();
  });
});
