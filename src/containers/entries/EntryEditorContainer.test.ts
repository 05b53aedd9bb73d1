import {act, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Keyboard} from 'react-native';
import {renderApp} from '../../../test/renderApp';
import {pressButton, typeAmount} from '../../../test/userActions';

async function typeExpense() {
  await renderApp();
  await pressButton('Food');
  await typeAmount('5');
}

async function showKeyboard() {
  await act(async () =>
    DeviceEventEmitter.emit('keyboardWillShow', {
      endCoordinates: {screenX: 0, screenY: 407, width: 375, height: 260},
    }),
  );
}

describe('the keyboard', () => {
  it('hides the balance preview, to leave room for the note', async () => {
    await typeExpense();
    const preview = screen.getByText(/^After this/);

    await showKeyboard();

    expect(preview).not.toBeOnTheScreen();
  });

  it('is dismissed when it opens over the discard question', async () => {
    await typeExpense();
    await pressButton('Back');
    await pressButton('Close');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await showKeyboard();

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });
});
