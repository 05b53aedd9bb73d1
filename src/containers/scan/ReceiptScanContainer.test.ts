import {screen} from '@testing-library/react-native';
import {useEffect} from 'react';
import {
  advanceTime,
  launchApp,
  renderApp,
  setAppState,
} from '../../../test/renderApp';
import {openReceiptScan, photographReceipt} from '../../../test/scanActions';
import {createTestDevice} from '../../../test/testDevice';
import {pressButton} from '../../../test/userActions';
import type {CameraProps, CameraState} from '../../services/camera/camera';

const UNREADABLE_MESSAGE = 'Couldn’t read that photo. Try another.';

async function renderWithCameraStates(reportedStates: CameraState[]) {
  function ScriptedCamera({onStateChange}: CameraProps) {
    useEffect(() => {
      reportedStates.forEach(state => onStateChange(state));
    }, [onStateChange]);
    return null;
  }

  const device = await createTestDevice();
  device.services.Camera = ScriptedCamera;
  await launchApp(device);
}

describe('camera permission', () => {
  it('is not requested before the explanation is accepted', async () => {
    const {services} = await renderApp({faults: ['cameraNotDetermined']});

    await openReceiptScan();

    expect(services.cameraPermission.getStatus()).toBe('notDetermined');
  });

  it('shows the denied state when the user refuses the prompt', async () => {
    await renderApp({faults: ['cameraNotDetermined', 'cameraDenied']});
    await openReceiptScan();

    await pressButton('Use the camera');

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  });

  it.each(['cameraDenied', 'cameraRestricted'] as const)(
    'links to system settings with %s',
    async fault => {
      const {services} = await renderApp({faults: [fault]});
      jest.spyOn(services.systemSettings, 'openAppSettings');
      await openReceiptScan();

      await pressButton('Open Settings');

      expect(services.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
    },
  );

  it('is read again on return from system settings', async () => {
    const {faults} = await renderApp({faults: ['cameraDenied']});
    await openReceiptScan();
    await setAppState('background');

    faults.delete('cameraDenied');
    await setAppState('active');

    expect(screen.getByRole('button', {name: 'Take photo'})).toBeEnabled();
  });
});

describe.each([
  ['cameraNotDetermined', 'Skip the typing'],
  ['cameraDenied', 'Camera access is off'],
  ['cameraRestricted', 'The camera is restricted'],
  ['noCamera', 'No camera available'],
] as const)('with %s', (fault, title) => {
  it('shows an explanation and no camera', async () => {
    await renderApp({faults: [fault]});

    await openReceiptScan();

    expect(screen.getByRole('heading', {name: title})).toBeOnTheScreen();
    expect(screen.queryByRole('img', {name: /^Camera/})).toBeNull();
  });

  it('reads a photo from the library', async () => {
    await renderApp({faults: [fault]});
    await openReceiptScan();

    await pressButton('Choose a photo');

    expect(screen.getByRole('radio', {name: 'TOTAL, $68.50'})).toBeChecked();
  });
});

describe('the camera', () => {
  it('disables the shutter until its session runs', async () => {
    await renderWithCameraStates([]);

    await openReceiptScan();

    expect(screen.getByRole('button', {name: 'Take photo'})).toBeDisabled();
  });

  it('stays unavailable when a failed session then stops', async () => {
    await renderWithCameraStates([
      {status: 'unavailable'},
      {status: 'stopped'},
    ]);

    await openReceiptScan();

    expect(screen.getByText('No camera available')).toBeOnTheScreen();
  });

  it('disables the torch button when hasTorch is false', async () => {
    await renderWithCameraStates([{status: 'running', hasTorch: false}]);

    await openReceiptScan();

    expect(screen.getByRole('button', {name: 'Turn torch on'})).toBeDisabled();
  });

  it('turns the torch on', async () => {
    await renderApp();
    await openReceiptScan();

    await pressButton('Turn torch on');

    expect(screen.getByLabelText('Camera on, torch on')).toBeOnTheScreen();
  });

  it('stops with its torch in the background', async () => {
    await renderApp();
    await openReceiptScan();
    await pressButton('Turn torch on');

    await setAppState('background');

    expect(screen.getByLabelText('Camera off, torch off')).toBeOnTheScreen();
  });

  it('restarts with its torch in the foreground', async () => {
    await renderApp();
    await openReceiptScan();
    await pressButton('Turn torch on');
    await setAppState('background');

    await setAppState('active');

    expect(screen.getByLabelText('Camera on, torch on')).toBeOnTheScreen();
  });

  it('stops behind the list of amounts', async () => {
    await renderApp();

    await photographReceipt();

    expect(
      screen.getByLabelText(/^Camera off/, {includeHiddenElements: true}),
    ).toBeOnTheScreen();
  });

  it('restarts for Scan again', async () => {
    await renderApp();
    await photographReceipt();

    await pressButton('Scan again');

    expect(screen.getByRole('button', {name: 'Take photo'})).toBeEnabled();
  });
});

describe('during recognition', () => {
  it('shows progress', async () => {
    await renderApp({faults: ['recognitionSlow']});

    await photographReceipt();

    expect(
      screen.getByRole('progressbar', {name: 'Reading the receipt…'}),
    ).toBeOnTheScreen();
  });

  it.each(['Take photo', 'Choose a photo'])('disables %s', async name => {
    await renderApp({faults: ['recognitionSlow']});

    await photographReceipt();

    expect(screen.getByRole('button', {name})).toBeDisabled();
  });

  it('does not reopen Quick Entry after the user has closed it', async () => {
    await renderApp({faults: ['recognitionSlow', 'noAmount']});
    await pressButton('Add entry');
    await pressButton('Scan a receipt');
    await pressButton('Take photo');

    await pressButton('Close');
    await pressButton('Close');
    await advanceTime(25_000);

    expect(screen.getByRole('button', {name: 'Add entry'})).toBeOnTheScreen();
  });
});

describe('a scan without a result', () => {
  it('returns to the viewfinder when the picker is cancelled', async () => {
    await renderApp({faults: ['photoCancelled']});
    await openReceiptScan();

    await pressButton('Choose a photo');

    expect(
      screen.getByText('Keep the total inside the frame'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['captureFailed', 'Couldn’t take the photo. Try again.'],
    ['unreadableImage', UNREADABLE_MESSAGE],
  ] as const)('explains %s', async (fault, expectedMessage) => {
    await renderApp({faults: [fault]});

    await photographReceipt();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('explains a picker error when there is no viewfinder', async () => {
    const device = await createTestDevice({faults: ['cameraDenied']});
    device.services.photoPicker.pickPhoto = () =>
      Promise.reject(new Error('pickPhoto failed'));
    await launchApp(device);
    await openReceiptScan();

    await pressButton('Choose a photo');

    expect(screen.getByText(UNREADABLE_MESSAGE)).toBeOnTheScreen();
  });

  it('times out after 30 s of recognition', async () => {
    const device = await createTestDevice();
    device.services.textRecognizer.recognizeText = () => new Promise(() => {});
    await launchApp(device);
    await photographReceipt();

    await advanceTime(30_000);

    expect(screen.getByText(UNREADABLE_MESSAGE)).toBeOnTheScreen();
  });

  it('can be retried', async () => {
    const {faults} = await renderApp({faults: ['captureFailed']});
    await photographReceipt();

    faults.delete('captureFailed');
    await pressButton('Take photo');

    expect(screen.getByRole('radio', {name: 'TOTAL, $68.50'})).toBeChecked();
  });
});
