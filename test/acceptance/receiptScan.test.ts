import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {screen} from '@testing-library/react-native';
import {createFakeScanServices} from '../../dev/fakes/fakeScanServices';
import type {Fault} from '../../dev/fakes/faults';
import {createDiskTemporaryFiles} from '../diskTemporaryFiles';
import {launchApp, renderApp} from '../renderApp';
import {openReceiptScan} from '../scanActions';
import {createTestDevice} from '../testDevice';
import {pressButton, selectOption, typeAmount} from '../userActions';

describe('acceptance check 4: scan', () => {
  let directoryPath: string;

  beforeEach(() => {
    directoryPath = fs.mkdtempSync(path.join(os.tmpdir(), 'greenby-scan-'));
  });

  afterEach(() => {
    fs.rmSync(directoryPath, {recursive: true});
  });

  async function grantCameraAndTakePhoto(faults: Fault[] = []) {
    const device = await createTestDevice({
      faults: ['cameraNotDetermined', ...faults],
    });
    const temporaryFiles = createDiskTemporaryFiles(directoryPath);
    Object.assign(
      device.services,
      createFakeScanServices(device.faults, temporaryFiles),
    );
    await launchApp(device);
    await openReceiptScan();
    await pressButton('Use the camera');
    await pressButton('Take photo');
  }

  it('shows 68.50 in Quick Entry after a tap on the suggested amount', async () => {
    await grantCameraAndTakePhoto();

    await selectOption('TOTAL, $68.50');

    expect(screen.getByLabelText('Amount, $68.50')).toBeOnTheScreen();
  });

  it('has the image file on disk during recognition', async () => {
    await grantCameraAndTakePhoto(['recognitionSlow']);

    expect(fs.readdirSync(directoryPath)).toHaveLength(1);
  });

  it('leaves no image file on disk', async () => {
    await grantCameraAndTakePhoto();

    await selectOption('TOTAL, $68.50');

    expect(fs.readdirSync(directoryPath)).toEqual([]);
  });
});

describe('acceptance check 5: scan permission', () => {
  it('explains that camera access is denied', async () => {
    await renderApp({faults: ['cameraDenied']});

    await openReceiptScan();

    expect(
      screen.getByRole('heading', {name: 'Camera access is off'}),
    ).toBeOnTheScreen();
  });

  it('still saves a typed amount', async () => {
    await renderApp({faults: ['cameraDenied']});
    await openReceiptScan();

    await pressButton('Type the amount');
    await typeAmount('25');
    await pressButton('Save');

    expect(
      screen.getByRole('button', {name: 'Groceries, −$25.00'}),
    ).toBeOnTheScreen();
  });
});
