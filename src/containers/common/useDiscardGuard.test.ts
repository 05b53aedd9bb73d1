import {screen} from '@testing-library/react-native';
import {waitForDelay} from '../../../dev/fakes/waitForDelay';
import {buildIncomeSource} from '../../../dev/samples/builders';
import {
  advanceTime,
  renderApp,
  waitUntilSettled,
} from '../../../test/renderApp';
import {pressButton} from '../../../test/userActions';

const WRITE_DELAY_MS = 2000;

describe('leaving a form during a slow save', () => {
  it('keeps the screen below open when the save ends', async () => {
    const {connection} = await renderApp({
      ledger: {incomeSources: [buildIncomeSource()]},
    });
    await pressButton('Income sources');
    await pressButton('Edit Salary');
    const {execute} = connection;
    jest
      .spyOn(connection, 'execute')
      .mockImplementationOnce(async (sql, parameters) => {
        await waitForDelay(WRITE_DELAY_MS);
        return execute(sql, parameters);
      });

    await pressButton('Save');
    await pressButton('Back');
    await advanceTime(WRITE_DELAY_MS);
    await waitUntilSettled();

    expect(
      screen.getByRole('heading', {name: 'Income sources'}),
    ).toBeOnTheScreen();
  });
});
