const CHARACTER_WIDTH = 10;
const LINE_HEIGHT = 20;
const LINE_PITCH = 30;

/**
 * Lays out monospaced text as recognised lines. Two or more spaces separate the cells of a row,
 * and each cell is one line. `slope` is the drop per pixel of a tilted photo.
 */
export const layOutText = (text: string, slope = 0) =>
  text.split('\n').flatMap((row, rowIndex) =>
    [...row.matchAll(/[^ ]+(?: [^ ]+)*/g)].map((cell) =>
      [...cell[0].matchAll(/[^ ]+/g)].map((word) => {
        const x = (cell.index + word.index) * CHARACTER_WIDTH;
        const y = rowIndex * LINE_PITCH + x * slope;
        const width = word[0].length * CHARACTER_WIDTH;
        return { text: word[0], region: { x, y, width, height: LINE_HEIGHT } };
      }),
    ),
  );
