import { buildMeasurement } from '../../../test/support/records';
import { compareWithPrevious, listPreviousReadings } from './previousReading';

const ENERGY = { value: 4512.5, unit: 'kWh', takenAt: '2026-01-02T09:00:00.000Z' };
const VOLTAGE = { value: 230, unit: 'V', takenAt: '2026-01-09T09:00:00.000Z' };

describe('compareWithPrevious', () => {
  it('gives the exact decimal difference', () => {
    expect(compareWithPrevious({ value: 4512.6, unit: 'kWh' }, [ENERGY]).difference).toBe(0.1);
  });

  it('gives a negative difference for a lower reading', () => {
    expect(compareWithPrevious({ value: 451.2, unit: 'kWh' }, [ENERGY]).difference).toBe(-4061.3);
  });

  it('skips a newer reading in another unit', () => {
    expect(compareWithPrevious({ value: 4600, unit: 'kWh' }, [VOLTAGE, ENERGY]).previous).toBe(
      ENERGY,
    );
  });

  it('gives no difference between units', () => {
    expect(compareWithPrevious({ value: 4.6, unit: 'MWh' }, [ENERGY])).toEqual({
      previous: ENERGY,
      difference: null,
    });
  });

  it('gives nothing for the first reading of a point', () => {
    expect(compareWithPrevious({ value: 1, unit: 'kWh' }, [])).toBeNull();
  });
});

describe('listPreviousReadings', () => {
  it('omits an entry that holds only text', () => {
    const entry = buildMeasurement({
      tool: 'ocr',
      values: {},
      units: {},
      textFields: { Model: 'A' },
    });
    expect(listPreviousReadings([entry])).toEqual([]);
  });
});
