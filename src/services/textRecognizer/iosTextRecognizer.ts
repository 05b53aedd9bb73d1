import type {TextRecognizer} from './textRecognizer';

export const iosTextRecognizer: TextRecognizer = {};
