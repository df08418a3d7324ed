import { createDisplaySuggestion, findDisplayUnit } from './display';

const FRAME = { x: 100, y: 400, width: 500, height: 200 };

const buildUnit = (symbol, y) => ({ symbol, region: { x: 540, y, width: 50, height: 30 } });

describe('findDisplayUnit', () => {
  it('takes the unit beside the frame, not one far from it', () => {
    const unusedUnits = [buildUnit('V', 20), buildUnit('kWh', 340)];
    expect(findDisplayUnit({ unusedUnits }, FRAME)).toBe('kWh');
  });

  it('does not choose between two units beside the frame', () => {
    const unusedUnits = [buildUnit('V', 420), buildUnit('A', 520)];
    expect(findDisplayUnit({ unusedUnits }, FRAME)).toBeNull();
  });
});

describe('createDisplaySuggestion', () => {
  it('reads a point before three digits as decimal', () => {
    const reading = { text: '1.450', isConfident: true };
    expect(createDisplaySuggestion(reading, FRAME, 'V').candidates).toEqual([1.45]);
  });

  it('marks an unconfident reading', () => {
    const reading = { text: '-12', isConfident: false };
    expect(createDisplaySuggestion(reading, FRAME, 'V').warning).toBe('uncertain');
  });
});
