import { UNIT_CATEGORIES } from './categories';
import { searchUnits } from './search';

const searchSymbols = (query) => searchUnits(query).map(({ unit }) => unit.symbol);

describe('searchUnits', () => {
  it.each([
    ['psi', 'psi'],
    [' PSI ', 'psi'],
    ['mW', 'mW'],
    ['MW', 'MW'],
    ['Nm', 'N·m'],
    ['m3/h', 'm³/h'],
    ['m^2', 'm²'],
    ['um', 'µm'],
    ['inH2O', 'inH₂O'],
    ['degF', '°F'],
    ['meter', 'm'],
    ['liters', 'L'],
    ['feet', 'ft'],
    ['sq feet', 'ft²'],
    ['ft-lbs', 'lbf·ft'],
    ['UK gallons', 'gal (imp)'],
    ['fahr', '°F'],
    ['°', '°'],
  ])('ranks first for %j the unit %s', (query, symbol) => {
    expect(searchSymbols(query)[0]).toBe(symbol);
  });

  it('finds every variant of a name', () => {
    expect(searchSymbols('horsepower')).toEqual(['hp', 'PS', 'hp (electric)', 'hp (boiler)']);
  });

  it.each(['furlong', '((', '.*'])('finds nothing for %j', (query) => {
    expect(searchUnits(query)).toEqual([]);
  });

  it('ranks each unit first for its own symbol', () => {
    const symbols = UNIT_CATEGORIES.flatMap(({ units }) => units.map(({ symbol }) => symbol));
    expect(symbols.map((symbol) => searchSymbols(symbol)[0])).toEqual(symbols);
  });
});
