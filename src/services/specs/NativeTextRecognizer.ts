import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** The `code` property of every rejection. */
export type TextRecognizerErrorCode =
  /** imagePath does not exist, or its content cannot be decoded as an image. */
  | 'unreadableImage'
  /** Vision failed on a decoded image. `message` holds its description. */
  | 'recognitionFailed';

/**
 * One run of text. Its box is in fractions (0–1) of the upright image's width
 * and height, with the origin at the top left. A receipt's label and its amount
 * are usually separate lines.
 */
export type RecognizedLine = {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
};

/** On-device text recognition with Apple's Vision framework. */
export interface Spec extends TurboModule {
  /**
   * Resolves with the image's lines in no guaranteed order, or with an empty
   * array when it has no text. imagePath is an absolute path or a `file://`
   * URL. The EXIF orientation is applied and the language is detected. The
   * caller deletes the file.
   */
  recognizeText(imagePath: string): Promise<RecognizedLine[]>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TextRecognizer');
