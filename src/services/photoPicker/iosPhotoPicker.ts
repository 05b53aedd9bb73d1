import {launchImageLibrary} from 'react-native-image-picker';
import {AppError} from '../../domain/AppError';
import type {PhotoPicker} from './photoPicker';

/** PHPicker runs outside the app, so it needs no photo library permission. */
export const iosPhotoPicker: PhotoPicker = {
  async pickPhoto() {
    const {didCancel, errorCode, assets} = await launchImageLibrary({
      mediaType: 'photo',
      // Vision reads HEIC, so transcoding to JPEG would only add delay.
      assetRepresentationMode: 'current',
    });
    if (didCancel) {
      return null;
    }
    // An asset of width 0 is returned too: its file may exist and need deletion.
    const uri = assets?.[0]?.uri;
    if (uri === undefined) {
      throw new AppError(
        'unreadableImage',
        `launchImageLibrary returned no asset, errorCode ${errorCode}`,
      );
    }
    return decodeURIComponent(uri.replace(/^file:\/\//, ''));
  },
};
