import { screen } from '@testing-library/react-native';

import { getButton } from '../support/readings';
import { press, renderApp, typeText } from '../support/renderApp';

const convert = async (category, text, controls = {}) => {
  const app = await renderApp({ route: '/converter', controls });
  await press(category, 'radio');
  typeText('Value', text);
  return app;
};

describe('the Converter', () => {
  it('acceptance check 12: converts 100 °C to 212 °F and 373.15 K', async () => {
    await convert('Temperature', '100');
    expect(getButton('degree Fahrenheit: 212 °F')).toBeVisible();
    expect(getButton('kelvin: 373.15 K')).toBeVisible();
  });

  it.each([
    ['Pressure', '1,5', 'kilopascal: 150 kPa'],
    ['Temperature', '-40', 'degree Fahrenheit: −40 °F'],
    ['Temperature difference', '10', 'degree Fahrenheit: 18 °F'],
  ])('in %s converts %j to "%s"', async (category, text, result) => {
    await convert(category, text);
    expect(getButton(result)).toBeVisible();
  });

  it.each([
    [/^gal \(US\)/, 'litre: 3.78541 L'],
    [/^gal \(imp\)/, 'litre: 4.54609 L'],
  ])('converts 1 of the picked unit %s to "%s"', async (option, result) => {
    await convert('Volume', '1');
    await press('Unit: L');
    await press(option, 'radio');
    expect(getButton(result)).toBeVisible();
  });

  it.each([
    ['Length', 'abc', /This is not a number/, 'm'],
    ['Length', '1,234', /could mean 1234 or 1\.234/, 'm'],
    ['Temperature', '-300', /below absolute zero \(−273\.15 °C\)/, 'K'],
  ])('in %s disables the results for %j and says why', async (category, text, message, symbol) => {
    await convert(category, text);
    expect(screen.getByText(message)).toBeVisible();
    expect(getButton(`Copy ${symbol}`)).toBeDisabled();
  });

  it('disables a result that overflows', async () => {
    await convert('Length', '1e308');
    expect(getButton('millimetre: no result')).toBeDisabled();
  });

  it("copies ungrouped digits with the locale's separator", async () => {
    const app = await convert('Pressure', '6,5', { locale: 'de' });
    await press('Copy inH₂O');
    expect(app.services.system.record.clipboardText).toBe('2609,51');
  });

  it('converts from a tapped row without changing the other results', async () => {
    await convert('Length', '1');
    await press('mile: 0.000621371 mi');
    expect(screen.getByLabelText('Value')).toHaveDisplayValue('0.000621371');
    expect(getButton('micrometre (micron): 1 000 000 µm')).toBeVisible();
    expect(getButton('yard: 1.09361 yd')).toBeVisible();
  });

  it('uses the typed text once a tapped result is edited', async () => {
    await convert('Length', '1');
    await press(/^foot:/);
    typeText('Value', '10');
    expect(getButton('metre: 3.048 m')).toBeVisible();
  });

  it('accepts absolute zero from a tapped row', async () => {
    await convert('Temperature', '-273.15');
    await press('degree Fahrenheit: −459.67 °F');
    expect(getButton('kelvin: 0 K')).toBeVisible();
  });

  it('switches to a unit found by search', async () => {
    await convert('Length', '100');
    await press('Search units');
    typeText('Unit name or symbol', 'metric horse');
    await press(/^PS/);
    expect(getButton('kilowatt: 73.5499 kW')).toBeVisible();
  });

  it('says when a search finds nothing', async () => {
    await convert('Length', '1');
    await press('Search units');
    typeText('Unit name or symbol', 'furlong');
    expect(screen.getByText('No such unit')).toBeVisible();
  });

  it('remembers the category and unit after a restart', async () => {
    const app = await convert('Torque', '1');
    await press(/^pound-force foot/);
    await app.restart('/converter');
    expect(getButton('Unit: lbf·ft')).toBeVisible();
  });

  it('still changes category when settings cannot be written', async () => {
    const app = await convert('Length', '1');
    await app.services.database.runScript('PRAGMA query_only = ON');
    await press('Mass', 'radio');
    expect(getButton('gram: 1 000 g')).toBeVisible();
  });
});
