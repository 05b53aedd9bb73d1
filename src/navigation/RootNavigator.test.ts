import {fireEvent, screen} from '@testing-library/react-native';
import {renderApp, waitUntilSettled} from '../../test/renderApp';
import {openTab, pressButton} from '../../test/userActions';

describe('navigating with VoiceOver', () => {
  it('goes back on the escape gesture', async () => {
    await renderApp();
    await openTab('Settings');
    await pressButton('Privacy');

    fireEvent(
      screen.getByRole('button', {name: 'Back'}),
      'accessibilityEscape',
    );
    await waitUntilSettled();

    expect(screen.getByRole('heading', {name: 'Settings'})).toBeOnTheScreen();
  });

  it('reads the position of a tab', async () => {
    await renderApp();

    expect(screen.getByHintText('Tab 2 of 4')).toHaveAccessibleName('Calendar');
  });
});
