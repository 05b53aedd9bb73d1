import {authenticateOwner} from './authenticateOwner';
import {iosBiometrics} from './iosBiometrics';

const mockIsSensorAvailable = jest.fn();

jest.mock('react-native-biometrics', () => ({
  __esModule: true,
  default: class {
    isSensorAvailable = () => mockIsSensorAvailable();
  },
}));

describe('authenticateOwner on iOS', () => {
  it.each([
    ['LAErrorPasscodeNotSet', -5, 'noPasscode'],
    ['LAErrorNotInteractive', -1004, 'failure'],
  ])('reports %s (%i) as %s', async (_name, code, expectedResult) => {
    mockIsSensorAvailable.mockResolvedValue({
      available: false,
      error: `Error Domain=com.apple.LocalAuthentication Code=${code} "Text"`,
    });

    expect(await authenticateOwner(iosBiometrics, 'Unlock')).toBe(
      expectedResult,
    );
  });
});
