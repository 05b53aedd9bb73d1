import {fireEvent, screen} from '@testing-library/react-native';
import {buildEntry, buildIncomeSource} from '../../../dev/samples/builders';
import {
  advanceTime,
  renderApp,
  waitUntilSettled,
} from '../../../test/renderApp';
import {openTab, pressButton} from '../../../test/userActions';

const ledger = {incomeSources: [buildIncomeSource()], entries: [buildEntry()]};

/** Touches one point of the screen for each name, unlike pressButton, which has no touch. */
async function tapButtons(names: string[], intervalMs = 150) {
  for (const name of names) {
    const button = screen.getByRole('button', {name});
    fireEvent(button, 'pressIn', {
      nativeEvent: {pageX: 100, pageY: 100, timestamp: performance.now()},
    });
    fireEvent.press(button);
    await advanceTime(intervalMs);
  }
  await waitUntilSettled();
}

async function openExport() {
  const {services} = await renderApp({ledger, tier: 'tier2'});
  await openTab('Settings');
  await pressButton('Export CSV');
  return services.fileSharing;
}

describe('a double tap', () => {
  it('shares one export that finishes between the taps', async () => {
    const {sharedFiles} = await openExport();

    await tapButtons(['Export and share', 'Export and share']);

    expect(sharedFiles).toHaveLength(1);
  });

  it('starts one purchase that is cancelled between the taps', async () => {
    const {services} = await renderApp({faults: ['purchaseCancelled']});
    const buyProduct = jest.spyOn(services.billing, 'buyProduct');
    await pressButton('Membership');

    await tapButtons(['Buy Plus for $4.99', 'Buy Plus for $4.99']);

    expect(buyProduct).toHaveBeenCalledTimes(1);
  });

  it('goes back one screen', async () => {
    await renderApp({ledger});
    await pressButton('Income sources');
    await pressButton('Edit Salary');

    await tapButtons(['Back', 'Back']);

    expect(
      screen.getByRole('heading', {name: 'Income sources'}),
    ).toBeOnTheScreen();
  });

  it('does not press the control that replaces the first one', async () => {
    await renderApp();

    await tapButtons(['Food', '5']);

    expect(screen.getByLabelText('Amount, $0')).toBeOnTheScreen();
  });

  it('types a digit twice', async () => {
    await renderApp();
    await pressButton('Food');

    await tapButtons(['5', '5']);

    expect(screen.getByLabelText('Amount, $55')).toBeOnTheScreen();
  });

  it('steps back two months', async () => {
    await renderApp({ledger});
    await openTab('Calendar');

    await tapButtons(['Previous month', 'Previous month']);

    expect(screen.getByText('November 2026')).toBeOnTheScreen();
  });
});

describe('a tap 400 ms after an accepted one', () => {
  it('is accepted', async () => {
    const {sharedFiles} = await openExport();

    await tapButtons(Array(2).fill('Export and share'), 400);

    expect(sharedFiles).toHaveLength(2);
  });

  it('is accepted after an ignored tap in between', async () => {
    const {sharedFiles} = await openExport();

    await tapButtons(Array(3).fill('Export and share'), 200);

    expect(sharedFiles).toHaveLength(2);
  });
});
