import { convertFromUnitSystem, convertToUnitSystem } from './unitSystem';

describe.each([
  [10.76391, 'lx', 1, 'fc'],
  [3.048, 'm', 10, 'ft'],
  [25.4, 'mm', 1, 'in'],
  [33.86389, 'hPa', 1, 'inHg'],
  [100, '°C', 212, '°F'],
  [25.4, 'mm/s', 1, 'in/s'],
  [1000, 'mm/m', 12, 'in/ft'],
  [9.81, 'm/s²', 9.81, 'm/s²'],
])('%d %s', (metricValue, metricUnit, imperialValue, imperialUnit) => {
  it(`is ${imperialValue} ${imperialUnit} in the imperial system`, () => {
    expect(convertToUnitSystem(metricValue, metricUnit, 'imperial')).toEqual({
      value: expect.closeTo(imperialValue, 5),
      unit: imperialUnit,
    });
  });

  it('converts back from the imperial system', () => {
    const { value } = convertFromUnitSystem(imperialValue, metricUnit, 'imperial');
    expect(value).toBeCloseTo(metricValue, 5);
  });

  it('is unchanged in the metric system', () => {
    expect(convertToUnitSystem(metricValue, metricUnit, 'metric').value).toBe(metricValue);
  });
});
