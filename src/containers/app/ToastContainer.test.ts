import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {advanceTime, renderApp} from '../../../test/renderApp';
import {addExpense} from '../../../test/userActions';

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
