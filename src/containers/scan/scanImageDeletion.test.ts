import {fireEvent, screen} from '@testing-library/react-native';
import {advanceTime, launchApp, renderApp} from '../../../test/renderApp';
import {openReceiptScan, photographReceipt} from '../../../test/scanActions';
import {createTestDevice} from '../../../test/testDevice';
import {pressButton} from '../../../test/userActions';

describe.each(['Take photo', 'Choose a photo'])(
  'the image from %s',
  buttonName => {
    it('is deleted before an amount is chosen', async () => {
      const {services} = await renderApp();
      await openReceiptScan();

      await pressButton(buttonName);

      expect(await services.temporaryFiles.listFiles()).toEqual([]);
    });

    it.each(['unreadableImage', 'noAmount'] as const)(
      'is deleted after %s',
      async fault => {
        const {services} = await renderApp({faults: [fault]});
        await openReceiptScan();

        await pressButton(buttonName);

        expect(await services.temporaryFiles.listFiles()).toEqual([]);
      },
    );
  },
);

describe('closing Receipt Scan', () => {
  it('deletes an image that is still being captured', async () => {
    const {temporaryFiles} = (await renderApp()).services;
    jest.spyOn(temporaryFiles, 'createFile');
    await openReceiptScan();
    fireEvent.press(screen.getByRole('button', {name: 'Take photo'}));

    await pressButton('Close');

    expect(temporaryFiles.createFile).toHaveBeenCalledTimes(1);
    expect(await temporaryFiles.listFiles()).toEqual([]);
  });

  it('deletes an image that is still being read', async () => {
    const {services} = await renderApp({faults: ['recognitionSlow']});
    await photographReceipt();

    await pressButton('Close');
    await advanceTime(25_000);

    expect(await services.temporaryFiles.listFiles()).toEqual([]);
  });

  it('deletes a library photo that loads after the screen has unmounted', async () => {
    const {photoPicker, temporaryFiles} = (await renderApp()).services;
    const imagePath = temporaryFiles.createFile('photo.jpg');
    photoPicker.pickPhoto = () =>
      new Promise(resolve => setTimeout(() => resolve(imagePath), 3000));
    await openReceiptScan();
    await pressButton('Choose a photo');
    await pressButton('Close');
    await advanceTime(1500);

    await advanceTime(1500);

    expect(await temporaryFiles.listFiles()).toEqual([]);
  });
});

describe('a failed deletion', () => {
  it('does not lose the amounts', async () => {
    const {services} = await renderApp();
    services.temporaryFiles.deleteFile = () =>
      Promise.reject(new Error('deleteFile failed'));

    await photographReceipt();

    expect(screen.getByRole('radio', {name: 'TOTAL, $68.50'})).toBeChecked();
  });
});

describe('at launch', () => {
  it.each(['jpeg', 'jpg', 'png', 'gif'])(
    'deletes a leftover .%s image',
    async extension => {
      const device = await createTestDevice();
      const {temporaryFiles} = device.services;
      temporaryFiles.createFile(
        `E621E1F8-C36C-495A-93FC-0C247A3E6E5F.${extension}`,
      );

      await launchApp(device);

      expect(await temporaryFiles.listFiles()).toEqual([]);
    },
  );

  it('keeps a file that is not a scan image', async () => {
    const device = await createTestDevice();
    const {temporaryFiles} = device.services;
    temporaryFiles.createFile('Greenby.csv');

    await launchApp(device);

    expect(await temporaryFiles.listFiles()).toEqual(['/tmp/Greenby.csv']);
  });
});
