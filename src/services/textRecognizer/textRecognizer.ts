import type {TextLine} from '../../domain/receipts/textLine';

export interface TextRecognizer {
  /** Runs on the device. Rejects when imagePath is missing or is not an image. */
  recognizeText(imagePath: string): Promise<TextLine[]>;
}
