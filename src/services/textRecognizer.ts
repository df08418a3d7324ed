import type { RecognizedLine } from '@/domain/reader/recognizedText';

import type { TemporaryImage } from './images';

export interface TextRecognizer {
  /** Runs on the device. Regions are in the pixels of `image`. */
  recognizeText(image: TemporaryImage): Promise<RecognizedLine[]>;
}
