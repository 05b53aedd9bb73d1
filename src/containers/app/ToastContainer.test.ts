import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {buildEntry} from '../../../dev/samples/builders';
import {advanceTime, renderApp} from '../../../test/renderApp';
import {
  addExpense,
  openTab,
  performAccessibilityAction,
  pressButton,
} from '../../../test/userActions';

describe('the Undo toast', () => {
  it('closes after 7 seconds', async () => {
    await renderApp();
    await addExpense('Food', '5');

    await advanceTime(7000);

    expect(screen.queryByRole('button', {name: 'Undo'})).toBeNull();
  });

  it('is still open after 25 seconds with VoiceOver on', async () => {
    jest
      .mocked(AccessibilityInfo.isScreenReaderEnabled)
      .mockResolvedValueOnce(true);
    await renderApp();
    await addExpense('Food', '5');

    await advanceTime(25_000);

    expect(screen.getByRole('button', {name: 'Undo'})).toBeOnTheScreen();
  });
});

describe('a toast that replaces one with the same message', () => {
  it('is announced too', async () => {
    await renderApp({
      ledger: {entries: [buildEntry(), buildEntry({categoryId: 'coffee'})]},
    });
    await openTab('Calendar');
    await pressButton(/today, in progress/);
    await performAccessibilityAction(/^Food/, 'delete');
    const announce = jest
      .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
      .mockClear();

    await performAccessibilityAction(/^Coffee/, 'delete');

    expect(announce.mock.calls).toEqual([['Entry deleted', {queue: true}]]);
  });
});
