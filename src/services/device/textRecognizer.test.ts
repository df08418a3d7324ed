import TextRecognition from '@react-native-ml-kit/text-recognition';

import { createDeviceTextRecognizer } from './textRecognizer';

jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));

const IMAGE = { uri: 'file:///cache/ImageManipulator/a.jpg', width: 300, height: 400 };
const FRAME = { left: 10, top: 20, width: 30, height: 12 };
const REGION = { x: 10, y: 20, width: 30, height: 12 };

const recognizeBlocks = (blocks) => {
  TextRecognition.recognize.mockResolvedValue({ text: '', blocks });
  return createDeviceTextRecognizer().recognizeText(IMAGE);
};

describe('createDeviceTextRecognizer', () => {
  it('returns the words of every line of every block', async () => {
    const buildBlock = (...texts) => ({
      lines: [{ elements: texts.map((text) => ({ text, frame: FRAME })) }],
    });
    await expect(recognizeBlocks([buildBlock('50', 'Hz'), buildBlock('IP55')])).resolves.toEqual([
      [
        { text: '50', region: REGION },
        { text: 'Hz', region: REGION },
      ],
      [{ text: 'IP55', region: REGION }],
    ]);
  });

  it('gives a word without a frame the frame of its line', async () => {
    const blocks = [{ lines: [{ frame: FRAME, elements: [{ text: 'IP55' }] }] }];
    await expect(recognizeBlocks(blocks)).resolves.toEqual([[{ text: 'IP55', region: REGION }]]);
  });

  it('omits a line without words', async () => {
    await expect(recognizeBlocks([{ lines: [{ frame: FRAME, elements: [] }] }])).resolves.toEqual(
      [],
    );
  });

  it('rejects a URI that is not a local file', async () => {
    const image = { ...IMAGE, uri: 'content://media/1' };
    await expect(createDeviceTextRecognizer().recognizeText(image)).rejects.toThrow(RangeError);
  });
});
