import type {PhotoPicker} from './photoPicker';

export const iosPhotoPicker: PhotoPicker = {};
