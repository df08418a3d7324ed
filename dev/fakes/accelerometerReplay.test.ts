import { parseReplayCsv } from './accelerometerReplay';

const EXPECTED_SAMPLES = [
  { timestampS: 0, x: 0.5, y: -1, z: 9.8 },
  { timestampS: 0.005, x: 0.25, y: 0, z: 9.7 },
];

describe('parseReplayCsv', () => {
  it.each([
    ['a header', 'time_s,x,y,z\n0,0.5,-1,9.8\n0.005,0.25,0,9.7\n'],
    ['a title and a comment', '# Pixel 8\nWasher,,,\nt,x,y,z\n0,0.5,-1,9.8\n0.005,0.25,0,9.7'],
    ['no header', '0,0.5,-1,9.8\n0.005,0.25,0,9.7'],
    ['a byte order mark and CRLF', '\ufefft,x,y,z\r\n0,0.5,-1,9.8\r\n0.005,0.25,0,9.7\r\n'],
    ['semicolons and decimal commas', 't;x;y;z\n0;0,5;-1;9,8\n0,005;0,25;0;9,7'],
    ['tabs and a fifth column', 't\tx\ty\tz\tabs\n0\t0.5\t-1\t9.8\t9.9\n5E-3\t0.25\t0\t9.7\t9.7'],
  ])('reads a file with %s', (_, csvText) => {
    expect(parseReplayCsv(csvText)).toEqual(EXPECTED_SAMPLES);
  });

  it('names the row that is not numeric', () => {
    expect(() => parseReplayCsv('t,x,y,z\n0,1,2,3\n0.005,1,,3')).toThrow('Row 3 must hold four');
  });

  it('rejects a time column that is not the first', () => {
    expect(() => parseReplayCsv('x,y,z,time\n1,2,3,0\n1,2,3,0.005')).toThrow('in column 4');
  });

  it('rejects an empty file', () => {
    expect(() => parseReplayCsv('')).toThrow('at least 2 samples, received 0');
  });
});
