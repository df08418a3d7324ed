import TextRecognition, { type TextLine } from '@react-native-ml-kit/text-recognition';

import type { RecognizedLine } from '@/domain/reader/recognizedText';
import type { TextRecognizer } from '@/services/textRecognizer';

const convertLine = (line: TextLine): RecognizedLine =>
  line.elements.flatMap(({ text, frame = line.frame }) => {
    // Android omits a frame that ML Kit does not supply.
    if (!frame || text.trim() === '') return [];
    const { left: x, top: y, width, height } = frame;
    return [{ text: text.trim(), region: { x, y, width, height } }];
  });

export const createDeviceTextRecognizer = (): TextRecognizer => ({
  recognizeText: async ({ uri }) => {
    // The Android module downloads an http URL.
    if (!uri.startsWith('file://')) {
      throw new RangeError(`image.uri must be a file URI, received "${uri}"`);
    }
    const { blocks } = await TextRecognition.recognize(uri);
    return blocks
      .flatMap((block) => block.lines.map(convertLine))
      .filter((line) => line.length > 0);
  },
});
