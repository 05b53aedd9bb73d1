import NativeTextRecognizer from '../specs/NativeTextRecognizer';
import type {TextRecognizer} from './textRecognizer';

export const iosTextRecognizer: TextRecognizer = {
  recognizeText: imagePath => NativeTextRecognizer.recognizeText(imagePath),
};
